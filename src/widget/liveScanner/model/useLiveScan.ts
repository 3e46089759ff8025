import { costBreakdown, useQuote } from '~/feature/quote';

import type { LivePrice } from './price/readLivePrice';
import { useFrozenPrice } from './price/useFrozenPrice';
import { usePriceScale, type PriceScale } from './price/usePriceScale';
import { useStablePrice, type StablePriceOptions } from './price/useStablePrice';
import { useLivePair } from './useLivePair';
import type { LiveScan } from './useSaveLiveScan';

export type LiveScanOptions = Omit<StablePriceOptions, 'sourceCode'>;

type LiveScanStatus = 'searching' | 'found' | 'frozen' | 'frozenWithRule';

interface LiveScanState {
  status: LiveScanStatus;
  /** As it was read. */
  price: LivePrice | null;
  scale: PriceScale | null;
  /** `null` without a price or a rate. */
  liveScan: LiveScan | null;
  isFrozen: boolean;
  pressChip(): void;
  resumeScanning(): void;
}

export function useLiveScan({ camera, ...options }: LiveScanOptions): LiveScanState {
  const { pair } = useLivePair();
  const quote = useQuote(pair);
  const { frozenPrice, freezePrice, resumeScanning } = useFrozenPrice(camera);
  const isFrozen = frozenPrice !== null;
  const stablePrice = useStablePrice({
    ...options,
    camera: isFrozen ? null : camera,
    sourceCode: pair.from,
  });

  const price = frozenPrice ?? stablePrice;
  const scale = usePriceScale(price, pair.from);
  const appliedScale = scale?.isOn ? scale : null;
  const liveScan = price &&
    quote && {
      amount: appliedScale?.scaledAmount ?? price.amount,
      label: price.label,
      isInThousands: appliedScale?.kind === 'thousands',
      quote,
    };

  function getStatus(): LiveScanStatus {
    if (isFrozen) return quote?.rule ? 'frozenWithRule' : 'frozen';
    return liveScan ? 'found' : 'searching';
  }

  function pressChip(): void {
    if (price && !isFrozen) freezePrice(price);
    else if (liveScan?.quote.rule) void costBreakdown.openModal(liveScan);
    else resumeScanning();
  }

  return { status: getStatus(), price, scale, liveScan, isFrozen, pressChip, resumeScanning };
}
