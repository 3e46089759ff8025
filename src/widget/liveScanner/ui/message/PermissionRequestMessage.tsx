import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraPermission } from '~/feature/cameraPermission';
import { Badge, StateMessage } from '~/shared/ui';

export function PermissionRequestMessage(): ReactNode {
  const { t } = useTranslation();
  const { requestPermission } = useCameraPermission();
  return (
    <StateMessage
      icon="scan"
      title={t('live.request.title')}
      message={t('live.request.message')}
      // Apple's guidelines rule out "Allow" on a screen that precedes the system's prompt.
      action={{ label: t('common.continue'), onPress: requestPermission }}>
      <Badge size="large" tone="neutral" icon="lock-closed" label={t('live.request.privacy')} />
    </StateMessage>
  );
}
