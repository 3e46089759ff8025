import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { BoundingBox } from '@core/api/scan';
import { measurePriceChip, PriceChip, type Size } from '~/shared/ui';

import { getBoxStyle, scaleBox } from '../../model/photo/boxGeometry';
import { layOutChips } from '../../model/photo/layOutChips';
import { useOpenScan } from '../../model/ScanContext';
import { usePriceFormatter } from '../../model/usePriceFormatter';

const MemoizedPriceChip = memo(PriceChip);

interface PriceChipLayerProps {
  photoSize: Size;
  /** The visible part of the photo, in points. */
  region?: BoundingBox;
}

/** Lays the converted prices over a parent that shows the photo at `photoSize`. */
export function PriceChipLayer({
  photoSize,
  region = { x: 0, y: 0, ...photoSize },
}: PriceChipLayerProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { kind, items } = useOpenScan().scan;
  const formatPrices = usePriceFormatter();

  const chips = items.flatMap(({ id, amount, priceBoundingBox, labelBoundingBox }, index) => {
    const { price, originalPrice } = formatPrices(amount);
    if (!priceBoundingBox || originalPrice === null) return [];

    const props = { price, size: kind === 'tag' && index === 0 ? 'medium' : 'small' } as const;
    const size = measurePriceChip(price, props.size, fontScale);
    const labelBox = labelBoundingBox && scaleBox(labelBoundingBox, photoSize);
    return { id, props, size, labelBox, priceBox: scaleBox(priceBoundingBox, photoSize) };
  });

  // The list repeats every price, so screen readers skip the chips.
  return layOutChips(chips, region).map(({ id, props, frame }) => (
    <View key={id} aria-hidden style={getBoxStyle(frame)}>
      <MemoizedPriceChip {...props} />
    </View>
  ));
}
