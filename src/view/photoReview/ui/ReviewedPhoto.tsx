import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScanBrackets } from '~/shared/ui';

import { ScanLine } from './ScanLine';

const BACKDROP_BLUR_RADIUS = 40;

interface ReviewedPhotoProps {
  uri: string;
  isScanning: boolean;
}

/** The whole photo, over a dimmed and blurred copy that fills the rest of the card. */
export function ReviewedPhoto({ uri, isScanning }: ReviewedPhotoProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-48 grow overflow-hidden rounded-card bg-black">
      <View aria-hidden className="absolute inset-0 opacity-40">
        <Image
          source={uri}
          blurRadius={BACKDROP_BLUR_RADIUS}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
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
