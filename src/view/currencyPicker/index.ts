export { AddCurrencyView } from './ui/AddCurrencyView';
export { CurrencyPickerView } from './ui/CurrencyPickerView';
