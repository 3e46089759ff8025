const UNSPACED_SCRIPT = String.raw`[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}]`;
const UNSPACED_GAP_PATTERN = new RegExp(`(?<=${UNSPACED_SCRIPT}) (?=${UNSPACED_SCRIPT})`, 'gu');
const SPACED_LETTERS_PATTERN = /^\p{L}(?: \p{L})+(?= |$)/u;
const ITEM_NUMBER_PATTERN = /^[A-Z]?\d{1,3}[a-z]? ?[.,)、](?!\d) ?/;
const LEADER_PATTERN = /(?:[.·・…_．。] ?){2,}/g;
/** Tesseract reads the wide space between two letters as a mark. */
const SPECK_PATTERN = / [._] /g;
const LEADING_MARKS_PATTERN = /^[^\p{L}\p{N}("“„«「（]+/u;
const TRAILING_MARKS_PATTERN = /[^\p{L}\p{M}\p{N})"”“»」）%]+$/u;
/** Raised allergen codes, which touch the last word. */
const FOOTNOTE_PATTERN = /(?<=\p{Ll}{3})[A-Z\d][A-Z\d,]{0,6}$/u;
const MISREAD_SHARP_S_PATTERN = /(?<=[a-z])B\b/g;
/** Tesseract writes this Thai vowel as its two parts. */
const DECOMPOSED_SARA_AM_PATTERN = /\u0e4d\u0e32/g;

/** Removes bullets, item numbers, leaders and letter spacing. Text without letters becomes ''. */
export function cleanLabel(text: string): string {
  if (!/\p{L}/u.test(text)) return '';
  return text
    .replace(MISREAD_SHARP_S_PATTERN, 'ß')
    .replace(DECOMPOSED_SARA_AM_PATTERN, 'ำ')
    .replace(LEADER_PATTERN, ' ')
    .replace(SPECK_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(LEADING_MARKS_PATTERN, '')
    .replace(ITEM_NUMBER_PATTERN, '')
    .replace(TRAILING_MARKS_PATTERN, '')
    .replace(FOOTNOTE_PATTERN, '')
    .replace(UNSPACED_GAP_PATTERN, '')
    .replace(SPACED_LETTERS_PATTERN, (letters) => letters.replaceAll(' ', ''));
}
