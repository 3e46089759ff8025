import { checkReceiptTotal, type ReceiptCheck } from '@core/receipt/checkReceiptTotal';

import { useOpenScan } from './ScanContext';

export function useReceiptCheck(): ReceiptCheck | null {
  const { items, totals } = useOpenScan().scan;
  const itemAmounts = items.map((item) => item.amount);
  return checkReceiptTotal(itemAmounts, totals);
}
