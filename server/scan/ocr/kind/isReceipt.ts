import { TOTAL_ROLES } from '../receipt/lineRoles';
import { isPriced, type LineRole, type PricedLine, type ReceiptLine } from '../receipt/ReceiptLine';
import { DATE_PATTERN, TIME_PATTERN } from '../receipt/timestampPatterns';
import { isLargestSoFar } from '../receipt/totals/isLargestSoFar';
import { isPaidInCash } from '../receipt/totals/isPaidInCash';
import { isSumOfPrecedingLines } from '../receipt/totals/isSumOfPrecedingLines';
import { weighEvidence } from '../weighEvidence';
import {
  MIN_DOMINANT_HEIGHT_RATIO,
  MIN_RECEIPT_SCORE,
  MIN_SERIAL_NUMBER_COUNT,
  RECEIPT_EVIDENCE_WEIGHTS,
} from './kindSettings';

const SERIAL_NUMBER_PATTERN = /\d[\d-]{7,}/;

export function isReceipt(lines: ReceiptLine[], priceHeights: number[]): boolean {
  const pricedLines = lines.filter(isPriced);
  const hasRole = (...roles: LineRole[]): boolean =>
    pricedLines.some(({ role }) => roles.includes(role));
  const countLines = (pattern: RegExp): number =>
    lines.filter(({ text }) => pattern.test(text)).length;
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
      (line) => isLargestSoFar(line, pricedLines) && isPaidInCash(line.price.amount, pricedLines)
    ),
    largestTotal: pricedLines.some(
      (line) => TOTAL_ROLES.includes(line.role) && isLargestSoFar(line, pricedLines)
    ),
    dominantPrice: Math.max(...priceHeights) >= MIN_DOMINANT_HEIGHT_RATIO,
  });
  return score >= MIN_RECEIPT_SCORE;
}
