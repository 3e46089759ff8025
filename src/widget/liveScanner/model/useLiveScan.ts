import { useFavorites } from '~/entity/currency';
import { costBreakdown, useQuote } from '~/feature/quote';

import { findPrintedCurrency } from './price/findPrintedCurrency';
import { useFrozenPrice } from './price/useFrozenPrice';
import { usePriceScale, type PriceScale } from './price/usePriceScale';
import { useStablePrice, type StablePriceOptions } from './price/useStablePrice';
import { useLivePair } from './useLivePair';
import type { LiveScan } from './useSaveLiveScan';

export type LiveScanOptions = Omit<StablePriceOptions, 'sourceCode'>;

interface LiveScanState {
  hint: 'searching' | 'found' | 'breakdown' | null;
  /** The currency of a printed symbol that contradicts the source currency. */
  printedCode: string | null;
  scale: PriceScale | null;
  /** `null` without a price or a rate. */
  liveScan: LiveScan | null;
  isFrozen: boolean;
  pressChip(): void;
  resumeScanning(): void;
}

/** Converts the price in front of `camera`, or the frozen one, with the user's corrections. */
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
  const printedCode = findPrintedCurrency(price?.currencyCodes ?? [], pair, useFavorites());
  const scale = usePriceScale(price, pair.from);
  const appliedScale = scale?.isOn ? scale : null;
  const liveScan = price &&
    quote && {
      amount: appliedScale?.scaledAmount ?? price.amount,
      label: price.label,
      isInThousands: appliedScale?.kind === 'thousands',
      quote,
    };

  function getHint(): LiveScanState['hint'] {
    if (!isFrozen) return liveScan ? 'found' : 'searching';
    // Above the frozen actions, a small screen fits either a suggestion or a hint.
    const hasSuggestion = printedCode !== null || scale !== null;
    return quote?.rule && !hasSuggestion ? 'breakdown' : null;
  }

  function pressChip(): void {
    if (price && !isFrozen) freezePrice(price);
    else if (liveScan?.quote.rule) void costBreakdown.openModal(liveScan);
    else resumeScanning();
  }

  return { hint: getHint(), printedCode, scale, liveScan, isFrozen, pressChip, resumeScanning };
}
