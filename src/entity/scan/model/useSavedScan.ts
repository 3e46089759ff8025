import { useDatabaseQuery, useServices } from '~/shared/services';

import type { QuotedScan } from './Scan';
import { getSavedScan, getSavedScanQueryKey } from '../api/getSavedScan';

export function useSavedScan(scanId: string): QuotedScan | null {
  const services = useServices();
  return useDatabaseQuery(getSavedScanQueryKey(scanId), () => getSavedScan(services, scanId));
}
