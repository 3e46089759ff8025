import { createBoldText, createGrid } from './commonNodes';
import type { LayoutContext } from './widgetLayout';
import type { StackNode } from './widgetNode';

const DIGIT_ROWS = ['123', '456', '789'];

export function createKeypad({
  snapshot: { texts, numberFormat },
  size,
}: LayoutContext): StackNode {
  const isLarge = size === 'large';

  function createKey(key: string, caption = key, label = key): StackNode {
    const isDigit = /\d/.test(key);
    return {
      type: 'column',
      width: 'fill',
      height: 'fill',
      align: 'center',
      background: isDigit ? 'surface-subtle' : 'primary-subtle',
      radius: isLarge ? 14 : 10,
      action: { key, label },
      children: [createBoldText(caption, isLarge ? 22 : 16, isDigit ? 'foreground' : 'primary')],
    };
  }

  const digitRows = DIGIT_ROWS.map((digits) => [...digits].map((digit) => createKey(digit)));
  const lastRow = [
    createKey('.', numberFormat.decimalMark, texts.decimalMark),
    createKey('0'),
    createKey('clear', 'C', texts.clear),
  ];
  return createGrid([...digitRows, lastRow], isLarge ? 6 : 4);
}
