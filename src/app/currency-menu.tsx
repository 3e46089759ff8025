export { CurrencyMenuView as default } from '~/view/convert';
