import type { ReceiptLine } from '../ReceiptLine';
import { MIN_PADDED_CODE_COUNT } from '../receiptSettings';

const CODE = String.raw`[^a-z\d]{0,2}(\d{2,3})(?![.,:/-]?\d)`;
const TAX_MARK = '[x×*](?![a-z])';
const LEADING_CODE_PATTERN = new RegExp(`^${CODE}[ .]*(?:${TAX_MARK})?`, 'i');

/** Removes department codes or line numbers, as in "05 x Tea", which would read as quantities. */
export function removeLeadingCodes(lines: ReceiptLine[]): ReceiptLine[] {
  const paddedCodes = lines
    .map(({ labelBlocks }) => labelBlocks[0]?.text.match(LEADING_CODE_PATTERN)?.[1])
    .filter((code) => code?.startsWith('0'));
  if (paddedCodes.length < MIN_PADDED_CODE_COUNT) return lines;
  return lines.map((line) => ({
    ...line,
    labelBlocks: line.labelBlocks.map((block, index) =>
      index === 0 ? { ...block, text: block.text.replace(LEADING_CODE_PATTERN, '') } : block
    ),
  }));
}
