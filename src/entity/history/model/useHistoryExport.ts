import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/shared/services';
import { showToast } from '~/shared/ui';

import { buildHistoryCsv } from './buildHistoryCsv';
import type { HistoryFilter } from './HistoryEntry';
import { getHistoryEntries } from '../api/historyQueries';

/** Opens the share sheet with the entries of a filter as a CSV file. */
export function useHistoryExport(): UseMutationResult<void, Error, HistoryFilter> {
  const { t } = useTranslation();
  const { database, shareCsvFile } = useServices();
  return useMutation({
    mutationFn: (filter: HistoryFilter) =>
      shareCsvFile(
        `pennyglass-${filter}-${dayjs().format('YYYY-MM-DD')}.csv`,
        buildHistoryCsv(getHistoryEntries(database, filter))
      ),
    onError: () => showToast({ message: t('history.exportFailed'), isError: true }),
  });
}
