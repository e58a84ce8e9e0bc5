export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

/** Puts the tabs beneath a deep-linked screen, so that Android's back button leads to Home. */
export const unstable_settings = { anchor: '(tabs)' };
