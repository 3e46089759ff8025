export { LineEditorView as default } from '~/view/scanResult';
