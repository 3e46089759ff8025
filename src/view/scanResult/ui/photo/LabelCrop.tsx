import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BoundingBox } from '@core/api/scan';
import type { ScanPhoto } from '~/entity/scan';

import { ScanImage } from './ScanImage';
import { getBoxStyle, scaleBox } from '../../model/photo/boxGeometry';

interface LabelCropProps {
  photo: ScanPhoto;
  box: BoundingBox;
  /** The limits of the crop's short and long side, in points; a vertical name is taller than wide. */
  lineThickness: number;
  maxLength: number;
}

/** Shows a name as it is printed in the photo. */
export function LabelCrop({ photo, box, lineThickness, maxLength }: LabelCropProps): ReactNode {
  const { t } = useTranslation();
  const sides = [box.width * photo.aspectRatio, box.height];
  if (Math.min(...sides) <= 0) return null;

  const height = Math.min(lineThickness / Math.min(...sides), maxLength / Math.max(...sides));
  const photoSize = { width: height * photo.aspectRatio, height };
  const { x, y, ...cropSize } = scaleBox(box, photoSize);
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.photo.printedName')}
      className="max-w-full overflow-hidden rounded-lg bg-surface-subtle"
      style={cropSize}>
      <View style={getBoxStyle({ x: -x, y: -y, ...photoSize })}>
        <ScanImage uri={photo.uri} />
      </View>
    </View>
  );
}
