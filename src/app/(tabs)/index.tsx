export { ErrorScreen as ErrorBoundary } from '~/shared/ui';
export { ConvertView as default } from '~/view/convert';
