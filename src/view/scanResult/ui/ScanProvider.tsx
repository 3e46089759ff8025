import { useMemo, type ReactNode } from 'react';

import { LineContext } from '../model/LineContext';
import { ScanContext, type OpenScan } from '../model/ScanContext';

interface ScanProviderProps {
  openScan: OpenScan;
  children: ReactNode;
}

export function ScanProvider({ openScan, children }: ScanProviderProps): ReactNode {
  const { scan, quote } = openScan;
  const { id, kind, pair, photo } = scan;
  const scanInfo = useMemo(
    () => ({ id, kind, pair, photo, quote }),
    [id, kind, pair, photo, quote]
  );
  return (
    <ScanContext value={openScan}>
      <LineContext value={scanInfo}>{children}</LineContext>
    </ScanContext>
  );
}
