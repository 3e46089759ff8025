import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FrozenActions } from './FrozenActions';
import { LivePriceChip } from './LivePriceChip';
import { OverlayScrollView } from './OverlayScrollView';
import { PriceSuggestion } from './PriceSuggestion';
import { Reticle } from './Reticle';
import { ViewfinderFooter } from './ViewfinderFooter';
import { ViewfinderHint } from './ViewfinderHint';
import { getReticleBox } from '../../model/camera/getReticleBox';
import { useLiveScan, type LiveScanOptions } from '../../model/useLiveScan';

/** The chip's source price sits on the reticle's top edge. */
const CHIP_OVERLAP = 16;

interface PriceOverlayProps extends LiveScanOptions {
  header: ReactNode;
}

export function PriceOverlay({ header, ...options }: PriceOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { hint, printedCode, scale, liveScan, isFrozen, pressChip, resumeScanning } =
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
            <LivePriceChip
              liveScan={liveScan}
              isFrozen={isFrozen}
              hasCurrencyMismatch={printedCode !== null}
              onPress={pressChip}
            />
          )}
        </View>
        <View className="justify-between gap-2 pb-4 pt-3" style={{ minHeight: reticleBox.y }}>
          <View>{hint && <ViewfinderHint>{t(`live.hints.${hint}`)}</ViewfinderHint>}</View>
          <ViewfinderFooter>
            <PriceSuggestion printedCode={printedCode} scale={scale} />
            {liveScan && isFrozen && (
              <FrozenActions liveScan={liveScan} onResume={resumeScanning} />
            )}
          </ViewfinderFooter>
        </View>
      </OverlayScrollView>
    </>
  );
}
