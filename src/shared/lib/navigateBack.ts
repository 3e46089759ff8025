import { router } from 'expo-router';

/** Closes the current screen. One that a deep link opened may have no screen below it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
