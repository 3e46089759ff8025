export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { RootNavigator as default } from '~/view/navigation';

/** Keeps the tabs below a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
