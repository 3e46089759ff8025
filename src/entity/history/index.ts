export { HISTORY_FILTERS, type HistoryFilter, type HistoryListEntry } from './model/HistoryEntry';
export { useDeleteEntry } from './model/useDeleteEntry';
export { useHistoryEntries } from './model/useHistoryEntries';
export { useHistoryExport } from './model/useHistoryExport';
export { useLaunchCleanup } from './model/useLaunchCleanup';
