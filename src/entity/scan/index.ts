export { saveScan } from './api/saveScan';
export { createScan, createScanItem } from './model/createScan';
export { editScan } from './model/editScan';
export { getOrderedItems, getPaymentAmount } from './model/getPaymentAmount';
export type { QuotedScan, Scan, ScanItem, ScanPhoto, TotalName } from './model/Scan';
export { discardScanDraft, getScanDraft, setScanDraft, useScanDraft } from './model/scanDrafts';
export { useSavedScan } from './model/useSavedScan';
