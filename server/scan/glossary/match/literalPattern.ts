const NUMBER = String.raw`\d+(?:[.,/]\d+)?|[½¼¾]`;
const UNIT = String.raw`\s?(?:[cdm]?l|lt|k?g|gr|cc|cm|oz|lb|%)(?![a-z\u00c0-\u1eff])`;
const QUANTITY = `(?:${NUMBER})(?:${UNIT})?`;
const ITEM_CODE = String.raw`^[a-z]?\d+[a-z]?[.)](?!\d)|^[a-z]\d+`;
const SIZE_CODE = String.raw`(?<![\p{Script=Latin}'’.])(?:[sml]|xx?l)(?![\p{Script=Latin}'’.])`;
/** Some digits between letters are OCR errors for a letter: "M0zzarella". */
const NOT_INSIDE_WORD = String.raw`(?!(?<=[a-z])[015][a-z]{2})`;
const PUNCTUATION = String.raw`[,，、;:：/+＋&＆()（）\[\]【】]`;

/** Captures what a translation keeps as printed. No term spans one of these. */
export const LITERAL_PATTERN = new RegExp(
  `(${ITEM_CODE}|${NOT_INSIDE_WORD}${QUANTITY}|${SIZE_CODE}|${PUNCTUATION})`,
  'iu'
);

export const PUNCTUATION_PATTERN = new RegExp(`^${PUNCTUATION}$`, 'u');
