import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

/** Unlike `useIsFocused`, this stays true while a picker, a sheet or the Paywall covers the tab. */
export function useIsTabSelected(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}
