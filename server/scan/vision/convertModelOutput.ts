import type { ScanResponse, ScanResponseItem } from '@core/api/scan';
import { isCurrencyCode } from '@core/currency/catalog';

import type { ModelOutput } from './modelOutputSchema';
import type { ScanInput } from '../ScanExtractor';

function normalizeText(text: string | null): string | undefined {
  return text?.trim() || undefined;
}

function convertItem(item: ModelOutput['items'][number]): ScanResponseItem {
  return {
    label: item.label.trim(),
    translatedLabel: normalizeText(item.translatedLabel) ?? null,
    amount: item.amount,
    description: normalizeText(item.description),
    section: normalizeText(item.section),
    translatedSection: normalizeText(item.translatedSection),
  };
}

export function convertModelOutput(
  output: ModelOutput,
  { kind, language }: ScanInput
): ScanResponse {
  const currencyCode = output.sourceCurrency?.toUpperCase() ?? '';
  const items = output.items.map(convertItem);
  return {
    kind: kind === 'auto' ? output.kind : kind,
    sourceCurrency: isCurrencyCode(currencyCode) ? currencyCode : null,
    sourceLanguage: normalizeText(output.sourceLanguage),
    translationLanguage: items.some((item) => item.translatedLabel) ? language : undefined,
    items,
    totals: output.totals,
  };
}
