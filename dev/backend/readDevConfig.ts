import type { z } from 'zod';

import { configSchema, parseConfig } from '../../server/config';
import { readEnvironment } from '../../server/readEnvironment';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pennyglass';

const devConfigSchema = configSchema.partial({ RATES_API_URL: true });

/** Returns the production configuration, with DATABASE_URL and RATES_API_URL optional. */
export function readDevConfig(): z.infer<typeof devConfigSchema> {
  return parseConfig(devConfigSchema, { DATABASE_URL: DEFAULT_DATABASE_URL, ...readEnvironment() });
}
