import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '~/shared/ui';

import { PhotoButton } from './PhotoButton';
import { PriceChipLayer } from './PriceChipLayer';
import { ScanImage } from './ScanImage';
import { getBoxStyle } from '../../model/photo/boxGeometry';
import { getPreviewRegion } from '../../model/photo/getPreviewRegion';
import { useOpenScan } from '../../model/ScanContext';

const MIN_ASPECT_RATIO = 1.7;

/** The band of the photo that holds the prices, each under its converted price. */
export function PhotoPreview(): ReactNode {
  const { photo, items } = useOpenScan().scan;
  const [width, setWidth] = useState(0);
  if (!photo) return null;

  const aspectRatio = Math.max(photo.aspectRatio, MIN_ASPECT_RATIO);
  const photoSize = { width, height: width / photo.aspectRatio };
  const region = getPreviewRegion(items, photoSize, width / aspectRatio);
  return (
    <PhotoButton
      className="w-full rounded-card"
      style={{ aspectRatio }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={getBoxStyle({ x: 0, y: -region.y, ...photoSize })}>
        <ScanImage uri={photo.uri} />
        <PriceChipLayer photoSize={photoSize} region={region} />
      </View>
      <View className="absolute bottom-2 left-2 size-7 items-center justify-center rounded-full bg-black/60">
        <Icon name="expand" size={15} color="on-brand" />
      </View>
    </PhotoButton>
  );
}
