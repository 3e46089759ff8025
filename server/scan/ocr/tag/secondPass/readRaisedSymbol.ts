import type { BoundingBox } from '@core/api/scan';

import { MIN_FIRST_PASS_CONFIDENCE, RAISED_SYMBOL_BOX } from './rereadSettings';
import type { TagPage } from '../TagPage';

const SYMBOL_PATTERN = /^R?\p{Sc}$/u;

/** The recognizer skips a small, raised symbol before a price, but reads it in isolation. */
export async function readRaisedSymbol(
  { x, y, height }: BoundingBox,
  page: TagPage
): Promise<string | undefined> {
  const crop = page.cropRegion({
    x: x + RAISED_SYMBOL_BOX.x * height,
    y: y + RAISED_SYMBOL_BOX.y * height,
    width: RAISED_SYMBOL_BOX.width * height,
    height: RAISED_SYMBOL_BOX.height * height,
  });
  const { text, confidence } = await page.recognizeLine(crop);
  const symbol = text.replace('RS', 'R$');
  return confidence >= MIN_FIRST_PASS_CONFIDENCE ? SYMBOL_PATTERN.exec(symbol)?.[0] : undefined;
}
