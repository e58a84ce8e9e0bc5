/** Part of the footer, which mounts after the last section. */
export const STOCK_PAGE_END_TEXT = 'Read the full disclaimer';

/** Every screen, with an English text that appears once it has loaded the sample market. */
export const SCREENS: { path: string; expectedText: string | RegExp; isSignedOut?: boolean }[] = [
  { path: '/', expectedText: 'Advancing' },
  { path: '/rankings', expectedText: /^Top \d+$/ },
  { path: '/flows', expectedText: 'Market-cap share' },
  { path: '/industry/半導體', expectedText: 'Cap share' },
  { path: '/summary', expectedText: 'Top 5 net buys' },
  { path: '/streaks', expectedText: 'Estimated NT$ · 3 days' },
  { path: '/calendar', expectedText: 'Settlement' },
  { path: '/watchlist', expectedText: /^1 of 100 stocks/ },
  { path: '/changes', expectedText: /^Investor conference on/ },
  { path: '/calculator', expectedText: 'Target monthly income' },
  { path: '/more', expectedText: 'Unlimited stock pages' },
  { path: '/search', expectedText: 'Largest companies' },
  { path: '/stock/2330', expectedText: STOCK_PAGE_END_TEXT },
  { path: '/plans', expectedText: 'Compare plans' },
  { path: '/settings', expectedText: 'Display' },
  { path: '/contact-email', expectedText: 'Keep a way back in' },
  { path: '/methodology', expectedText: 'How figures are computed' },
  { path: '/sign-in', expectedText: /passkey/, isSignedOut: true },
  { path: '/no-such-page', expectedText: 'Page not found' },
];
