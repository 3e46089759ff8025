const NUMBER = String.raw`\d+(?:[.,/]\d+|[½¼¾])?|[½¼¾]`;
const UNIT = String.raw`\s?(?:[cdm]?l|lt|k?g|gr|cc|cm|oz|lb|%)(?![a-z\u00c0-\u1eff])`;
const QUANTITY = `(?:${NUMBER})(?:${UNIT})?`;
const ITEM_CODE = String.raw`^[a-z]?\d+[a-z]?[.)](?!\d)|^[a-z]\d+`;
const SIZE_CODE = String.raw`(?<![\p{Script=Latin}'’.])(?:[sml]|xx?l)(?= ?(?:$|[)/\d]|サイズ))`;
const PUNCTUATION = String.raw`[,、;:/+&()\[\]【】]`;

/** Captures what a translation keeps as printed. No term spans one of these. */
export const LITERAL_PATTERN = new RegExp(
  `(${ITEM_CODE}|${QUANTITY}|${SIZE_CODE}|${PUNCTUATION})`,
  'iu'
);

export const PUNCTUATION_PATTERN = new RegExp(`^${PUNCTUATION}$`, 'u');
