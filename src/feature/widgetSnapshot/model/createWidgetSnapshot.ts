import { buildWidgetSnapshot } from '@core/widget/buildWidgetSnapshot';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';
import { getCustomRules } from '~/entity/customRule';
import { getEntitlement } from '~/entity/entitlement';
import { getRateSnapshot } from '~/entity/rate';
import { getStoredHistory } from '~/entity/rateHistory';
import { getSettings } from '~/entity/settings';
import type { AppDatabase } from '~/shared/database';
import { getFormatLocale } from '~/shared/i18n';

import { describeUpdate } from './describeUpdate';
import { getWidgetTexts } from './getWidgetTexts';
import { WIDGET_HISTORY_RANGE } from './syncWidgetHistory';
import { getWidgetPairs } from './widgetPairs';

/** Builds the snapshot from the stored data, in the app's language. */
export function createWidgetSnapshot(database: AppDatabase): WidgetSnapshot {
  const locale = getFormatLocale();
  const rates = getRateSnapshot(database);
  return buildWidgetSnapshot({
    rates,
    pairs: getWidgetPairs(database).map((pair) => ({
      ...pair,
      history: getStoredHistory(database, pair, WIDGET_HISTORY_RANGE)?.points ?? [],
    })),
    homeCurrency: getSettings(database).homeCurrency,
    rules: getCustomRules(database),
    entitlement: getEntitlement(database),
    locale,
    update: rates ? describeUpdate(rates.fetchedAt, locale) : undefined,
    texts: getWidgetTexts(),
  });
}
