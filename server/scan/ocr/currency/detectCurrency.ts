import type { TextBlock } from '@core/price/textBlock';
import { normalizeCharacters } from '@core/text/normalizeCharacters';

import type { CurrencyEvidence } from './CurrencyEvidence';
import { DEFAULT_CURRENCY_CODES } from './data/symbolRules';
import { MIN_SCORE, TIE_MARGIN } from './evidenceWeights';
import { findContextEvidence } from './findContextEvidence';
import { findSymbolEvidence } from './findSymbolEvidence';

/** Returns the currencies with enough evidence whose score is within `margin` of the best. */
function findLeadingCodes(evidence: CurrencyEvidence[], margin: number): string[] {
  const scores = new Map<string, number>();
  for (const { currencyCodes, weight } of evidence) {
    for (const code of currencyCodes) scores.set(code, (scores.get(code) ?? 0) + weight);
  }
  const minScore = Math.max(MIN_SCORE, Math.max(...scores.values()) - margin);
  return [...scores].filter(([, score]) => score >= minScore).map(([code]) => code);
}

/** Returns the usual meanings of a symbol that can mean `currencyCodes`, the likeliest first. */
function getDefaultCodes(currencyCodes: readonly string[] = []): readonly string[] {
  if (currencyCodes.length === 1) return currencyCodes;
  return DEFAULT_CURRENCY_CODES.filter((code) => currencyCodes.includes(code));
}

/**
 * Returns the currency of the prices in `blocks`, or `null` without enough evidence.
 * `currencyHint` only breaks a tie, such as the one among the currencies that print `$`.
 */
export function detectCurrency(
  blocks: Pick<TextBlock, 'text'>[],
  currencyHint?: string
): string | null {
  const lines = blocks.map(({ text }) => normalizeCharacters(text));
  const symbolEvidence = findSymbolEvidence(lines);
  const evidence = [...symbolEvidence, ...findContextEvidence(lines.join('\n'))];

  const tiedCodes = findLeadingCodes(evidence, TIE_MARGIN);
  if (currencyHint && tiedCodes.includes(currencyHint)) return currencyHint;

  const bestCodes = findLeadingCodes(evidence, 0);
  const preferredCode = [
    ...getDefaultCodes(symbolEvidence[0]?.currencyCodes),
    ...(bestCodes.length === 1 ? bestCodes : []),
  ].find((code) => tiedCodes.includes(code));
  // Weak evidence against a symbol's usual meaning, such as "Toronto" beside `$`, decides nothing.
  return preferredCode && bestCodes.includes(preferredCode) ? preferredCode : null;
}
