import { router } from 'expo-router';

/** Selects a tab, closing any screens stacked above the tabs. */
export function openTab(path: '/rankings' | '/flows' | '/watchlist'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
