import { MIN_FRAGMENT_SIZE_RATIO, MIN_LINE_ELONGATION } from './engineSettings';
import { containsPoint, getElongation, getThickness, type Region } from './geometry';

/** Adds each large region that is not yet detected whole, in place of its fragments. */
export function addLargeRegions(regions: Region[], largeRegions: Region[]): Region[] {
  const additions = largeRegions.filter(
    (large) => !regions.some((region) => coversRegion(region, large))
  );
  const others = regions.filter((region) => !additions.some((large) => isFragment(region, large)));
  return [...others, ...additions];
}

function coversRegion(region: Region, large: Region): boolean {
  const areaRatio = (region.width * region.height) / (large.width * large.height);
  return containsPoint(region, large.center) && areaRatio > MIN_FRAGMENT_SIZE_RATIO;
}

function isFragment(region: Region, large: Region): boolean {
  const sizeRatio = getGlyphHeight(region) / getThickness(large);
  return containsPoint(large, region.center) && sizeRatio > MIN_FRAGMENT_SIZE_RATIO;
}

/** A line may run in any direction, whereas a single glyph is taller than it is wide. */
function getGlyphHeight(region: Region): number {
  const isLine = getElongation(region) >= MIN_LINE_ELONGATION;
  return isLine ? getThickness(region) : region.height;
}
