const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/** The zero of each script whose ten digits have consecutive code points. */
const SCRIPT_ZEROS = '٠۰०০੦૦୦௦౦೦൦๐໐༠၀០';
const FULL_WIDTH_ASCII = { firstCode: 0xff01, firstAsciiCode: 0x21, count: 94 };

const PUNCTUATION_VARIANTS: Record<string, string> = {
  ' ': '\u00a0\u2007\u2009\u202f\u3000',
  '-': '‐‑‒–—―−',
  "'": '’‘ʼʻ´٬',
  '.': '٫。',
  ',': '،',
  '¥': '￥',
  '₩': '￦',
  '£': '￡',
  '¢': '￠',
};

function mapRange(firstCode: number, firstAsciiCode: number, count: number): [string, string][] {
  return Array.from({ length: count }, (_, offset) => [
    String.fromCharCode(firstCode + offset),
    String.fromCharCode(firstAsciiCode + offset),
  ]);
}

const replacements = new Map([
  ...[...SCRIPT_ZEROS].flatMap((zero) => mapRange(zero.charCodeAt(0), '0'.charCodeAt(0), 10)),
  ...mapRange(FULL_WIDTH_ASCII.firstCode, FULL_WIDTH_ASCII.firstAsciiCode, FULL_WIDTH_ASCII.count),
  ...Object.entries(PUNCTUATION_VARIANTS).flatMap(([replacement, variants]) =>
    [...variants].map((variant): [string, string] => [variant, replacement])
  ),
]);

/**
 * Replaces the digits of other scripts, full-width forms and typographic punctuation with their
 * plain forms. Unlike NFKC, it keeps superscripts and the offset of every character.
 */
export function normalizeCharacters(text: string): string {
  return text.replace(NON_ASCII_PATTERN, (character) => replacements.get(character) ?? character);
}
