import { medianBy } from 'es-toolkit';

import type { BoundingBox } from '@core/api/scan';
import { mergeBoxes } from '@core/price/boxes';

import type { RgbImage } from '../OcrPage';
import {
  COARSE_DETECTION_PIXEL_COUNT,
  DETECTION_PIXEL_COUNT,
  FINE_DETECTION_PIXEL_COUNT,
  MAX_DETECTION_SCALE,
  MAX_SPARSE_REGION_COUNT,
  MIN_DETECTED_LINE_HEIGHT,
  MIN_FRAGMENT_SIZE_RATIO,
  MIN_LARGE_REGION_SHARE,
  TARGET_DETECTED_LINE_HEIGHT,
  TEXT_AREA_MARGIN_SHARE,
} from './engineSettings';
import { containsPoint, getBounds, getThickness, type Region, type Size } from './geometry';
import type { OcrModels } from './loadOcrModels';

/** Detects at a moderate resolution, and once more for fine print or for a tag's very large print. */
export async function findTextRegions(
  photo: RgbImage,
  { detectRegions }: OcrModels
): Promise<Region[]> {
  const photoArea = { x: 0, y: 0, width: photo.width, height: photo.height };
  const scale = getScale(photo, DETECTION_PIXEL_COUNT);
  let regions = await detectRegions(photo, photoArea, scale);

  const lineHeight = medianBy(regions, getThickness);
  if (lineHeight * scale < MIN_DETECTED_LINE_HEIGHT) {
    const textArea = findTextArea(regions, photo);
    const maxScale = getScale(textArea, FINE_DETECTION_PIXEL_COUNT);
    regions = await detectRegions(
      photo,
      textArea,
      Math.min(TARGET_DETECTED_LINE_HEIGHT / lineHeight, maxScale)
    );
  }
  if (regions.length > MAX_SPARSE_REGION_COUNT) return regions;

  const coarseRegions = await detectRegions(
    photo,
    photoArea,
    getScale(photo, COARSE_DETECTION_PIXEL_COUNT)
  );
  const minThickness = MIN_LARGE_REGION_SHARE * getThickness(photo);
  return addLargeRegions(
    regions,
    coarseRegions.filter((region) => getThickness(region) >= minThickness)
  );
}

function getScale({ width, height }: Size, pixelCount: number): number {
  return Math.min(MAX_DETECTION_SCALE, Math.sqrt(pixelCount / (width * height)));
}

/** Leaves a margin for the lines that the first pass missed. */
function findTextArea(regions: Region[], photo: Size): BoundingBox {
  const margin = TEXT_AREA_MARGIN_SHARE * Math.max(photo.width, photo.height);
  return mergeBoxes(
    regions.map((region) =>
      getBounds(
        { ...region, width: region.width + 2 * margin, height: region.height + 2 * margin },
        photo
      )
    )
  );
}

/** Adds each large region that is not yet detected whole, in place of its fragments. */
function addLargeRegions(regions: Region[], largeRegions: Region[]): Region[] {
  const isFragment = (region: Region, large: Region): boolean =>
    containsPoint(large, region.center) && region.height > MIN_FRAGMENT_SIZE_RATIO * large.height;
  const isWhole = (region: Region, large: Region): boolean =>
    containsPoint(large, region.center) &&
    region.width * region.height > MIN_FRAGMENT_SIZE_RATIO * large.width * large.height;
  const additions = largeRegions.filter(
    (large) => !regions.some((region) => isWhole(region, large))
  );
  return [
    ...regions.filter((region) => !additions.some((large) => isFragment(region, large))),
    ...additions,
  ];
}
