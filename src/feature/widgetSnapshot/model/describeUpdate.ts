import { t } from 'i18next';

import type { WidgetUpdate } from '@core/widget/widgetSnapshot';
import { formatDate } from '~/shared/lib/formatDate';

export function describeUpdate(fetchedAt: string, locale: string): WidgetUpdate {
  const shortTimeText = formatDate(fetchedAt, 'time', locale);
  const shortDateText = formatDate(fetchedAt, 'dayMonth', locale);
  return {
    fetchedAt: Date.parse(fetchedAt),
    timeText: t('widgets.updated', { time: shortTimeText }),
    dateText: t('widgets.updated', { time: shortDateText }),
    shortTimeText,
    shortDateText,
  };
}
