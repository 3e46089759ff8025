import { setScanDraft } from '~/entity/scan';
import { useUpdateSettings } from '~/entity/settings';

import { useOpenScan } from './ScanContext';
import { setSourceCurrency } from './scanEdits';

export function useSelectSourceCurrency(): (currencyCode: string) => void {
  const { scan, hasRecord } = useOpenScan();
  const updateSettings = useUpdateSettings();

  return function selectSourceCurrency(currencyCode) {
    setScanDraft(setSourceCurrency(scan, currencyCode));
    // A saved scan may be from an earlier trip, so it says nothing about the next photo.
    if (!hasRecord) updateSettings({ lastSourceCurrency: currencyCode });
  };
}
