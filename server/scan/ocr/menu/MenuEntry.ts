import type { BoundingBox } from '@core/api/scan';
import type { PrintedPrice } from '@core/price/printedPrice';

import type { OcrBlock, OcrPage } from '../OcrPage';

export type MenuPage = Pick<OcrPage, 'blocks' | 'cropRegion' | 'recognizeLine'>;

export interface MenuBlock extends OcrBlock {
  /** The height of the tall glyphs in pixels. Unlike `box.height`, it ignores padding and tilt. */
  glyphHeight: number;
}

/** Text without prices: a name, a heading or a line of a description. */
export interface MenuLine extends MenuBlock {
  /** What the second pass reads: `box` and any price that is printed in the same run of text. */
  cropBox: BoundingBox;
  /** The total width of the glyphs in pixels, for a name that the first pass could not read. */
  inkWidth?: number;
}

export interface MenuPrice extends PrintedPrice {
  block: MenuBlock;
  box: BoundingBox;
  /** Whether the price shares its block with a name or a sentence. */
  isInline: boolean;
}

/** One price and the text that belongs to it. The sizes of one dish share their lines. */
export interface MenuEntry {
  price: MenuPrice;
  name?: MenuLine;
  /** The second line of a name that wraps. */
  continuation?: MenuLine;
  /** The caption of the price, such as "large" or "bottle". */
  size?: string;
  heading?: MenuLine;
  /** The lines below the name: a description, or the name in other languages. */
  details: MenuLine[];
}
