/** Every route of the app, with an English text that appears once it has loaded the sample market. */
export const SCREENS: { path: string; expectedText: string | RegExp; isSignedOut?: boolean }[] = [
  { path: '/', expectedText: 'Start with a stock' },
  { path: '/rankings', expectedText: /^Top \d+$/ },
  { path: '/flows', expectedText: 'Market-cap share' },
  { path: encodeURI('/industry/半導體'), expectedText: 'Cap share' },
  { path: '/summary', expectedText: 'Top 5 net buys' },
  { path: '/streaks', expectedText: /^As of / },
  { path: '/more', expectedText: 'Unlimited stock pages' },
  { path: '/search', expectedText: 'Largest companies' },
  { path: '/stock/2330', expectedText: 'Read the full disclaimer' },
  { path: '/no-such-page', expectedText: 'Page not found' },
];
