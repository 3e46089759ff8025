import { median, sumBy } from 'es-toolkit';

import { MIN_LINE_ELONGATION } from './engineSettings';
import { getElongation, QUARTER_TURN, type Region } from './geometry';

/** Returns the tilt of the page's lines from the nearest axis of the photo. */
export function estimateSkew(regions: Region[]): number {
  // A longer line gives a more precise angle, so it gets more votes.
  const votes = selectLines(regions).flatMap((line) =>
    Array<number>(Math.round(getElongation(line))).fill(line.angle)
  );
  return votes.length > 0 ? median(votes) : 0;
}

/** Returns the direction of most lines. The text may run either way along it. */
export function estimateTextAngle(regions: Region[]): number {
  const verticalExcess = sumBy(
    selectLines(regions),
    (line) => Math.sign(line.height - line.width) * getElongation(line)
  );
  return estimateSkew(regions) + (verticalExcess > 0 ? QUARTER_TURN : 0);
}

function selectLines(regions: Region[]): Region[] {
  return regions.filter((region) => getElongation(region) >= MIN_LINE_ELONGATION);
}
