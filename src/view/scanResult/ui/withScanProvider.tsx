import type { ComponentType, ReactNode } from 'react';

import { ScanProvider } from './ScanProvider';

export function withScanProvider(ScanScreen: ComponentType): ComponentType {
  return function ScanRoute(): ReactNode {
    return (
      <ScanProvider>
        <ScanScreen />
      </ScanProvider>
    );
  };
}
