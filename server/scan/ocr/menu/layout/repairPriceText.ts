const YEN_LOOKALIKE = '[円月用日四门冏H]';
const KANJI_DIGIT = '[一二三四五六七八九]';
const ZERO_LOOKALIKE = '[0Oo○。〇]';
const ONE_LOOKALIKE = '[-1—]';

const MISREAD_YEN_PATTERN = new RegExp(String.raw`(?<=\d{3})${YEN_LOOKALIKE}`, 'g');
const KANJI_PRICE_PATTERN = new RegExp(
  `(${ONE_LOOKALIKE}?${KANJI_DIGIT}+(?:${ZERO_LOOKALIKE}+|(?:[十百千]${KANJI_DIGIT}?)+))${YEN_LOOKALIKE}?$`
);
const TOUCHING_PRICES_PATTERN = /(?<=^\d{1,3}([.,])\d\d)(?=\d{1,3}\1\d\d$)/;
const MISREAD_GROUP_SEPARATOR_PATTERN = /(?<=\d):(?=\d{3})/g;
const MISREAD_EURO_PATTERN = /\b[CEe](?=\d+$)|(?<=^\d+)[CEe]$/;
/** Lookalikes of ฿ £ $ ₺ ₩ before a number, and of ฿ ₫ ₽ ₺ after it. */
const MISREAD_SYMBOL_PATTERN = /^[BfStW](?=\d{2,}$)|(?<=^\d{2,})[BbdPt]$/;
/** No group has four digits, so the last is a symbol such as ₫ or 원. */
const SYMBOL_AS_DIGIT_PATTERN = /(?<=[1-9]\d{0,2}[.,]\d00)\d$/;
const MISREAD_LITRE_PATTERN = /(?<=\b0[.,]\d\d?)[1I](?!\d)/g;
const SPACED_CENTS_PATTERN = /(?<=^\D?\d+[.,]) (?=\d\d\D?$)/;
const ALLERGEN_CODES_PATTERN = /\/\d[\d.,]*\/$/;
const MISREAD_DECIMAL_EURO_PATTERN = /(?<=^\d{1,3})[CEe](?=\d\d$)/;
const OMITTED_YEN_PATTERN = /(?<=税\D{0,2}[\d,]+)(?=[)）])/;
const OMITTED_SPACE_PATTERN = /(?<=[a-z]{3})(?=\d{1,5}$)/i;
const MISREAD_BAHT_PATTERN = /(?<=\d\d) ?u[in1]{1,3}$/;

/** Corrects what the first pass makes of the characters of prices that its alphabet lacks. */
export function repairPriceText(text: string): string {
  return text
    .replace(KANJI_PRICE_PATTERN, (_, digits: string) =>
      `${digits}円`
        .replace(new RegExp(ZERO_LOOKALIKE, 'g'), '〇')
        .replace(new RegExp(ONE_LOOKALIKE), '一')
    )
    .replace(MISREAD_YEN_PATTERN, '円')
    .replace(TOUCHING_PRICES_PATTERN, '/')
    .replace(MISREAD_GROUP_SEPARATOR_PATTERN, '.')
    .replace(MISREAD_EURO_PATTERN, '')
    .replace(MISREAD_SYMBOL_PATTERN, '')
    .replace(SYMBOL_AS_DIGIT_PATTERN, '')
    .replace(MISREAD_LITRE_PATTERN, 'l')
    .replace(SPACED_CENTS_PATTERN, '')
    .replace(ALLERGEN_CODES_PATTERN, '')
    .replace(MISREAD_DECIMAL_EURO_PATTERN, ',')
    .replace(OMITTED_YEN_PATTERN, '円')
    .replace(OMITTED_SPACE_PATTERN, ' ')
    .replace(MISREAD_BAHT_PATTERN, '');
}
