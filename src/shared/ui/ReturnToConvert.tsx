import { router, useFocusEffect } from 'expo-router';

function dismissToConvert(): void {
  router.dismissTo('/');
}

/** Leaves a route that a deep link opened without its input. `Redirect` would mount the tabs twice. */
export function ReturnToConvert(): null {
  useFocusEffect(dismissToConvert);
  return null;
}
