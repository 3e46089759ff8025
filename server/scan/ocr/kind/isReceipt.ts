import { sum } from 'es-toolkit';

import { TOTAL_ROLES } from '../receipt/lineRoles';
import { isPriced, type LineRole, type PricedLine, type ReceiptLine } from '../receipt/ReceiptLine';
import { DATE_PATTERN, TIME_PATTERN } from '../receipt/timestampPatterns';
import { isLargestSoFar } from '../receipt/totals/isLargestSoFar';
import { isPaidInCash } from '../receipt/totals/isPaidInCash';
import { isSumOfPrecedingLines } from '../receipt/totals/isSumOfPrecedingLines';
import { weighEvidence } from '../weighEvidence';
import * as settings from './kindSettings';

const SERIAL_NUMBER_PATTERN = /\d[\d-]{7,}/;

export function isReceipt(lines: ReceiptLine[], priceHeights: number[]): boolean {
  const pricedLines = lines.filter(isPriced);
  const hasRole = (...roles: LineRole[]): boolean =>
    pricedLines.some(({ role }) => roles.includes(role));
  const countLines = (pattern: RegExp): number =>
    lines.filter(({ text }) => pattern.test(text)).length;
  const possibleTotals = pricedLines.filter((line) => canBeTotal(line, pricedLines));
  const sumLines = possibleTotals.filter((line) => isSumOfPrecedingLines(line, pricedLines));
  const hasDate = countLines(DATE_PATTERN) > 0;

  const score = weighEvidence(settings.RECEIPT_EVIDENCE_WEIGHTS, {
    totalKeyword: pricedLines.some(hasTotalKeyword),
    plausibleTotal: possibleTotals.some(hasTotalKeyword),
    subtotalAndTotal: hasRole('subtotal') && hasRole(...TOTAL_ROLES),
    itemSum: sumLines.length > 0,
    paidTotal: possibleTotals.some(({ price }) => isPaidInCash(price.amount, pricedLines)),
    taxLine: hasRole('tax'),
    paymentLine: hasRole('cash', 'card', 'change'),
    zeroAmount: pricedLines.some(({ price }) => price.amount === 0),
    documentKeyword: lines.some(({ keywordKinds }) => keywordKinds.has('document')),
    date: hasDate,
    timestamp: hasDate && countLines(TIME_PATTERN) > 0,
    serialNumbers: countLines(SERIAL_NUMBER_PATTERN) >= settings.MIN_SERIAL_NUMBER_COUNT,
    dominantPrice:
      priceHeights.length <= settings.MAX_TAG_PRICE_COUNT &&
      Math.max(...priceHeights) >= settings.MIN_DOMINANT_HEIGHT_RATIO,
    priceList: pricedLines.length > settings.MAX_TAG_PRICE_COUNT && possibleTotals.length === 0,
  });
  return score >= settings.MIN_RECEIPT_SCORE;
}

function hasTotalKeyword({ role, keywordKinds }: ReceiptLine): boolean {
  return role === 'due' || role === 'subtotal' || keywordKinds.has('total');
}

/** On a menu, the cheaper dishes together cost far more than any one dish. */
function canBeTotal(line: PricedLine, lines: PricedLine[]): boolean {
  const smallerAmounts = lines
    .filter(({ role, price }) => role === 'unlabelled' && (line.price.isBare || !price.isBare))
    .map(({ price }) => price.amount)
    .filter((amount) => amount < line.price.amount);
  const amountLines = lines.filter(
    ({ price }) => price.amount < settings.MAX_LARGER_AMOUNT_RATIO * line.price.amount
  );
  const largerLines = amountLines.filter(
    ({ price }) => price.isBare === line.price.isBare && price.amount > line.price.amount
  );
  return (
    line !== lines[0] &&
    isLargestSoFar(line, line.price.isBare ? lines : amountLines) &&
    largerLines.length <= settings.MAX_LARGER_AMOUNT_COUNT &&
    sum(smallerAmounts) <= settings.MAX_ITEM_SUM_RATIO * line.price.amount
  );
}
