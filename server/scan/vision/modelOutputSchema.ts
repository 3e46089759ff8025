import { z } from 'zod';

import { scanResponseSchema } from '@core/api/scan';

const { kind, sourceCurrency, items, totals } = scanResponseSchema.shape;

// Strict structured output requires every property, so the model writes null for an absent one.
// The default accepts an omitted property from a server that does not enforce the schema.
const optionalTextSchema = z.string().nullable().default(null);

/** The scan response without bounding boxes, whose coordinates differ from model to model. */
export const modelOutputSchema = z.object({
  kind,
  sourceCurrency,
  sourceLanguage: optionalTextSchema,
  items: z.array(
    items.element.pick({ label: true, translatedLabel: true, amount: true }).extend({
      description: optionalTextSchema,
      section: optionalTextSchema,
      translatedSection: optionalTextSchema,
    })
  ),
  totals,
});

export const MODEL_OUTPUT_JSON_SCHEMA = z.toJSONSchema(modelOutputSchema);

export type ModelOutput = z.infer<typeof modelOutputSchema>;
