import type { TextBlock } from '@core/price/textBlock';

export type OcrScript = 'latin' | 'chinese' | 'japanese' | 'korean' | 'devanagari';

interface OcrFrame {
  /** An upright JPEG file, which the caller deletes. */
  uri: string;
  script: OcrScript;
}

export interface OcrEngine {
  /** Returns the words or lines of `frame`, with boxes in its pixels. */
  recognize(frame: OcrFrame): Promise<TextBlock[]>;
}
