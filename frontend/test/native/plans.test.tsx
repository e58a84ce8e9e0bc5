import { act, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { usePurchaseStore } from '@/features/plans/purchaseStore';
import { useEntitlementPolling } from '@/features/plans/useEntitlementPolling';
import { createRuntime, RuntimeContext } from '@/services/runtime';
import type { Services } from '@/services/services';
import { renderApp } from './renderApp';

const API_BASE_URL = 'http://localhost';

beforeEach(() => {
  axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
});

it('says that a build without Billing cannot make purchases, and offers no store action', async () => {
  await renderApp('/plans', { apiBaseUrl: API_BASE_URL });
  // Flushes the session restore, after which the first screen mounts.
  await act(async () => undefined);
  expect(screen.getByText('This build can’t make purchases')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Get|subscri|Restore/ })).toEqual([]);
});

describe('useEntitlementPolling after a purchase of Pro', () => {
  function PollingScreen() {
    const purchaseStore = usePurchaseStore();
    useEffect(() => purchaseStore.setState({ awaitedTier: 'pro' }), [purchaseStore]);
    useEntitlementPolling();
    return null;
  }

  function renderPollingScreen() {
    const runtime = createRuntime({ apiBaseUrl: API_BASE_URL } as Services);
    const refreshAccount = jest.fn();
    runtime.session.setState({ token: 'token', refreshAccount });
    renderRouter(
      { index: PollingScreen },
      { wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext> },
    );
    return { session: runtime.session, refreshAccount };
  }

  function advanceSeconds(secondCount: number) {
    act(() => jest.advanceTimersByTime(secondCount * 1000));
  }

  it('refreshes the account at once and then every second for 10 seconds', () => {
    const { refreshAccount } = renderPollingScreen();
    advanceSeconds(10);
    advanceSeconds(60);
    expect(refreshAccount).toHaveBeenCalledTimes(11);
  });

  it('stops when the account has Pro', () => {
    const { session, refreshAccount } = renderPollingScreen();
    advanceSeconds(2);
    act(() => session.setState({ tier: 'pro' }));
    advanceSeconds(60);
    expect(refreshAccount).toHaveBeenCalledTimes(3);
  });
});
