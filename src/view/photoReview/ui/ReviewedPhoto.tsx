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

/** Shows the whole photo, over a blurred copy that fills the rest of the frame. */
export function ReviewedPhoto({ uri, isScanning }: ReviewedPhotoProps): ReactNode {
  const { t } = useTranslation();
  const imageProps = {
    source: uri,
    cachePolicy: 'memory',
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <View className="min-h-48 grow overflow-hidden rounded-card bg-black">
      <Image alt="" blurRadius={BACKDROP_BLUR_RADIUS} {...imageProps} />
      <View className="absolute inset-0 bg-black/60" />
      <Image alt={t('scan.yourPhoto')} contentFit="contain" {...imageProps} />
      {isScanning && (
        <View className="absolute inset-0 bg-black/40 p-5">
          <View className="flex-1">
            <ScanBrackets />
            <ScanLine />
          </View>
        </View>
      )}
    </View>
  );
}
