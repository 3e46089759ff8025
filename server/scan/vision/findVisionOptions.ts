import type { Config } from '../../config';

export interface VisionOptions {
  /** The root of an OpenAI-compatible API, such as `http://127.0.0.1:8080/v1`. */
  apiUrl: string;
  model: string;
  apiKey?: string;
}

/** Returns `undefined` when no vision model is configured. */
export function findVisionOptions(config: Partial<Config>): VisionOptions | undefined {
  const { VISION_API_URL: apiUrl, VISION_MODEL: model, VISION_API_KEY: apiKey } = config;
  if (apiUrl && model) return { apiUrl, model, apiKey };
  if (apiUrl || model) throw new Error('VISION_API_URL and VISION_MODEL must be set together');
  return undefined;
}
