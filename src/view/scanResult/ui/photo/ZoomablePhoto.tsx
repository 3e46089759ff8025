import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { ScanPhoto } from '~/entity/scan';
import { ActionBar, IconButton, Text } from '~/shared/ui';

import { PriceChipLayer } from './PriceChipLayer';
import { ScanImage } from './ScanImage';

/** A double tap also zooms to this scale. */
const MAX_SCALE = 4;
const ZOOM_STEP = 2;

interface ZoomablePhotoProps {
  photo: ScanPhoto;
  showsChips: boolean;
}

export function ZoomablePhoto({ photo, showsChips }: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const [scale, setScale] = useState(1);

  function zoomBy(factor: number): void {
    const nextScale = clamp(scale * factor, 1, MAX_SCALE);
    zoomRef.current?.zoom(nextScale);
    setScale(nextScale);
  }

  const photoSize = fitContainer(photo.aspectRatio, viewportSize);
  const zoomedSize = { width: photoSize.width * scale, height: photoSize.height * scale };
  return (
    <>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}>
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          maxScale={MAX_SCALE}
          onGestureEnd={() => setScale(zoomRef.current?.getState().scale ?? 1)}>
          <View className="pointer-events-none items-center justify-center" style={photoSize}>
            <ScanImage uri={photo.uri} />
            {/* The inverse scale keeps the chips at their size, so zooming makes room for more. */}
            {showsChips && (
              <View style={[zoomedSize, { transform: [{ scale: 1 / scale }] }]}>
                <PriceChipLayer photoSize={zoomedSize} />
              </View>
            )}
          </View>
        </ResumableZoom>
      </View>
      <ActionBar>
        <IconButton
          icon="remove"
          tone="neutral"
          label={t('result.photo.zoomOut')}
          isDisabled={scale <= 1}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <Text
          variant="caption"
          color="foreground-secondary"
          className="flex-1 self-center text-center">
          {t('result.photo.zoomHint')}
        </Text>
        <IconButton
          icon="add"
          tone="neutral"
          label={t('result.photo.zoomIn')}
          isDisabled={scale >= MAX_SCALE}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </ActionBar>
    </>
  );
}
