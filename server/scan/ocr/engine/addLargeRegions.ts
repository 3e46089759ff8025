import { difference } from 'es-toolkit';

import { MIN_FRAGMENT_SIZE_RATIO } from './engineSettings';
import { containsPoint, getThickness, type Region } from './geometry';

/** Puts each large region in place of its fragments, or keeps the one that covers most of it. */
export function addLargeRegions(regions: Region[], largeRegions: Region[]): Region[] {
  return largeRegions.reduce((currentRegions, large) => {
    const fragments = currentRegions
      .filter((region) => containsPoint(large, region.center))
      .filter((region) => getThickness(region) > MIN_FRAGMENT_SIZE_RATIO * getThickness(large));
    const minArea = MIN_FRAGMENT_SIZE_RATIO * large.width * large.height;
    const whole = fragments.find(({ width, height }) => width * height > minArea) ?? large;
    const coveredFragments = fragments.filter((region) => containsPoint(whole, region.center));
    return [...difference(currentRegions, coveredFragments), whole];
  }, regions);
}
