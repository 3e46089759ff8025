import { useTranslation } from 'react-i18next';

import { editScan, type ScanItem } from '~/entity/scan';
import { playHaptic } from '~/shared/lib/playHaptic';
import { useServices } from '~/shared/services';

import { useLineContext } from '../LineContext';
import { addToOrder } from '../scanEdits';

interface OrderAction {
  /** The name that a screen reader speaks. */
  label: string;
  onPress(): void;
}

export function useOrderActions(item: ScanItem): Record<'increment' | 'decrement', OrderAction> {
  const { t } = useTranslation();
  const services = useServices();
  const { id } = useLineContext();
  const name = item.translatedLabel || item.label || t('result.unnamed.menu');

  function changeQuantity(quantityChange: number): void {
    playHaptic();
    editScan(services, id, (scan) => addToOrder(scan, item, quantityChange));
  }

  return {
    increment: { label: t('result.order.add', { name }), onPress: () => changeQuantity(1) },
    decrement: { label: t('result.order.remove', { name }), onPress: () => changeQuantity(-1) },
  };
}
