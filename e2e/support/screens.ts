/** Every route of the app, with an English text that appears once it has loaded the sample market. */
export const SCREENS: { path: string; expectedText: string | RegExp; isSignedOut?: boolean }[] = [
  { path: '/more', expectedText: 'Unlimited stock pages' },
  { path: '/search', expectedText: 'Largest companies' },
  { path: '/stock/2330', expectedText: 'Read the full disclaimer' },
  { path: '/no-such-page', expectedText: 'Page not found' },
];
