import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScanBrackets } from '~/shared/ui';

import { ScanLine } from './ScanLine';

interface ReviewedPhotoProps {
  uri: string;
  isScanning: boolean;
}

export function ReviewedPhoto({ uri, isScanning }: ReviewedPhotoProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-48 grow overflow-hidden rounded-card bg-brand">
      <Image
        alt={t('scan.yourPhoto')}
        source={uri}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {isScanning && (
        <View className="absolute inset-0 bg-black/30 p-5">
          <View className="flex-1">
            <ScanBrackets />
            <ScanLine />
          </View>
        </View>
      )}
    </View>
  );
}
