import { normalizeCharacters } from '@core/text/normalizeCharacters';

/** Each pattern and its replacement undo one way in which a printer or OCR distorts an amount. */
const REPAIRS: Record<string, [RegExp, string]> = {
  letterForLaterZero: [/(?<=\d[.,]?[Oo]{0,2})[Oo](?![A-NP-Za-np-z]|[Oo][A-NP-Za-np-z])/g, '0'],
  letterForFirstZero: [/(?<=^[^Nn]?|^R[Ms]| )[Oo](?=[., ]\d\d$)/, '0'],
  letterForEight: [/(?<=\d[.,]\d?)B(?=\d)|(?<=\d)B(?=[.,]\d)/, '8'],
  spaceAtSeparator: [/(?<=\d)(?: ([.,]) ?|([.,]) )(?=\d{2,3}\D{0,6}$)/, '$1$2'],
  doubledSeparator: [/(?<=\d)[.,] ?([.,])(?=\d)/g, '$1'],
  parenthesesForMinus: [/^\(([$£]?\d+[.,][\d.,]{2,})\)$/, '-$1'],
  attachedTaxClass: [/(?<=\d[.,]\d\d)[A-Z*]$/, ''],
  unitPriceTouchingLineTotal: [/(?<=[x×*@] ?\d{1,4}[.,]\d\d)(?=\d[.,]\d\d$)/i, '  '],
  dateTouchingTime: [/(?<=\d[-./](?:20)?\d\d)(?=\d\d:\d\d)/, ' '],
  touchingAmounts: [/(?<=\d[.,]\d\d)(?=\d{2,4}[.,]\d\d$)/, '  '],
};

export function repairAmountText(text: string): string {
  return Object.values(REPAIRS).reduce(
    (repairedText, [pattern, replacement]) => repairedText.replace(pattern, replacement),
    normalizeCharacters(text)
  );
}
