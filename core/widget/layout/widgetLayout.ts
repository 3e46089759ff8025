import type { StackNode } from './widgetNode';
import type { WidgetState } from '../applyWidgetKey';
import type { WidgetSize } from '../widgetCatalog';
import type { UpdateTexts } from '../widgetSchedule';
import type { WidgetConversion, WidgetPair, WidgetSnapshot } from '../widgetSnapshot';

export const WIDGET_MARGIN = 16;
export const WIDGET_RADIUS = 22;

export interface WidgetFrame {
  size: WidgetSize;
  width: number;
  height: number;
}

export interface LayoutContext extends WidgetFrame, WidgetState, UpdateTexts {
  snapshot: WidgetSnapshot;
  pair: WidgetPair;
}

export interface WidgetLayout {
  /** Opened by a tap outside the buttons. */
  url: string;
  root: StackNode;
  /** What the keypad converts. */
  conversion?: WidgetConversion;
}
