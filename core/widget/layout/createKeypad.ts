import { createBoldText, createGrid } from './commonNodes';
import type { LayoutContext } from './widgetLayout';
import type { StackNode } from './widgetNode';

const DIGIT_ROWS = ['123', '456', '789'];
/** The space around a key is part of its touch target, since a tap between keys would open the app. */
const KEY_INSET = 2;

export function createKeypad({
  snapshot: { texts, numberFormat },
  size,
}: LayoutContext): StackNode {
  const isLarge = size === 'large';

  function createKey(key: string, caption = key, label = key): StackNode {
    const isDigit = /\d/.test(key);
    const frame = { type: 'column', width: 'fill', height: 'fill' } as const;
    const tile: StackNode = {
      ...frame,
      align: 'center',
      background: isDigit ? 'surface-subtle' : 'primary-subtle',
      radius: isLarge ? 14 : 10,
      children: [createBoldText(caption, isLarge ? 22 : 16, isDigit ? 'foreground' : 'primary')],
    };
    return {
      ...frame,
      paddingX: KEY_INSET,
      paddingY: KEY_INSET,
      action: { key, label },
      children: [tile],
    };
  }

  const digitRows = DIGIT_ROWS.map((digits) => [...digits].map((digit) => createKey(digit)));
  const lastRow = [
    createKey('.', numberFormat.decimalMark, texts.decimalMark),
    createKey('0'),
    createKey('clear', 'C', texts.clear),
  ];
  return createGrid([...digitRows, lastRow], 0);
}
