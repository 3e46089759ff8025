export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { HistoryView as default } from '~/view/history';
