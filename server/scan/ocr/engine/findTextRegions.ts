import type { RgbImage } from '../OcrPage';
import {
  COARSE_DETECTION_PIXEL_COUNT,
  DETECTION_PIXEL_COUNT,
  MAX_SPARSE_REGION_COUNT,
  MIN_LARGE_REGION_SHARE,
} from './engineSettings';
import { containsPoint, type Region } from './geometry';
import type { OcrModels } from './loadOcrModels';

/** Detects small print and, on a sparse page such as a price tag, very large print too. */
export async function findTextRegions(photo: RgbImage, models: OcrModels): Promise<Region[]> {
  const regions = await models.detectRegions(photo, DETECTION_PIXEL_COUNT);
  if (regions.length > MAX_SPARSE_REGION_COUNT) return regions;

  const minThickness = MIN_LARGE_REGION_SHARE * Math.min(photo.width, photo.height);
  const coarseRegions = await models.detectRegions(photo, COARSE_DETECTION_PIXEL_COUNT);
  const largeRegions = coarseRegions
    .filter(({ width, height }) => Math.min(width, height) >= minThickness)
    .filter(
      (large) =>
        !regions.some(
          (region) =>
            containsPoint(large, region.center) &&
            region.width * region.height > 0.6 * large.width * large.height
        )
    );
  const isFragment = (region: Region): boolean =>
    largeRegions.some(
      (large) => containsPoint(large, region.center) && region.height > 0.6 * large.height
    );
  return [...regions.filter((region) => !isFragment(region)), ...largeRegions];
}
