import { router } from 'expo-router';

export function openStock(code: string): void {
  router.navigate(`/stock/${code}`);
}

/** Goes to Home when a deep link left nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
