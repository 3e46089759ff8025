import { WIDGET_MARGIN } from './widgetLayout';
import type { StackNode, TextNode, WidgetColor, WidgetNode } from './widgetNode';

export function createRoot(stack: StackNode): StackNode {
  return { width: 'fill', height: 'fill', paddingX: WIDGET_MARGIN, paddingY: 14, ...stack };
}

export function createBoldText(
  text: string,
  size: number,
  color: WidgetColor = 'foreground'
): TextNode {
  return { type: 'text', text, size, color, isBold: true };
}

export function createCaption(text: string, size = 11): TextNode {
  return { type: 'text', text, size, color: 'foreground-secondary' };
}

/** Gives `child` the width that its siblings in a row leave, so that it shrinks first. */
export function createFlexibleCell(
  child: WidgetNode,
  align: StackNode['align'] = 'start'
): StackNode {
  return { type: 'column', width: 'fill', align, children: [child] };
}

/** A pill for the `nextPage` key, inside a larger touch target. */
export function createNextPageButton(content: WidgetNode, label: string): StackNode {
  const pill: StackNode = {
    type: 'column',
    width: 40,
    height: 24,
    align: 'center',
    background: 'primary-subtle',
    radius: 12,
    children: [content],
  };
  const action = { key: 'nextPage', label };
  return { type: 'column', width: 48, height: 36, align: 'end', action, children: [pill] };
}

/** A caption above a value, on a tinted card. */
export function createTile(caption: TextNode, value: TextNode): StackNode {
  return {
    type: 'column',
    width: 'fill',
    height: 'fill',
    paddingX: 10,
    background: 'background',
    radius: 12,
    children: [caption, value],
  };
}

export function createGrid(rows: WidgetNode[][], gap: number): StackNode {
  const frame = { width: 'fill', height: 'fill', gap } as const;
  const children = rows.map((cells): StackNode => ({ type: 'row', ...frame, children: cells }));
  return { type: 'column', ...frame, children };
}
