import type { ScanResponse } from '@core/api/scan';

import { findItemCandidates } from './items/findItemCandidates';
import { labelItems } from './items/labelItems';
import { reconcileItems } from './items/reconcileItems';
import { removeLeadingCodes } from './items/removeLeadingCodes';
import { restoreDroppedSeparators } from './lines/restoreDroppedSeparators';
import { isPriced, type PricedLine, type ReceiptLine } from './ReceiptLine';
import { correctMisreadSums } from './totals/correctMisreadSums';
import { findSubtotal } from './totals/findSubtotal';
import { findTax } from './totals/findTax';
import { findTip } from './totals/findTip';
import { findTotalLine } from './totals/findTotalLine';
import { inferUnlabelledTax } from './totals/inferUnlabelledTax';
import { labelAddedTaxes } from './totals/labelAddedTaxes';

type Receipt = Pick<ScanResponse, 'items' | 'totals'>;

/** Boxes are in page pixels. */
export function extractReceipt(printedLines: ReceiptLine[], currencyCode?: string): Receipt {
  const lines = correctMisreadSums(removeLeadingCodes(printedLines));
  const totalLine = findTotalLine(lines.filter(isPriced), currencyCode);
  if (totalLine) {
    return itemizeTotal(
      labelAddedTaxes(restoreDroppedSeparators(lines, totalLine.price), totalLine),
      totalLine
    );
  }
  return {
    items: labelItems(reconcileItems(findItemCandidates(lines), []), lines),
    totals: { subtotal: null, tax: null, tip: null, total: null },
  };
}

function itemizeTotal(lines: ReceiptLine[], totalLine: PricedLine): Receipt {
  const pricedLines = lines.filter(isPriced);
  const total = totalLine.price.amount;
  const subtotal = findSubtotal(pricedLines, totalLine);
  const tip = findTip(pricedLines, totalLine);
  const labelledTax = findTax(lines, totalLine);

  const grossAmount = total - (tip ?? 0);
  const netAmount = grossAmount - (labelledTax ?? 0);
  const items = reconcileItems(findItemCandidates(lines, totalLine), [grossAmount, netAmount]);
  const summaryLines = lines.slice((items.at(-1)?.line.index ?? -1) + 1);
  const tax = labelledTax ?? inferUnlabelledTax(summaryLines, total);
  return { items: labelItems(items, lines), totals: { subtotal, tax, tip, total } };
}
