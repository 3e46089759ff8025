import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CameraDeniedMessage, useCameraPermission } from '~/feature/cameraPermission';
import { useIsOnline } from '~/shared/lib/useIsOnline';
import { Button, Screen, StateMessage, TabHeader } from '~/shared/ui';

import { QuotaBadge } from './QuotaBadge';
import { ScanIntroduction } from './ScanIntroduction';
import { usePhotoCapture } from '../model/usePhotoCapture';

interface PhotoScannerProps {
  modeSelector: ReactNode;
  onUseLive(): void;
}

export function PhotoScanner({ modeSelector, onUseLive }: PhotoScannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCameraDenied = useCameraPermission().status === 'denied';
  const { capturePhoto, activeSource } = usePhotoCapture(() => router.navigate('/photo-review'));
  const isDisabled = !isOnline || activeSource !== null;

  const onlineContent = isCameraDenied ? <CameraDeniedMessage /> : <ScanIntroduction />;
  return (
    <Screen>
      <TabHeader title={t('common.tabs.scan')} accessory={<QuotaBadge />} />
      <ScrollView contentContainerClassName="grow gap-3 px-4">
        {modeSelector}
        {isOnline ? (
          onlineContent
        ) : (
          <StateMessage
            icon="cloud-offline-outline"
            tone="warning"
            title={t('scan.offlineTitle')}
            message={t('scan.offlineMessage')}
            action={{ label: t('scan.useLive'), icon: 'scan', onPress: onUseLive }}
          />
        )}
      </ScrollView>
      <View className="gap-2 px-4 pb-4 pt-2">
        {!isCameraDenied && (
          <Button
            label={t('scan.takePhoto')}
            icon="camera"
            isDisabled={isDisabled}
            isLoading={activeSource === 'camera'}
            onPress={() => capturePhoto('camera')}
          />
        )}
        <Button
          label={t('scan.chooseFromLibrary')}
          icon="images-outline"
          tone="subtle"
          isDisabled={isDisabled}
          isLoading={activeSource === 'library'}
          onPress={() => capturePhoto('library')}
        />
      </View>
    </Screen>
  );
}
