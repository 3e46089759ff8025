export { ScanView } from './ui/ScanView';
