import type { ImageProps } from '@expo/ui/swift-ui';

import type { WidgetState } from '@core/widget/applyWidgetKey';
import type { IconNode, WidgetColor } from '@core/widget/layout/widgetNode';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

/** A configuration is a static enum, so it holds a position in the list: `pair1` to `pair8`. */
export interface IosWidgetConfiguration {
  pair: string;
}

export interface PairLayouts {
  pairCode: string;
  /** A `WidgetLayout[]` for each WidgetKit family, as JSON, so that a key press parses only one. */
  pagesByFamily: Record<string, string>;
}

export interface IosWidgetContent {
  pairs: PairLayouts[];
  palettes: Record<'light' | 'dark' | 'tinted', Record<WidgetColor, string>>;
  symbolNames: Record<IconNode['name'], ImageProps['systemName']>;
  flagUris: Record<string, string>;
  numberFormat: WidgetSnapshot['numberFormat'];
  youPayText: string;
  inputPattern: string;
}

/** Shared by all placed widgets of one kind. Both fields are absent until the app has published. */
export interface IosWidgetProps {
  content?: IosWidgetContent;
  statesByPairCode?: Record<string, WidgetState>;
}
