export { OrderView as default } from '~/view/scanResult';
