import type { CurrencyPair } from '@core/currency/currencyPair';
import { createModalRoute } from '~/shared/lib/createModalRoute';

export const MENU_ITEMS = [
  { action: 'setBase', labelKey: 'convert.menu.setBase', icon: 'locate', tone: 'subtle' },
  { action: 'editRule', labelKey: 'convert.menu.editRule', icon: 'card', tone: 'subtle' },
  { action: 'showChart', labelKey: 'convert.menu.showChart', icon: 'stats-chart', tone: 'subtle' },
  { action: 'remove', labelKey: 'common.remove', icon: 'trash', tone: 'danger' },
] as const;

export type MenuAction = (typeof MENU_ITEMS)[number]['action'];

interface CurrencyMenuInput {
  code: string;
  isBase: boolean;
  /** The pair of the rule and of the chart. */
  pair: CurrencyPair;
}

export const currencyMenu = createModalRoute<CurrencyMenuInput, MenuAction>('/currency-menu');
