import { TOTAL_ROLES } from '../receipt/lineRoles';
import { isPriced, type LineRole, type PricedLine, type ReceiptLine } from '../receipt/ReceiptLine';
import { isPaidInCash, isSumOfPrecedingLines } from '../receipt/totals/scoreTotal';
import { weighEvidence } from '../weighEvidence';
import {
  MIN_DOMINANT_HEIGHT_RATIO,
  MIN_RECEIPT_SCORE,
  MIN_SERIAL_NUMBER_COUNT,
  RECEIPT_EVIDENCE_WEIGHTS,
} from './kindSettings';

const DATE_PATTERN = /(?<!\d)(?:20)?\d\d? ?([-./]) ?[0-3]?\d ?\1 ?\d\d|\d\d年 ?\d\d?月/;
const TIME_PATTERN = /\d:[0-5]\d/;
const SERIAL_NUMBER_PATTERN = /\d[\d-]{7,}/;

export function isReceipt(lines: ReceiptLine[], priceHeights: number[]): boolean {
  const pricedLines = lines.filter(isPriced);
  const hasRole = (...roles: LineRole[]): boolean =>
    pricedLines.some(({ role }) => roles.includes(role));
  const countLines = (pattern: RegExp): number =>
    lines.filter(({ text }) => pattern.test(text)).length;
  const isLargest = (line: PricedLine): boolean =>
    pricedLines.every(
      ({ index, price }) => index > line.index || price.isBare || price.amount <= line.price.amount
    );
  const sumLines = pricedLines.filter((line) => isSumOfPrecedingLines(line, pricedLines));
  const hasDate = countLines(DATE_PATTERN) > 0;
  const score = weighEvidence(RECEIPT_EVIDENCE_WEIGHTS, {
    totalLine: hasRole(...TOTAL_ROLES, 'subtotal'),
    taxLine: hasRole('tax'),
    paymentLine: hasRole('cash', 'card', 'change'),
    documentKeyword: lines.some(({ keywordKinds }) => keywordKinds.has('document')),
    date: hasDate,
    timestamp: hasDate && countLines(TIME_PATTERN) > 0,
    serialNumbers: countLines(SERIAL_NUMBER_PATTERN) >= MIN_SERIAL_NUMBER_COUNT,
    itemSum: sumLines.length > 0,
    paidItemSum: sumLines.some(
      (line) => isLargest(line) && isPaidInCash(line.price.amount, pricedLines)
    ),
    largestTotal: pricedLines.some((line) => TOTAL_ROLES.includes(line.role) && isLargest(line)),
    dominantPrice: Math.max(...priceHeights) >= MIN_DOMINANT_HEIGHT_RATIO,
  });
  return score >= MIN_RECEIPT_SCORE;
}
