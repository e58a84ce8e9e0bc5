import type { Watchlist, WatchlistItem } from '@sanwen/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';
import type { Push } from '@/features/push/push';
import { createMemoryTokenStore } from '../support/memoryTokenStore';
import { renderApp } from './renderApp';

const RENDER_TIMEOUT = { timeout: 60_000 };
const STAMP = { asOf: '2026-08-21', isSample: false };
const CODES = ['2330', '2317', '1101'];

function createItem(code: string): WatchlistItem {
  return {
    ...STAMP,
    code,
    name: '測試',
    nameEn: null,
    market: 'TWSE',
    kind: 'stock',
    industry: null,
    status: 'trading',
    close: 101,
    closeDate: STAMP.asOf,
    change: 1,
    changePct: 1,
    verdicts: { valuation: 'fair', institutions: 'mixed', health: 'strong' },
    healthPassed: 9,
    healthCaveat: null,
    sparkline: [100, 101],
  };
}

let serverCodes: string[];

/** Renders `path` signed in. Only GET /watchlist is answered, with `serverCodes`. */
async function renderSignedIn(path: string, push?: Push) {
  serverCodes = CODES;
  axios.defaults.adapter = async (config) => {
    if (config.method !== 'get' || config.url !== '/watchlist') return new Promise(() => undefined);
    const items = serverCodes.map(createItem);
    const data: Watchlist = { ...STAMP, codes: serverCodes, items, recentChanges: [] };
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
  await renderApp(path, {
    apiBaseUrl: 'http://localhost',
    tokenStore: createMemoryTokenStore('token'),
    push,
  });
}

test.each([
  ['moveUp', ['2317', '2330', '1101']],
  ['moveDown', ['2330', '1101', '2317']],
  ['remove', ['2330', '1101']],
])(
  "a screen reader's %s action edits the list before the server answers",
  async (actionName, expectedCodes) => {
    await renderSignedIn('/watchlist');
    const row = await screen.findByRole('button', { name: /2317/ }, RENDER_TIMEOUT);

    await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));

    const rowIds = screen.getAllByTestId(/^watchlist-row-/).map((element) => element.props.testID);
    expect(rowIds).toEqual(expectedCodes.map((code) => `watchlist-row-${code}`));
  },
);

test('a build without Push explains it and offers no notification switch', async () => {
  await renderSignedIn('/settings');

  await screen.findByText(
    'This version of Sanwen can’t receive notifications.',
    {},
    RENDER_TIMEOUT,
  );

  expect(screen.queryByRole('switch', { name: /Watchlist alerts/ })).toBeNull();
});

test('signing out with an unsent edit warns that it will be lost', async () => {
  await renderSignedIn('/watchlist');
  const row = await screen.findByRole('button', { name: /2317/ }, RENDER_TIMEOUT);
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }),
  );
  await act(async () => router.navigate('/settings'));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign out' })));

  expect(screen.getByText(/watchlist changes aren’t in your account yet/)).toBeOnTheScreen();
});

test('a digest reloads the watchlist that is already open', async () => {
  const onReceive = jest.fn();
  await renderSignedIn('/watchlist', {
    requestPermission: async () => false,
    register: async () => null,
    onReceive,
  });
  await screen.findByTestId('watchlist-row-2330', {}, RENDER_TIMEOUT);
  serverCodes = ['0050'];
  const [[emitMessage]] = onReceive.mock.calls;
  const data = { screen: 'watchlist', date: STAMP.asOf };

  await act(async () => emitMessage({ title: 'Digest', data, wasTapped: true }));

  expect(await screen.findByTestId('watchlist-row-0050', {}, RENDER_TIMEOUT)).toBeOnTheScreen();
});
