import type { ReactNode } from 'react';

import type { ScanItem } from '~/entity/scan';

import { ReceiptLine } from './ReceiptLine';
import { ItemLabel } from '../ItemLabel';

export function ReceiptItemRow({ item }: { item: ScanItem }): ReactNode {
  return (
    <ReceiptLine lineId={item.id} amount={item.amount}>
      <ItemLabel item={item} />
    </ReceiptLine>
  );
}
