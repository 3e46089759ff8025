import type { AxiosInstance } from 'axios';

import type { TextBlock } from '@core/price/textBlock';
import type { OcrEngine } from '~/shared/services';

async function readBase64(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Replaces ML Kit by a dev-only route to the backend's OCR. */
export function createBrowserOcrEngine(apiClient: AxiosInstance): OcrEngine {
  return {
    async recognize({ uri }) {
      const response = await apiClient.post<TextBlock[]>('/dev/recognize', {
        imageBase64: await readBase64(uri),
      });
      return response.data;
    },
  };
}
