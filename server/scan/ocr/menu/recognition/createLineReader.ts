import type { LineRecognizer } from './LineRecognizer';
import { DEFAULT_RENDERING, type Rendering } from './recognitionSettings';
import { renderLine } from './renderLine';
import type { RecognizedText } from '../../OcrPage';
import type { MenuLine, MenuPage } from '../MenuEntry';

export type LineReader = (
  line: Pick<MenuLine, 'cropBox' | 'glyphHeight'>,
  model: string,
  rendering?: Rendering
) => Promise<RecognizedText>;

/** Returns the second pass over the lines of `page`. It reads no text once `signal` aborts. */
export function createLineReader(
  page: MenuPage,
  recognizer: LineRecognizer,
  signal: AbortSignal
): LineReader {
  return async ({ cropBox, glyphHeight }, model, rendering = DEFAULT_RENDERING) => {
    if (signal.aborted) return { text: '', confidence: 0 };
    const image = await renderLine(page.cropRegion(cropBox), rendering.glyphHeight / glyphHeight);
    return recognizer.recognizeLine(image, model, rendering.mode);
  };
}
