import { setTimeout as sleep } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { SAMPLE_CODES } from '../../dev/sampleMarket/profiles/scenarios';
import { renderApp } from '../../frontend/test/native/renderApp';
import { createMemoryTokenStore } from '../../frontend/test/support/memoryTokenStore';
import { forkApi } from '../support/forkApi';
import { SCREENS, STOCK_PAGE_END_TEXT } from '../support/screens';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 200;
const CLEAN_RENDER = { hasExpectedText: true, hasErrorState: false, errorMessages: [] };
const CHART_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 324, height: 200 } } };

let api: Awaited<ReturnType<typeof forkApi>>;
let token: string;

beforeAll(async () => {
  axios.defaults.adapter = 'http';
  api = await forkApi(130);
  token = (await axios.post(`${api.url}/dev/sign-in`, { name: 'native', tier: 'pro' })).data.token;
  await axios.post(
    `${api.url}/watchlist`,
    { code: '2330' },
    { headers: { Authorization: `Bearer ${token}` } },
  );
}, 300_000);
afterAll(() => api.stop());

/** Real replies arrive at any moment, so the whole wait runs inside act(). */
async function waitUntil(isDone: () => boolean) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && !isDone(); pollCount++) {
    await act(() => sleep(POLL_INTERVAL_MS));
  }
}

/** Renders `path`, waits for `expectedText`, and gives every chart a width so that it draws. */
async function renderRoute(path: string, expectedText: string | RegExp, isSignedOut = false) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp(path, {
    apiBaseUrl: api.url,
    tokenStore: createMemoryTokenStore(isSignedOut ? null : token),
  });
  await waitUntil(
    () =>
      screen.queryAllByText(expectedText).length > 0 &&
      screen.queryAllByTestId('skeleton').length === 0,
  );
  await act(async () => {
    for (const chart of screen.queryAllByRole('img')) chart.props.onLayout?.(CHART_LAYOUT);
  });
  const errorMessages = consoleError.mock.calls
    .map(([message]) => String(message))
    .filter((message) => !message.includes('not wrapped in act'));
  consoleError.mockRestore();
  return {
    hasExpectedText: screen.queryAllByText(expectedText).length > 0,
    hasErrorState: screen.queryByTestId('error-state') !== null,
    errorMessages,
  };
}

test.each(SCREENS)('renders $path without errors', async ({ path, expectedText, isSignedOut }) => {
  expect(await renderRoute(path, expectedText, isSignedOut)).toEqual(CLEAN_RENDER);
});

test.each(['lossMaker', 'bank', 'etf', 'emerging', 'delisted', 'newListing'] as const)(
  'renders the stock page of the sample %s without errors',
  async (kind) => {
    expect(await renderRoute(`/stock/${SAMPLE_CODES[kind]}`, STOCK_PAGE_END_TEXT)).toEqual(
      CLEAN_RENDER,
    );
  },
);
