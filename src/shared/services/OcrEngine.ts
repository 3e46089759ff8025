import type { TextBlock } from '@core/price/textBlock';

export type OcrScript = 'latin' | 'chinese' | 'japanese' | 'korean' | 'devanagari';

export interface OcrFrame {
  uri: string;
  script: OcrScript;
}

export interface OcrEngine {
  /** Returns the text of `frame`, with boxes in its pixels. */
  recognize(frame: OcrFrame): Promise<TextBlock[]>;
}
