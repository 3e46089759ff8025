import type { ScanResponse } from '@core/api/scan';

import { findItemCandidates } from './items/findItemCandidates';
import { labelItems } from './items/labelItems';
import { reconcileItems } from './items/reconcileItems';
import { isPriced, type ReceiptLine } from './ReceiptLine';
import { findSubtotal } from './totals/findSubtotal';
import { findTax } from './totals/findTax';
import { findTip } from './totals/findTip';
import { findTotalLine } from './totals/findTotalLine';
import { inferUnlabelledTax } from './totals/inferUnlabelledTax';

/** Boxes are in page pixels. */
export function extractReceipt(
  lines: ReceiptLine[],
  currencyCode?: string
): Pick<ScanResponse, 'items' | 'totals'> {
  const pricedLines = lines.filter(isPriced);
  const totalLine = findTotalLine(pricedLines, currencyCode);
  const subtotal = findSubtotal(pricedLines, totalLine);
  const candidates = findItemCandidates(pricedLines, totalLine);
  const likelyItems = candidates.filter(({ isLikely }) => isLikely);
  if (!totalLine) {
    return {
      items: labelItems(likelyItems, lines),
      totals: { subtotal, tax: null, tip: null, total: null },
    };
  }

  const total = totalLine.price.amount;
  const tip = findTip(pricedLines, totalLine);
  const labelledTax = findTax(lines, totalLine);
  const billAmount = total - (tip ?? 0);
  const items =
    reconcileItems(candidates, [billAmount, billAmount - (labelledTax ?? 0)]) ?? likelyItems;
  const summaryLines = lines.slice((items.at(-1)?.line.index ?? -1) + 1);
  const tax = labelledTax ?? inferUnlabelledTax(summaryLines, total);
  return { items: labelItems(items, lines), totals: { subtotal, tax, tip, total } };
}
