import { createContext, use } from 'react';

import type { QuotedScan } from '~/entity/scan';

export interface OpenScan extends QuotedScan {
  hasRecord: boolean;
  hasUnsavedChanges: boolean;
  /** True when History holds exactly what the screen shows, the quote included. */
  isSaved: boolean;
}

export const ScanContext = createContext<OpenScan | null>(null);

export function useOpenScan(): OpenScan {
  const openScan = use(ScanContext);
  if (!openScan) throw new Error('useOpenScan was called outside ScanProvider');
  return openScan;
}
