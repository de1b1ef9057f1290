import { router } from 'expo-router';

/** A screen that a link opened may have nothing behind it. The map is then the way back. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
