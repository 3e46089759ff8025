import { z } from 'zod';

/** A stored snapshot of another version counts as unreadable. */
export const WIDGET_SNAPSHOT_VERSION = 1;

const decimalTextSchema = z.string().regex(/^\d+(\.\d+)?$/);

const currencySchema = z.object({
  code: z.string(),
  decimals: z.int(),
  prefix: z.string(),
  suffix: z.string(),
});

const conversionSchema = z.object({
  from: currencySchema,
  to: currencySchema,
  rate: decimalTextSchema,
  /** Under a custom rule, a positive amount costs `amount * factor + offset` in `to`. */
  rule: z.object({ factor: decimalTextSchema, offset: decimalTextSchema }).optional(),
});

const trendSchema = z.object({
  /** The last 30 days, oldest first: 0 is `minText` and 1 is `maxText`. */
  line: z.array(z.number()).min(2),
  minText: z.string(),
  maxText: z.string(),
});

const changeSchema = z.object({
  direction: z.enum(['up', 'down', 'flat']),
  /** Such as "▲ 0.31%". */
  text: z.string(),
});

const cheatSheetSchema = z.object({
  from: z.string(),
  to: z.string(),
  /** One page per power of ten. */
  pages: z.array(z.array(z.object({ sourceText: z.string(), targetText: z.string() }))),
});

const pairSchema = z.object({
  from: z.string(),
  to: z.string(),
  rateText: z.string(),
  change: changeSchema.optional(),
  trend: trendSchema.optional(),
  conversion: conversionSchema,
  swappedConversion: conversionSchema,
  cheatSheet: cheatSheetSchema,
});

/** The time texts are for the day of `fetchedAt`, and the date texts for later days. */
const updateSchema = z.object({
  fetchedAt: z.int(),
  timeText: z.string(),
  dateText: z.string(),
  shortTimeText: z.string(),
  shortDateText: z.string(),
});

const textsSchema = z.object({
  names: z.object({
    rate: z.string(),
    rateChart: z.string(),
    watchlist: z.string(),
    quickConvert: z.string(),
    cheatSheet: z.string(),
  }),
  unlock: z.string(),
  openApp: z.string(),
  noRates: z.string(),
  noChart: z.string(),
  chartPeriod: z.string(),
  min: z.string(),
  max: z.string(),
  /** Holds the placeholder `{amount}`. */
  youPay: z.string(),
  swap: z.string(),
  clear: z.string(),
  decimalMark: z.string(),
  nextAmounts: z.string(),
});

/** All that the widgets and the watch show. Times are milliseconds since 1970. */
export const widgetSnapshotSchema = z.object({
  version: z.literal(WIDGET_SNAPSHOT_VERSION),
  locale: z.string(),
  numberFormat: z.object({
    decimalMark: z.string(),
    groupSeparator: z.string(),
    upperGroupSize: z.int(),
  }),
  isPro: z.boolean(),
  proExpiresAt: z.int().optional(),
  /** Absent before the first download. */
  update: updateSchema.optional(),
  pairs: z.array(pairSchema),
  texts: textsSchema,
});

export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
export type WidgetTexts = z.infer<typeof textsSchema>;
export type WidgetUpdate = z.infer<typeof updateSchema>;
export type WidgetPair = z.infer<typeof pairSchema>;
export type WidgetConversion = z.infer<typeof conversionSchema>;
export type WidgetTrend = z.infer<typeof trendSchema>;
export type WidgetChange = z.infer<typeof changeSchema>;
export type CheatSheet = z.infer<typeof cheatSheetSchema>;
