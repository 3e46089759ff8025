import type { BoundingBox } from '@core/api/scan';
import { mergeBoxes } from '@core/price/boxes';

import type { Glyphs } from './findGlyphs';
import { SEGMENT_PADDING } from './segmentationSettings';
import { padBox } from '../boxGeometry';

/** Returns the boxes of the runs of glyphs that are at least `minGap` glyph heights apart. */
export function findRuns({ glyphs, glyphHeight }: Glyphs, minGap: number): BoundingBox[] {
  const runs: BoundingBox[] = [];
  for (const glyph of glyphs) {
    const run = runs.at(-1);
    const isAdjacent = run && glyph.x - (run.x + run.width) < minGap * glyphHeight;
    if (isAdjacent) runs[runs.length - 1] = mergeBoxes([run, glyph]);
    else runs.push(glyph);
  }
  return runs;
}

/** Returns the runs of `ink` with their accents and the padding that a recognizer needs. */
export function findSegments(ink: Glyphs, minGap: number): BoundingBox[] {
  const { dots, glyphHeight } = ink;
  return findRuns(ink, minGap).map((run) => {
    const accents = dots.filter(
      (dot) => dot.x >= run.x && dot.x <= run.x + run.width && dot.width < glyphHeight
    );
    return padBox(mergeBoxes([run, ...accents]), SEGMENT_PADDING * glyphHeight);
  });
}
