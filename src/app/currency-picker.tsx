export { CurrencyPickerView as default } from '~/view/currencyPicker';
