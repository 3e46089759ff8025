import { normalizeCharacters } from '@core/text/normalizeCharacters';

/** Each pattern and its replacement undo one way in which a printer or OCR distorts an amount. */
const REPAIRS: Record<string, [RegExp, string]> = {
  letterForZero: [/(?<=[\d.,])[Oo](?=[\d.,Oo]|$)|[Oo](?=[.,]\d\d$)(?<![A-Za-z]{3}|[Nn].)/g, '0'],
  spaceAtSeparator: [/(?<=\d)(?: ([.,]) ?|([.,]) )(?=\d{2,3}(?![\d.,]))/g, '$1$2'],
  doubledSeparator: [/(?<=\d)[.,]([.,])(?=\d)/g, '$1'],
  parenthesesForMinus: [/^\(([\d.,]{4,})\)$/, '-$1'],
  attachedTaxClass: [/(?<=\d[.,]\d\d)[A-Z*]$/, ''],
};

export function repairAmountText(text: string): string {
  return Object.values(REPAIRS).reduce(
    (repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement),
    normalizeCharacters(text)
  );
}
