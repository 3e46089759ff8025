import { foldText } from '@core/text/foldText';

import { CASE_SENSITIVE_RULES, type ContextRule, FOLDED_TEXT_RULES } from './contextRules';
import type { CurrencyEvidence } from './CurrencyEvidence';
import { MAX_MATCH_COUNT } from './evidenceWeights';

function applyRules(rules: ContextRule[], text: string): CurrencyEvidence[] {
  return rules.map(({ currencyCodes, weight, pattern }) => ({
    currencyCodes,
    weight: weight * Math.min(new Set(text.match(pattern)).size, MAX_MATCH_COUNT),
  }));
}

/** Returns what the script, words, tax terms and contact details in `text` say of its country. */
export function findContextEvidence(text: string): CurrencyEvidence[] {
  return [
    ...applyRules(CASE_SENSITIVE_RULES, text),
    ...applyRules(FOLDED_TEXT_RULES, foldText(text)),
  ];
}
