import { createModalRoute } from '~/shared/lib/createModalRoute';

interface CurrencyPickerInput {
  title: string;
  selectedCode?: string;
}

/** The one currency picker. Its output is the chosen currency code. */
export const currencyPicker = createModalRoute<CurrencyPickerInput, string>('/currency-picker');
