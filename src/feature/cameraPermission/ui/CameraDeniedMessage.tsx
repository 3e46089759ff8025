import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '~/shared/services';
import { Button, StateMessage } from '~/shared/ui';

import { useCameraPermission } from '../model/useCameraPermission';

export function CameraDeniedMessage(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { canAskAgain, requestPermission } = useCameraPermission();
  return (
    <StateMessage
      icon="videocam-off-outline"
      tone="warning"
      title={t('live.denied.title')}
      message={t('live.denied.message')}>
      <Button
        label={t('live.denied.openSettings')}
        icon="settings-outline"
        className="min-w-44 max-w-full"
        onPress={openSystemSettings}
      />
      {/* Android prompts again after a first refusal, and after "Only this time" has expired. */}
      {canAskAgain && (
        <Button
          label={t('live.denied.askAgain')}
          tone="transparent"
          size="compact"
          className="-mt-3"
          onPress={requestPermission}
        />
      )}
    </StateMessage>
  );
}
