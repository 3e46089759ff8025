import type { TFunction } from 'i18next';

import { formatExpression } from '@core/calculator/formatExpression';
import type { HistoryListEntry } from '~/entity/history';

interface EntryDescription {
  title: string;
  detail: string | null;
}

function describeScanContent(
  { type, scanMode, itemCount, orderedCount }: HistoryListEntry,
  t: TFunction
): string {
  if (orderedCount > 0) return t('history.orderedDishes', { count: orderedCount });
  if (type === 'menu') return t('history.dishes', { count: itemCount });
  if (type === 'receipt' && itemCount > 0) return t('history.items', { count: itemCount });
  return t(scanMode === 'live' ? 'history.liveScan' : 'history.aiScan');
}

export function describeEntry(
  entry: HistoryListEntry,
  locale: string,
  t: TFunction
): EntryDescription {
  const { type, label, from, to } = entry;
  if (type === 'conversion') {
    return {
      title: t('history.conversionTitle', { from, to }),
      detail: label && formatExpression(label, locale),
    };
  }
  return { title: label ?? t(`common.scanKinds.${type}`), detail: describeScanContent(entry, t) };
}
