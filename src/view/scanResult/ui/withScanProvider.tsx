import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { ScanNotFound } from './ScanNotFound';
import { ScanProvider } from './ScanProvider';
import { useScanById } from '../model/useScanById';

/** Gives `ScanScreen` the scan that the route's `id` parameter names. */
export function withScanProvider(ScanScreen: ComponentType): ComponentType {
  return function ScanRoute(): ReactNode {
    const openScan = useScanById(String(useLocalSearchParams().id));
    if (!openScan) return <ScanNotFound />;

    return (
      <ScanProvider openScan={openScan}>
        <ScanScreen />
      </ScanProvider>
    );
  };
}
