export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { ChartsView as default } from '~/view/charts';
