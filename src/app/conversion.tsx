export { ConversionView as default } from '~/view/history';
