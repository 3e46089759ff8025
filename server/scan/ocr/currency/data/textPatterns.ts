import { FORMAT_WEIGHT, PRICE_SYMBOL_WEIGHT, STRONG_WEIGHT, WEAK_WEIGHT } from '../evidenceWeights';

/** Keys are currency codes, separated by spaces. */
type PatternTable = Record<string, RegExp>;

const US_STATES = [
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]',
  'N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]',
].join('|');

/** Two letters in a row, because OCR emits single stray characters. */
const SCRIPTS: PatternTable = {
  AMD: /\p{Script=Armenian}{2}/u,
  BDT: /\p{Script=Bengali}{2}/u,
  ETB: /\p{Script=Ethiopic}{2}/u,
  EUR: /\p{Script=Greek}{2}/u,
  GEL: /\p{Script=Georgian}{2}/u,
  ILS: /\p{Script=Hebrew}{2}/u,
  'INR NPR': /\p{Script=Devanagari}{2}/u,
  JPY: /[\p{Script=Hiragana}\p{Script=Katakana}]{2}/u,
  KHR: /\p{Script=Khmer}{2}/u,
  KRW: /\p{Script=Hangul}{2}/u,
  LAK: /\p{Script=Lao}{2}/u,
  LKR: /\p{Script=Sinhala}{2}/u,
  MMK: /\p{Script=Myanmar}{2}/u,
  THB: /\p{Script=Thai}{2}/u,
};

const POSTAL_CODES: PatternTable = {
  AUD: /\b(?:NSW|VIC|QLD|TAS|ACT|[SW]A),? ?\d{4}\b/,
  BRL: /\bCEP:? ?\d{5}-?\d{3}\b/,
  CAD: /\b[ABCEGHJ-NPRSTVXY]\d[A-Z] \d[A-Z]\d\b|(?:ON|QC|BC|AB),? ?[A-Z]\d[A-Z]\d[A-Z]\d\b/,
  GBP: /\b[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}$/m,
  JPY: /〒 ?\d{3}-\d{4}/,
  PLN: /(?<![\d-])\d\d-\d{3} ?[A-Z][A-Za-z]{3}/,
  SGD: /singapore ?\(?\d{6}/i,
  USD: new RegExp(`(?:[a-z]|[A-Za-z][,. ]{1,2})(?:${US_STATES})[,.]? ?\\d{5}(?:-\\d{4})?$`, 'm'),
};

const TAX_NUMBERS: PatternTable = {
  ARS: /(?<![\d-])(?:2[0347]|3[034])-\d{8}-\d(?![\d-])/,
  BRL: /\d\d\.\d{3}\.\d{3}\/\d{4}-\d\d/,
  CHF: /CHE[- ]?\d{3}[. ]?\d{3}[. ]?\d{3}/,
  CLP: /(?<![\d.])\d\d\.\d{3}\.\d{3}-[\dK]\b/,
  COP: /(?<![\d.])[89]\d\d\.\d{3}\.\d{3}-\d\b/,
  CZK: /CZ ?\d{8,10}\b/,
  EUR: /(?:ATU ?\d{8}|\b(?:DE|PT|EL|EE|LT) ?\d{9}|\b(?:FR|IT) ?\d{11}|\bBE ?0\d{9}|NL ?\d{9}B\d\d)\b/,
  GBP: /\bGB ?\d{3} ?\d{4} ?\d\d\b/,
  HUF: /(?<![\d-])\d{8}-[1-5]-\d\d(?![\d-])/,
  IDR: /\d\d\.\d{3}\.\d{3}\.\d-\d{3}\.\d{3}/,
  INR: /\b\d\d[A-Z]{5}\d{4}[A-Z]\dZ/,
  KRW: /(?<![\d-])\d{3}-\d\d-\d{5}(?![\d-])/,
  PLN: /NIP:? ?(?:\d-?){10}/,
  SEK: /org\W{0,2}nr\W{0,3}\d{6}-\d{4}/i,
  THB: /(?<!\d)0[1-9]\d[357]5[0-7]\d{7}(?!\d)/,
};

const PRICE_FORMATS: PatternTable = {
  'ARS CLP COP': /\$ ?\d{1,3}\.\d{3}(?![\d/])/,
  CNY: /¥ ?\d{1,5}\.\d\d?\b/,
  SEK: /\d:-/,
};

/** What the recognizer returns for words in scripts that it lacks: ΣΥΝΟΛΟ, РУБ, РОССИЯ, ГРН. */
const MISREAD_WORDS: PatternTable = {
  EUR: /YN[O0]A[O0]|METPHTA|\bEYP[OQ]\b/,
  RUB: /(?<![a-z])(?:py[65bes]|pocc[a-z][a9r]|[hnm]toro?)(?![a-z])/i,
  UAH: /(?<![A-Za-z])(?:[rTF]PH|CYMA)(?![A-Za-z])/,
};

/** What it returns for € £ ₩ ฿ ₫ ₽ ₺ 円 and R$. Each distinct price counts. */
const MISREAD_SIGNS: PatternTable = {
  BRL: /\bRS\b/,
  EUR: /(?<![A-Za-z])[CE]\.?\d{1,3}[.,]\d\d\b|\d{1,3},\d\d ?[CEe]$/gm,
  GBP: /(?<![A-Za-z])f\d{1,3}\.\d\d\b|\b\d\d?(?:\.\d)?p ?(?:per|each|\/)/g,
  JPY: /(?<!年)\d{2,4}0[月丹巴]/g,
  KRW: /\bW ?\d{1,3},?\d00\b/g,
  RUB: /\b\d{3,4} ?[Pp]\.?$/gm,
  THB: /\bB\d{1,3}[059](?:\.\d\d)?$/gm,
  TRY: /^\d{2,4}(?:[.,]\d\d)? ?t$|^t\d{2,4}(?:[.,]\d\d)?$/gm,
  VND: /\d{1,3}[.,]\d00 ?d\b/g,
};

/** Before a decimal comma, RS is a misread R$ and not the rupee. */
const MISREAD_PRICES: PatternTable = { BRL: /R[Ss] ?\d[\d.]{0,6},\d\d\b/ };

/** R$ and 円 are also read as real symbols, which win unless the rest of the text disagrees. */
const LOOKALIKE_SYMBOLS: PatternTable = { BRL: /\bR[Ss] ?\d\d/, JPY: /\d\d元/ };

const PHONE_FORMATS: PatternTable = {
  'USD CAD': /(?<![\d-])(?:\([2-9]\d\d\) ?|[2-9]\d\d[-.])[2-9]\d\d[-.]\d{4}(?![\d-])/,
};

const SHARED_TRAITS: PatternTable = {
  // Characters that Japanese lacks, without those that OCR substitutes for kanji (烧, 鸡, 鲜).
  CNY: /[汤酱虾鸭饭盖饼锅肠萝丝卤饮馆馒树宫蛋炖烤咖啡啤份蒜菇笋们这优买卖]/g,
  'VND IDR KRW LAK KHR CLP COP PYG': /(?<![\d.,])[1-9]\d{0,2}[.,]\d[089]0(?![.,]?\d)/,
  VND: /[ạảấầậắặẹếềệịọốồộớờợụủứừựữ]/iu,
};

/** These separate the currencies that share a language or a symbol, such as EUR and CHF. */
const NUMBER_FORMATS: PatternTable = {
  'MXN TWD HKD DOP UYU': /\$ ?\d{3}(?![.,]?\d)/,
  'EUR BRL': /(?<![\d.,])\d\d?,\d\d(?!\d)/,
};

/** A pattern with the `g` flag counts for each distinct match, and any other once. */
export const TEXT_PATTERNS = [
  { weight: PRICE_SYMBOL_WEIGHT, tables: [MISREAD_PRICES] },
  {
    weight: STRONG_WEIGHT,
    tables: [SCRIPTS, POSTAL_CODES, TAX_NUMBERS, PRICE_FORMATS, MISREAD_WORDS, LOOKALIKE_SYMBOLS],
  },
  { weight: WEAK_WEIGHT, tables: [MISREAD_SIGNS, PHONE_FORMATS, SHARED_TRAITS] },
  { weight: FORMAT_WEIGHT, tables: [NUMBER_FORMATS] },
];
