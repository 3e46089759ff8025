import { useMemo, type ReactNode } from 'react';

import { ScanContext, type OpenScan } from '../model/ScanContext';
import { LineContext } from '../model/LineContext';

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
