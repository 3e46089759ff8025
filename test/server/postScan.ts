import { createImage } from './createImage';
import { fetchJson } from './fetchJson';

interface ScanOverrides {
  image?: Buffer;
  fields?: Record<string, unknown>;
  /** Replaces the whole JSON body. */
  body?: string | Buffer;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Sends a valid POST /scan, except for `overrides`. */
export async function postScan(serverUrl: string, overrides: ScanOverrides = {}) {
  const image = overrides.image ?? (await createImage().jpeg().toBuffer());
  const fields = {
    imageBase64: image.toString('base64'),
    kind: 'auto',
    targetCurrency: 'USD',
    language: 'en',
  };
  return fetchJson(`${serverUrl}/scan`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-installation-id': 'installation-1',
      ...overrides.headers,
    },
    body: overrides.body ?? JSON.stringify({ ...fields, ...overrides.fields }),
    signal: overrides.signal,
  });
}
