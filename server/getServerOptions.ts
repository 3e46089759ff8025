import type { Config } from './config';
import type { ServerOptions } from './createServer';

export function getServerOptions(config: Omit<Config, 'RATES_API_URL'>): ServerOptions {
  return {
    trustProxy: config.TRUST_PROXY,
    scanRateLimitPerMinute: config.SCAN_RATE_LIMIT_PER_MINUTE,
    logger: { level: config.LOG_LEVEL },
  };
}
