import { clamp } from 'es-toolkit';

import { THOUSANDS_FACTOR } from '@core/money/omittedThousands';
import type { Scan, ScanItem } from '~/entity/scan';

const MAX_ORDER_QUANTITY = 99;

export function replaceItem(scan: Scan, editedItem: ScanItem): Scan {
  const items = scan.items.map((item) => (item.id === editedItem.id ? editedItem : item));
  return { ...scan, items };
}

export function addToOrder(scan: Scan, item: ScanItem, quantityChange: number): Scan {
  const orderQuantity = clamp(item.orderQuantity + quantityChange, 0, MAX_ORDER_QUANTITY);
  return replaceItem(scan, { ...item, orderQuantity });
}

export function toggleThousands(scan: Scan): Scan {
  const items = scan.items.map(({ amount, ...item }) => ({
    ...item,
    amount: scan.isInThousands ? amount.div(THOUSANDS_FACTOR) : amount.times(THOUSANDS_FACTOR),
  }));
  return { ...scan, items, isInThousands: !scan.isInThousands };
}

/** Another currency restores the printed amounts, because omitted thousands depend on it. */
export function setSourceCurrency(scan: Scan, currencyCode: string): Scan {
  const isScaleOutdated = scan.isInThousands && currencyCode !== scan.pair.from;
  return {
    ...(isScaleOutdated ? toggleThousands(scan) : scan),
    pair: { ...scan.pair, from: currencyCode },
    isCurrencyUnknown: false,
  };
}
