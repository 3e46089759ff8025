export { ConversionView } from './ui/ConversionView';
export { HistoryView } from './ui/HistoryView';
