import { SCAN_KINDS } from '@core/api/scan';
import type { historyEntriesTable, scansTable } from '~/shared/database';

export const HISTORY_FILTERS = ['all', 'conversion', ...SCAN_KINDS] as const;

export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

export type HistoryEntry = typeof historyEntriesTable.$inferSelect;

export interface HistoryListEntry extends HistoryEntry {
  /** `null` for a conversion. */
  scanMode: typeof scansTable.$inferSelect.mode | null;
  itemCount: number;
  orderedCount: number;
}
