import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';
import { useCustomRules } from '~/entity/customRule';
import { useEntitlement } from '~/entity/entitlement';
import { useRateSnapshot } from '~/entity/rate';
import { RATE_SERIES_QUERY_KEY } from '~/entity/rateHistory';
import { useSettings } from '~/entity/settings';
import { useLocale } from '~/shared/i18n';
import { useServices } from '~/shared/services';

import { createWidgetSnapshot } from './createWidgetSnapshot';
import { WIDGET_HISTORY_RANGE } from './syncWidgetHistory';
import { useWidgetPairs } from './widgetPairs';

/** Rebuilds the snapshot when an input changes, and on return to the foreground for a new time zone. */
export function useWidgetSnapshot(): UseQueryResult<WidgetSnapshot> {
  const { database } = useServices();
  const inputs = {
    pairs: useWidgetPairs(),
    homeCurrency: useSettings().homeCurrency,
    ratesReceivedAt: useRateSnapshot()?.receivedAt,
    rules: useCustomRules(),
    entitlement: useEntitlement(),
    locale: useLocale(),
    language: useTranslation().i18n.language,
  };
  return useQuery({
    // Under this prefix, a downloaded series invalidates the snapshot too.
    queryKey: [...RATE_SERIES_QUERY_KEY, WIDGET_HISTORY_RANGE, 'widgetSnapshot', inputs],
    queryFn: () => createWidgetSnapshot(database),
    placeholderData: keepPreviousData,
  });
}
