import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryRange } from '@core/api/history';
import type { SeriesSummary } from '@core/rate/summarizeSeries';
import { CachedRatesBanner } from '~/feature/rateRefresh';
import { useLocale } from '~/shared/i18n';
import { formatDay } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { Banner } from '~/shared/ui';

import { isShortSeries } from '../model/isShortSeries';

interface SeriesNotesProps {
  summary: SeriesSummary;
  range: HistoryRange;
  cachedAt: Date | string | null;
}

/** Tells when the chart is cached, starts late or has been restated. */
export function SeriesNotes({ summary, range, cachedAt }: SeriesNotesProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const { first, redenominationDate } = summary;
  return (
    <>
      {cachedAt !== null && <CachedRatesBanner fetchedAt={cachedAt} />}
      {isShortSeries(first.date, range, now) && (
        <Banner
          icon="calendar-outline"
          tone="neutral"
          message={t('charts.shortSeries', { date: formatDay(first.date, now, locale) })}
        />
      )}
      {redenominationDate !== null && (
        <Banner
          icon="information-circle-outline"
          tone="neutral"
          message={t('charts.redenominated', { date: formatDay(redenominationDate, now, locale) })}
        />
      )}
    </>
  );
}
