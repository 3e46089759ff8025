import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '~/shared/lib/useIsOnline';
import { Button } from '~/shared/ui';

import { usePhotoCapture } from '../model/usePhotoCapture';

export function CaptureButtons({ hasCameraButton }: { hasCameraButton: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { capturePhoto, activeSource } = usePhotoCapture(() => router.navigate('/photo-review'));
  const isDisabled = !isOnline || activeSource !== null;
  return (
    <View className="gap-2">
      {hasCameraButton && (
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
  );
}
