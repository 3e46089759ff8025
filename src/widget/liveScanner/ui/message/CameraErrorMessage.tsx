import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '~/shared/ui';

export function CameraErrorMessage({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="warning"
      title={t('live.error.title')}
      message={t('live.error.message')}
      action={{ label: t('live.error.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
