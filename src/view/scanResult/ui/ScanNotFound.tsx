import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView, StackHeader, StateMessage } from '~/shared/ui';

export function ScanNotFound(): ReactNode {
  const { t } = useTranslation();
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
