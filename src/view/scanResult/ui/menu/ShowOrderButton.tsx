import type Big from 'big.js';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableScale, Text } from '~/shared/ui';

import { useOpenScan } from '../../model/ScanContext';
import { openOrder } from '../../model/scanRoutes';
import { StackedPrices } from '../StackedPrices';

/** Opens the order, and carries its running total in both currencies. */
export function ShowOrderButton({ orderTotal }: { orderTotal: Big }): ReactNode {
  const { t } = useTranslation();
  const { id, items } = useOpenScan().scan;
  return (
    <PressableScale
      className="min-h-[52px] grow-[20] basis-[65%] flex-row items-center justify-between gap-2 rounded-button bg-primary px-4 py-1"
      onPress={() => openOrder(id)}>
      <Text variant="body-strong" color="on-primary" className="shrink">
        {t('result.order.show', { quantity: sumBy(items, (item) => item.orderQuantity) })}
      </Text>
      <StackedPrices amount={orderTotal} color="on-primary" />
    </PressableScale>
  );
}
