import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/shared/ui';

import { FrozenActions } from './FrozenActions';
import { LivePriceChip } from './LivePriceChip';
import { OverlayScrollView } from './OverlayScrollView';
import { PriceSuggestion } from './PriceSuggestion';
import { Reticle } from './Reticle';
import { ViewfinderFooter } from './ViewfinderFooter';
import { getReticleBox } from '../../model/camera/getReticleBox';
import { useLiveScan, type LiveScanOptions } from '../../model/useLiveScan';

/** The chip's source price sits on the reticle's top edge. */
const CHIP_OVERLAP = 16;

interface PriceOverlayProps extends LiveScanOptions {
  header: ReactNode;
}

export function PriceOverlay({ header, ...options }: PriceOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { status, price, scale, liveScan, isFrozen, pressChip, resumeScanning } =
    useLiveScan(options);
  const reticleBox = getReticleBox(options.previewSize);

  // With large text both sections grow over the reticle, and then they scroll.
  return (
    <>
      <Reticle box={reticleBox} isFrozen={isFrozen} />
      <OverlayScrollView height={options.previewSize.height}>
        <View className="justify-between gap-2" style={{ minHeight: reticleBox.y + CHIP_OVERLAP }}>
          {header}
          {liveScan && (
            <LivePriceChip liveScan={liveScan} isFrozen={isFrozen} onPress={pressChip} />
          )}
        </View>
        <View className="justify-between gap-2 pb-4 pt-3" style={{ minHeight: reticleBox.y }}>
          <View className="self-center rounded-2xl bg-black/50 px-3 py-1.5">
            <Text variant="label" className="text-center">
              {t(`live.hints.${status}`)}
            </Text>
          </View>
          <ViewfinderFooter>
            {price && <PriceSuggestion price={price} scale={scale} />}
            {liveScan && isFrozen && (
              <FrozenActions liveScan={liveScan} onResume={resumeScanning} />
            )}
          </ViewfinderFooter>
        </View>
      </OverlayScrollView>
    </>
  );
}
