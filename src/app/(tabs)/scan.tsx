export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { ScanView as default } from '~/view/scan';
