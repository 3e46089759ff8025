import { createContext, use } from 'react';

import type { QuotedScan, Scan } from '~/entity/scan';

type ScanInfo = Pick<Scan, 'id' | 'kind' | 'pair' | 'photo'> & Pick<QuotedScan, 'quote'>;

/** What a line needs of the open scan. It has no items, so editing one line re-renders no other. */
export const LineContext = createContext<ScanInfo | null>(null);

export function useLineContext(): ScanInfo {
  const scanInfo = use(LineContext);
  if (!scanInfo) throw new Error('useLineContext was called outside ScanProvider');
  return scanInfo;
}
