import { clamp, medianBy } from 'es-toolkit';

import { mergeBoxes } from '@core/price/boxes';

import { padBox } from '../menu/boxGeometry';
import type { RgbImage } from '../OcrPage';
import { addLargeRegions } from './addLargeRegions';
import * as settings from './engineSettings';
import { estimateTextAngle } from './estimateTextAngle';
import { getThickness, orientRegion, type Region, rotatePoint, type Size } from './geometry';
import type { OcrModels } from './loadOcrModels';
import { mapToPage, mapToPhoto } from './pageSpace';
import { sampleRegion } from './sampleRegion';

/** Detects once, and again for fine print, for text that is not level, and for very large print. */
export async function findTextRegions(photo: RgbImage, models: OcrModels): Promise<Region[]> {
  const scale = getScale(photo, settings.DETECTION_PIXEL_COUNT);
  let regions = await models.detectRegions(photo, scale);

  const isFinePrint =
    regions.length > 0 &&
    medianBy(regions, getThickness) * scale < settings.MIN_DETECTED_LINE_HEIGHT;
  const isTurned = Math.abs(estimateTextAngle(regions)) > settings.MAX_LEVEL_ANGLE;
  if (isFinePrint || isTurned) regions = await redetectTextArea(photo, regions, models);
  if (regions.length > settings.MAX_SPARSE_REGION_COUNT) return regions;

  for (const { pixelCount, minThicknessShare } of settings.COARSE_PASSES) {
    const coarseRegions = await models.detectRegions(photo, getScale(photo, pixelCount));
    const minThickness = minThicknessShare * getThickness(photo);
    const largeRegions = coarseRegions.filter((region) => getThickness(region) >= minThickness);
    regions = addLargeRegions(regions, largeRegions);
  }
  return regions;
}

function getScale({ width, height }: Size, pixelCount: number): number {
  return Math.min(settings.MAX_DETECTION_SCALE, Math.sqrt(pixelCount / (width * height)));
}

/** Detects in a level crop around `regions`, with a margin for the lines that they miss. */
async function redetectTextArea(
  photo: RgbImage,
  regions: Region[],
  models: OcrModels
): Promise<Region[]> {
  const angle = estimateTextAngle(regions);
  const margin = settings.TEXT_AREA_MARGIN_SHARE * getThickness(photo);
  const boxes = regions.map((region) => mapToPage(orientRegion(region, angle), angle));
  const area = padBox(mergeBoxes(boxes), margin);
  const scale = clamp(
    settings.TARGET_DETECTED_LINE_HEIGHT / medianBy(regions, getThickness),
    getScale(area, settings.DETECTION_PIXEL_COUNT),
    getScale(area, settings.FINE_DETECTION_PIXEL_COUNT)
  );
  const crop = sampleRegion(photo, mapToPhoto(area, angle), {
    width: area.width * scale,
    height: area.height * scale,
  });
  return (await models.detectRegions(crop, 1))
    .map((region) => ({
      center: rotatePoint(
        { x: area.x + region.center.x / scale, y: area.y + region.center.y / scale },
        angle
      ),
      width: region.width / scale,
      height: region.height / scale,
      angle: region.angle + angle,
    }))
    .map((region) => orientRegion(region, 0));
}
