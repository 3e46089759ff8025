/** The rows of the large Watchlist. */
export const MAX_WIDGET_PAIR_COUNT = 8;

export const WIDGET_KINDS = [
  'rate',
  'rateChart',
  'watchlist',
  'quickConvert',
  'cheatSheet',
] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** The sizes in points on a 6.1-inch iPhone. The last three are on the iOS lock screen. */
export const WIDGET_SIZES = {
  small: { width: 158, height: 158, iosFamily: 'systemSmall' },
  medium: { width: 338, height: 158, iosFamily: 'systemMedium' },
  large: { width: 338, height: 354, iosFamily: 'systemLarge' },
  circular: { width: 72, height: 72, iosFamily: 'accessoryCircular' },
  rectangular: { width: 160, height: 72, iosFamily: 'accessoryRectangular' },
  inline: { width: 234, height: 26, iosFamily: 'accessoryInline' },
} as const;

export type WidgetSize = keyof typeof WIDGET_SIZES;

interface WidgetDefinition {
  /** Names the Swift and Java types. Changing it removes the widgets that users have placed. */
  nativeName: string;
  isFree: boolean;
  hasPairSetting: boolean;
  /** How many pages its `nextPage` key cycles through. */
  pageCount: number;
  /** The default size first. */
  sizes: [WidgetSize, ...WidgetSize[]];
}

export const WIDGETS: Record<WidgetKind, WidgetDefinition> = {
  rate: {
    nativeName: 'RateWidget',
    isFree: true,
    hasPairSetting: true,
    pageCount: 1,
    sizes: ['small', 'circular', 'rectangular', 'inline'],
  },
  rateChart: {
    nativeName: 'RateChartWidget',
    isFree: false,
    hasPairSetting: true,
    pageCount: 1,
    sizes: ['medium', 'large'],
  },
  watchlist: {
    nativeName: 'WatchlistWidget',
    isFree: false,
    hasPairSetting: false,
    pageCount: 1,
    sizes: ['medium', 'large'],
  },
  quickConvert: {
    nativeName: 'QuickConvertWidget',
    isFree: false,
    hasPairSetting: true,
    pageCount: 2,
    sizes: ['medium', 'large'],
  },
  cheatSheet: {
    nativeName: 'CheatSheetWidget',
    isFree: false,
    hasPairSetting: true,
    pageCount: 5,
    sizes: ['medium', 'large'],
  },
};
