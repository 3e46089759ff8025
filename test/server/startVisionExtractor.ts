import { createCompletionBody } from './createCompletionBody';
import { createImage } from './createImage';
import { startStubServer } from './startStubServer';
import type { ScanInput } from '../../server/scan/ScanExtractor';
import { createVisionExtractor } from '../../server/scan/vision/createVisionExtractor';

interface Options {
  body?: string;
  respond?: Parameters<typeof startStubServer>[0];
  apiKey?: string;
}

/** Connects the real vision extractor to a loopback stub of a model server. */
export async function startVisionExtractor({
  body = createCompletionBody(),
  respond = ({ response }) => response.end(body),
  apiKey,
}: Options = {}) {
  const { url, requests } = await startStubServer(respond);
  const extractor = createVisionExtractor({ apiUrl: `${url}/v1`, model: 'test-model', apiKey });
  const image = await createImage().jpeg().toBuffer();

  function extractScan(overrides: Partial<ScanInput> = {}, signal = new AbortController().signal) {
    return extractor.extractScan(
      { image, kind: 'auto', targetCurrency: 'USD', language: 'en', ...overrides },
      signal
    );
  }
  return { extractScan, requests };
}
