import OpenAI from 'openai';

import { convertModelOutput } from './convertModelOutput';
import { convertRequestError } from './convertRequestError';
import { createCompletionRequest } from './createCompletionRequest';
import type { VisionOptions } from './findVisionOptions';
import { parseCompletion } from './parseCompletion';
import { ApiError } from '../../ApiError';
import { resizeImage } from '../resizeImage';
import type { ScanExtractor, ScanInput } from '../ScanExtractor';

const MAX_SIDE_LENGTH = 1600;
const MAX_ACTIVE_SCAN_COUNT = 16;

export function createVisionExtractor({ apiUrl, model, apiKey }: VisionOptions): ScanExtractor {
  const client = new OpenAI({
    baseURL: apiUrl,
    // The client requires a key; a null header keeps the placeholder out of the request.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    // The app makes the only retry.
    maxRetries: 0,
    // OPENAI_LOG=debug would log the photo.
    logLevel: 'off',
  });
  let activeScanCount = 0;

  async function requestCompletion(input: ScanInput, signal: AbortSignal): Promise<string> {
    try {
      const request = createCompletionRequest(model, input);
      const response = await client.chat.completions.create(request, { signal }).asResponse();
      return await response.text();
    } catch (error) {
      signal.throwIfAborted();
      throw convertRequestError(error);
    }
  }

  return {
    async extractScan(input, signal) {
      if (activeScanCount >= MAX_ACTIVE_SCAN_COUNT) {
        throw new ApiError('server_busy', `${activeScanCount} scans are in progress`);
      }
      activeScanCount++;
      try {
        // Model servers differ in their support for WebP, CMYK and EXIF rotation.
        const image = await resizeImage(input.image, MAX_SIDE_LENGTH, signal);
        const body = await requestCompletion({ ...input, image }, signal);
        return convertModelOutput(parseCompletion(body), input);
      } finally {
        activeScanCount--;
      }
    },
    async close() {},
  };
}
