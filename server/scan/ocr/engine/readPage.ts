import type { BoundingBox } from '@core/api/scan';

import type { OcrPage, RgbImage } from '../OcrPage';
import { findTextRegions } from './findTextRegions';
import { getBounds, type Region, scaleBox, type Size } from './geometry';
import type { OcrModels } from './loadOcrModels';
import { mapToPage, mapToPhoto } from './pageSpace';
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

function getRelativeBounds(region: Region, photo: Size): BoundingBox {
  return scaleBox(getBounds(region, photo), { width: 1 / photo.width, height: 1 / photo.height });
}
