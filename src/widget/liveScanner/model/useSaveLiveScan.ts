import type Big from 'big.js';
import { useState } from 'react';

import { isSamePair } from '@core/currency/currencyPair';
import type { Quote } from '@core/money/quote';
import { createScan, createScanItem, saveScan } from '~/entity/scan';
import { createId } from '~/shared/lib/createId';
import { playHaptic } from '~/shared/lib/playHaptic';
import { useStorageMutation } from '~/shared/services';

export interface LiveScan {
  /** In the source currency of `quote`, after the user's correction. */
  amount: Big;
  label: string;
  isInThousands: boolean;
  quote: Quote;
}

interface SaveLiveScan {
  isSaved: boolean;
  saveLiveScan(): void;
}

/** Saves to one History record for as long as the caller is mounted, so a correction updates it. */
export function useSaveLiveScan(liveScan: LiveScan): SaveLiveScan {
  const [scanId] = useState(createId);
  const { mutate, isSuccess, variables } = useStorageMutation(
    (services, { amount, label, isInThousands, quote }: LiveScan) => {
      const scan = createScan({
        id: scanId,
        kind: 'tag',
        mode: 'live',
        title: label || null,
        pair: quote.pair,
        isInThousands,
        items: [createScanItem({ label, amount })],
      });
      return saveScan(services, { scan, quote });
    }
  );

  return {
    isSaved:
      isSuccess &&
      variables.amount.eq(liveScan.amount) &&
      isSamePair(variables.quote.pair, liveScan.quote.pair),
    saveLiveScan: () => mutate(liveScan, { onSuccess: playHaptic }),
  };
}
