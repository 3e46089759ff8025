import { memo, type ReactNode } from 'react';

import type { ScanItem } from '~/entity/scan';
import type { SectionRow } from '~/shared/lib/flattenSections';
import { GroupedRow } from '~/shared/ui';

import { DishRow } from './menu/DishRow';
import { ReceiptItemRow } from './receipt/ReceiptItemRow';
import { TagPriceRow } from './tag/TagPriceRow';
import { useLineContext } from '../model/LineContext';

const ROW_COMPONENTS = { tag: TagPriceRow, receipt: ReceiptItemRow, menu: DishRow };

interface ItemRowProps extends SectionRow<ScanItem> {
  isTranslated: boolean;
}

export const ItemRow = memo(function ItemRow({
  value,
  isTranslated,
  ...groupProps
}: ItemRowProps): ReactNode {
  const RowComponent = ROW_COMPONENTS[useLineContext().kind];
  return (
    <GroupedRow {...groupProps}>
      <RowComponent item={value} isTranslated={isTranslated} />
    </GroupedRow>
  );
});
