import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BoundingBox } from '@core/api/scan';
import type { ScanPhoto } from '~/entity/scan';

import { ScanImage } from './ScanImage';
import { getBoxStyle } from '../../model/photo/boxGeometry';
import { getCropLayout, type CropLimits } from '../../model/photo/getCropLayout';

interface LabelCropProps {
  photo: ScanPhoto;
  box: BoundingBox;
  limits: CropLimits;
}

/** Shows a name as it is printed in the photo. */
export function LabelCrop({ photo, box, limits }: LabelCropProps): ReactNode {
  const { t } = useTranslation();
  const layout = getCropLayout(box, photo.aspectRatio, limits);
  if (!layout) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('result.photo.printedName')}
      className="max-w-full overflow-hidden rounded-lg bg-surface-subtle"
      style={layout.cropSize}>
      <View style={getBoxStyle(layout.photoFrame)}>
        <ScanImage uri={photo.uri} />
      </View>
    </View>
  );
}
