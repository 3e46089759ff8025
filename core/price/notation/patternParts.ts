import { WORD_LETTER } from '../../text/wordLetter';

/** Zero-width and text direction marks, which formatters put around signs and symbols. */
export const INVISIBLE_MARK = '[\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069]';
/** At most one space: two spaces separate columns. */
export const GAP = `${INVISIBLE_MARK}{0,2} ?${INVISIBLE_MARK}{0,2}`;

export const NUMBER_END = '(?![.,]?\\d)';
export const WORD_END = `(?!${WORD_LETTER})`;

export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
