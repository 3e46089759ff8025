// Each widget is laid out once, as a tree of these nodes. SwiftUI, Android and the in-app preview
// each draw the tree with their own views.

export const WIDGET_COLORS = [
  'background',
  'surface',
  'surface-subtle',
  'foreground',
  'foreground-secondary',
  'primary',
  'primary-subtle',
  'warning',
  'danger',
  'danger-subtle',
] as const;

export type WidgetColor = (typeof WIDGET_COLORS)[number];

/** A length in points, or all the available space. Siblings that fill share it equally. */
export type Length = number | 'fill';

/** `label` is for screen readers. `key` is an argument of `applyWidgetKey`. */
export type WidgetAction = { label: string } & ({ url: string } | { key: string });

/** Its children are centred vertically. */
export interface StackNode {
  type: 'row' | 'column';
  children: WidgetNode[];
  /** The horizontal alignment of the children; `start` by default. */
  align?: 'start' | 'center' | 'end';
  gap?: number;
  width?: Length;
  height?: Length;
  paddingX?: number;
  paddingY?: number;
  background?: WidgetColor;
  radius?: number;
  action?: WidgetAction;
}

/** Shrinks to fit. */
export interface TextNode {
  type: 'text';
  text: string;
  size: number;
  color: WidgetColor;
  isBold?: boolean;
  /** Allows a second line, and centres both. */
  isMultiline?: boolean;
  /** Marks the texts that iOS recomputes from the typed amount. */
  binding?: 'source' | 'target' | 'paid';
}

interface FlagNode {
  type: 'flag';
  currencyCode: string;
  size: number;
}

export interface IconNode {
  type: 'icon';
  name: 'globe' | 'lock' | 'scan' | 'swap';
  size: number;
}

/** `line` runs from 0 at the bottom to 1 at the top. SwiftUI stretches a chart to its parent instead. */
export interface ChartNode {
  type: 'chart';
  line: number[];
  width: number;
  height: number;
}

export type WidgetNode =
  StackNode | TextNode | FlagNode | IconNode | ChartNode | { type: 'spacer' };

export const SPACER: WidgetNode = { type: 'spacer' };
