import type { RecognizedText } from '../OcrPage';
import * as settings from './engineSettings';

/** Recognizes one line after resizing it to `aspectRatio`. */
type ResizingRecognizer = (aspectRatio: number) => Promise<RecognizedText>;

/**
 * Narrows a long line, for speed. A short line in condensed print, such as a total of double
 * height, has too few frames for its characters and loses digits, so it is also read widened.
 */
export async function recognizeAtBestWidth(
  aspectRatio: number,
  recognize: ResizingRecognizer
): Promise<RecognizedText> {
  const excess = aspectRatio - settings.MAX_UNCOMPRESSED_ASPECT_RATIO;
  if (excess > 0) return recognize(aspectRatio - settings.LONG_LINE_COMPRESSION * excess);

  const reading = await recognize(aspectRatio);
  if (!mayLackDigits(reading, aspectRatio)) return reading;
  const widened = await recognize(aspectRatio * settings.CONDENSED_LINE_EXPANSION);
  const isMoreComplete =
    widened.text.length > reading.text.length && widened.confidence > reading.confidence;
  return isMoreComplete ? widened : reading;
}

function mayLackDigits({ text, confidence }: RecognizedText, aspectRatio: number): boolean {
  const isCondensed = aspectRatio / text.length < settings.MIN_CHARACTER_WIDTH;
  return isCondensed && confidence < settings.MIN_COMPLETE_CONFIDENCE && /\d/.test(text);
}
