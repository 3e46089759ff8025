export { ConvertView } from './ui/ConvertView';
export { CurrencyMenuView } from './ui/CurrencyMenuView';
