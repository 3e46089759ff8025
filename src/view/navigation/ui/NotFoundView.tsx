import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StateMessage } from '~/shared/ui';

export function NotFoundView(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        icon="compass-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goToConvert'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
