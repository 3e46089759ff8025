export { PhotoViewerView as default } from '~/view/scanResult';
