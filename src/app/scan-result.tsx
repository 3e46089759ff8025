export { ScanResultView as default } from '~/view/scanResult';
