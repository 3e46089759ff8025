export { AddCurrencyView as default } from '~/view/currencyPicker';
