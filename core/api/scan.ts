import { z } from 'zod';

import { currencyCodeSchema } from '../currency/catalog';

export const INSTALLATION_ID_HEADER = 'x-installation-id';
/** The app abandons a scan request after this time. */
export const SCAN_TIMEOUT_MS = 30_000;
/** Successful scans per installation per UTC day. */
export const DAILY_SCAN_LIMIT = 200;

export const SCAN_KINDS = ['tag', 'receipt', 'menu'] as const;
export const REQUESTED_SCAN_KINDS = ['auto', ...SCAN_KINDS] as const;

const languageTagSchema = z.string().regex(/^[a-z]{2,3}(-[a-z0-9]{1,8}){0,6}$/i);

export const scanRequestSchema = z.object({
  imageBase64: z.base64().min(1),
  kind: z.enum(REQUESTED_SCAN_KINDS),
  targetCurrency: currencyCodeSchema,
  language: languageTagSchema,
  /** The user's last source currency. It only chooses among currencies that share a symbol. */
  currencyHint: currencyCodeSchema.optional(),
});

/** Fractions (0 to 1) of the uploaded photo's width and height, after its EXIF rotation. */
const boundingBoxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

const scanItemSchema = z.object({
  label: z.string(),
  translatedLabel: z.string().nullable(),
  /** The line total in major units; negative for a discount. */
  amount: z.number(),
  isPartialTranslation: z.boolean().optional(),
  description: z.string().optional(),
  section: z.string().optional(),
  translatedSection: z.string().optional(),
  labelBoundingBox: boundingBoxSchema.optional(),
  priceBoundingBox: boundingBoxSchema.optional(),
});

const scanTotalsSchema = z.object({
  subtotal: z.number().nullable(),
  tax: z.number().nullable(),
  tip: z.number().nullable(),
  total: z.number().nullable(),
});

export const scanResponseSchema = z.object({
  kind: z.enum(SCAN_KINDS),
  /** `null` when the photo gives no evidence. */
  sourceCurrency: z.string().nullable(),
  sourceLanguage: z.string().optional(),
  translationLanguage: z.string().optional(),
  items: z.array(scanItemSchema),
  totals: scanTotalsSchema,
});

export type ScanKind = (typeof SCAN_KINDS)[number];
export type RequestedScanKind = (typeof REQUESTED_SCAN_KINDS)[number];
export type BoundingBox = z.infer<typeof boundingBoxSchema>;
export type ScanRequest = z.infer<typeof scanRequestSchema>;
export type ScanResponse = z.infer<typeof scanResponseSchema>;
export type ScanResponseItem = z.infer<typeof scanItemSchema>;
export type ScanResponseTotals = z.infer<typeof scanTotalsSchema>;
