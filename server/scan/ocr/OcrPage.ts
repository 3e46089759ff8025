import type { BoundingBox } from '@core/api/scan';
import type { TextBlock } from '@core/price/textBlock';

/** Interleaved 8-bit RGB pixels, row by row. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface RecognizedText {
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
}

export interface OcrBlock extends TextBlock, RecognizedText {
  /** The clockwise angle, in radians, that perspective or curled paper leaves after deskewing. */
  tilt?: number;
}

/** The text of one photo. Boxes are in page space: the photo rotated until its text is level. */
export interface OcrPage {
  blocks: OcrBlock[];
  /** Returns the upright pixels of `box`. Outside the photo, its edge pixels repeat. */
  cropRegion(box: BoundingBox): RgbImage;
  /** Reads an image that holds one horizontal line of text. */
  recognizeLine(image: RgbImage): Promise<RecognizedText>;
  /** Returns the part of the photo that `box` covers, in fractions of its width and height. */
  locateInPhoto(box: BoundingBox): BoundingBox;
}
