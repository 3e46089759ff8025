const CJK_CHARACTER = String.raw`[\u3001-\u30ff\u4e00-\u9fff]`;
const SPACE_BETWEEN_CJK = `(?<=${CJK_CHARACTER}) (?=${CJK_CHARACTER})`;
const SPACE_BEFORE_CLOSING = String.raw` (?=[,;:)\]】、])`;
const SPACE_AFTER_OPENING = String.raw`(?<=[(\[【]) `;
const SURPLUS_SPACE_PATTERN = new RegExp(
  [SPACE_BETWEEN_CJK, SPACE_BEFORE_CLOSING, SPACE_AFTER_OPENING].join('|'),
  'g'
);
/** Two translations can end and start with the same word: "rump steak" + "steak". */
const REPEATED_WORD_PATTERN = /\b([a-z]{4,}) \1\b/g;

/** Normalizes the spaces and punctuation of `text` and capitalizes its first letter. */
export function formatName(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(SURPLUS_SPACE_PATTERN, '')
    .replace(REPEATED_WORD_PATTERN, '$1')
    .trim()
    .replace(/^(\w*\d\w?[.)] )?./, (start) => start.toUpperCase());
}
