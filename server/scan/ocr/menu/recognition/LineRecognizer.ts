import type { PSM } from 'tesseract.js';

import type { RecognizedText } from '../../OcrPage';

/** The second recognition pass. It reads the scripts and accents that the first pass lacks. */
export interface LineRecognizer {
  /** Reads a PNG of one line with the Tesseract model named `model`. Calls must not overlap. */
  recognizeLine(image: Buffer, model: string, mode: PSM): Promise<RecognizedText>;
  close(): Promise<void>;
}
