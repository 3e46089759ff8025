import type { BoundingBox } from '@core/api/scan';

import type { OcrPage, RgbImage } from '../OcrPage';
import { findTextRegions } from './findTextRegions';
import { getBounds, type Region, rotatePoint, scaleBox, type Size } from './geometry';
import type { OcrModels } from './loadOcrModels';
import { readUprightText } from './readUprightText';
import { sampleRegion } from './sampleRegion';

export async function readPage(photo: RgbImage, models: OcrModels): Promise<OcrPage> {
  const regions = await findTextRegions(photo, models);
  const { pageAngle, lines } = await readUprightText(regions, (region) =>
    models.recognizeRegion(photo, region)
  );
  return {
    blocks: lines.map(({ region, ...line }) => ({
      ...line,
      box: mapToPage(region, pageAngle),
      tilt: region.angle - pageAngle,
    })),
    cropRegion: (box) => sampleRegion(photo, mapToPhoto(box, pageAngle), box),
    recognizeLine: (image) =>
      models.recognizeRegion(image, mapToPhoto({ ...image, x: 0, y: 0 }, 0)),
    locateInPhoto: (box) => getRelativeBounds(mapToPhoto(box, pageAngle), photo),
  };
}

function mapToPage({ center, width, height }: Region, pageAngle: number): BoundingBox {
  const { x, y } = rotatePoint(center, -pageAngle);
  return { x: x - width / 2, y: y - height / 2, width, height };
}

function mapToPhoto({ x, y, width, height }: BoundingBox, pageAngle: number): Region {
  const center = rotatePoint({ x: x + width / 2, y: y + height / 2 }, pageAngle);
  return { center, width, height, angle: pageAngle };
}

function getRelativeBounds(region: Region, photo: Size): BoundingBox {
  return scaleBox(getBounds(region, photo), { width: 1 / photo.width, height: 1 / photo.height });
}
