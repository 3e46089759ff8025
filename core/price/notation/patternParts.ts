/** Zero-width and text direction marks, which formatters put around signs and symbols. */
export const INVISIBLE_MARK = '[\\u061c\\u200b-\\u200f]';
/** At most one space: two spaces separate columns. */
export const GAP = `${INVISIBLE_MARK}{0,2} ?${INVISIBLE_MARK}{0,2}`;

export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
