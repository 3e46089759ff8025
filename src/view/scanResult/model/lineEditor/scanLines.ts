import type Big from 'big.js';

import { createScanItem, type Scan, type ScanItem, type TotalName } from '~/entity/scan';

import { replaceItem } from '../scanEdits';

const TOTAL_NAMES: TotalName[] = ['subtotal', 'tax', 'tip', 'total'];

/** What the line editor edits. */
export type ScanLine =
  | { type: 'total'; name: TotalName; amount: Big | null }
  | { type: 'item'; item: ScanItem; amount: Big }
  | { type: 'newItem'; amount: null };

export type LineValues = Pick<ScanItem, 'label' | 'translatedLabel' | 'amount'>;

export function findLine(scan: Scan, lineId: unknown): ScanLine {
  const name = TOTAL_NAMES.find((totalName) => totalName === lineId);
  if (name) return { type: 'total', name, amount: scan.totals[name] };

  const item = scan.items.find(({ id }) => id === lineId);
  return item ? { type: 'item', item, amount: item.amount } : { type: 'newItem', amount: null };
}

function editItem(item: ScanItem, values: LineValues): ScanItem {
  if (values.translatedLabel === item.translatedLabel) return { ...item, ...values };
  // The description and the partial mark belong to the replaced translation.
  return { ...item, ...values, description: null, isPartialTranslation: false };
}

function setTotal(scan: Scan, name: TotalName, amount: Big | null): Scan {
  return { ...scan, totals: { ...scan.totals, [name]: amount } };
}

export function updateLine(scan: Scan, line: ScanLine, values: LineValues): Scan {
  switch (line.type) {
    case 'total':
      return setTotal(scan, line.name, values.amount);
    case 'item':
      return replaceItem(scan, editItem(line.item, values));
    case 'newItem':
      return { ...scan, items: [...scan.items, createScanItem(values)] };
  }
}

export function removeLine(scan: Scan, line: ScanLine): Scan {
  switch (line.type) {
    case 'total':
      return setTotal(scan, line.name, null);
    case 'item':
      return { ...scan, items: scan.items.filter(({ id }) => id !== line.item.id) };
    case 'newItem':
      return scan;
  }
}
