import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView, StackHeader, StateMessage } from '~/shared/ui';

import { ScanContext } from '../model/ScanContext';
import { useScanById } from '../model/useScanById';

/** Provides the scan that the route's `id` parameter names. */
export function ScanProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const openScan = useScanById(String(useLocalSearchParams().id));
  if (openScan) return <ScanContext value={openScan}>{children}</ScanContext>;

  return (
    <Screen>
      <StackHeader title={null} />
      <ScreenScrollView>
        <StateMessage
          icon="scan-outline"
          title={t('result.notFoundTitle')}
          message={t('result.notFoundMessage')}
          action={{ label: t('result.newScan'), onPress: () => router.dismissTo('/scan') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
