import type { AppServices } from '~/shared/services';

import type { Scan } from './Scan';
import { getScanDraft, setScanDraft } from './scanDrafts';
import { getSavedScan } from '../api/getSavedScan';

/** Applies an edit to the latest version of a scan, for callers that do not subscribe to it. */
export function editScan(
  services: AppServices,
  scanId: string,
  applyEdit: (scan: Scan) => Scan
): void {
  const scan = getScanDraft(scanId) ?? getSavedScan(services, scanId)?.scan;
  if (scan) setScanDraft(applyEdit(scan));
}
