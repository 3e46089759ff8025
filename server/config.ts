import { z } from 'zod';

import type { Environment } from './readEnvironment';

export const DEFAULT_SCAN_RATE_LIMIT_PER_MINUTE = 30;

// fetch refuses a URL with credentials, and quotes them in its error message.
const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL', abort: true })
  .refine((url) => {
    const { username, password } = new URL(url);
    return !username && !password;
  }, 'Expected a URL without credentials');

const proxyAddressesSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])));

export const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected postgres://user:password@host:port/database',
  }),
  RATES_API_URL: httpUrlSchema,
  VISION_API_URL: httpUrlSchema.optional(),
  VISION_MODEL: z.string().optional(),
  VISION_API_KEY: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .union([z.stringbool(), proxyAddressesSchema], {
      error: 'Expected true, false, or comma-separated IP addresses and CIDR ranges',
    })
    .default(false),
  SCAN_RATE_LIMIT_PER_MINUTE: z.coerce
    .number()
    .int()
    .positive()
    .default(DEFAULT_SCAN_RATE_LIMIT_PER_MINUTE),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each invalid variable and none of the values. */
export function parseConfig<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['Invalid configuration (see .env.example):', ...lines].join('\n'));
}
