import type { BoundingBox } from '../api/scan';

/** One recognized run of text on one line. `box` is in pixels, with the origin at the top left. */
export interface TextBlock {
  text: string;
  box: BoundingBox;
}
