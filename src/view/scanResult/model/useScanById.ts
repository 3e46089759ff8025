import { useMemo } from 'react';

import { isSamePair } from '@core/currency/currencyPair';
import { useSavedScan, useScanDraft } from '~/entity/scan';
import { useQuoteLookup } from '~/feature/quote';

import type { OpenScan } from './ScanContext';

/** Returns the draft of `scanId`, or else its record. A record keeps its quote until the pair changes. */
export function useScanById(scanId: string): OpenScan | null {
  const draft = useScanDraft(scanId);
  const record = useSavedScan(scanId);
  const scan = draft ?? record?.scan;
  const pair = scan?.pair;
  const getQuote = useQuoteLookup();
  const currentQuote = useMemo(() => (pair ? getQuote(pair) : null), [getQuote, pair]);
  if (!scan) return null;

  const savedQuote = record?.quote;
  const quote = savedQuote && isSamePair(savedQuote.pair, scan.pair) ? savedQuote : currentQuote;
  return {
    scan,
    quote,
    hasRecord: record !== null,
    hasUnsavedChanges: draft !== undefined,
    isSaved: draft === undefined && quote === savedQuote,
  };
}
