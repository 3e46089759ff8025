import { t } from 'i18next';

import type { WidgetTexts } from '@core/widget/widgetSnapshot';

export function getWidgetTexts(): WidgetTexts {
  return {
    names: t('widgets.names', { returnObjects: true }),
    unlock: t('widgets.unlock'),
    openApp: t('widgets.openApp'),
    noRates: t('rates.unavailableTitle'),
    noChart: t('widgets.noChart'),
    chartPeriod: t('widgets.chartPeriod'),
    min: t('widgets.min'),
    max: t('widgets.max'),
    youPay: t('rates.youPay', { amount: '{amount}' }),
    swap: t('currency.swap'),
    clear: t('widgets.clear'),
    decimalMark: t('widgets.decimalMark'),
    nextAmounts: t('widgets.nextAmounts'),
  };
}
