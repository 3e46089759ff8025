import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanItem } from '~/entity/scan';
import type { TextVariant } from '~/shared/theme';
import { Text } from '~/shared/ui';

import { LabelCrop } from './photo/LabelCrop';
import { useLineContext } from '../model/LineContext';

const CROP_LIMITS = { maxThickness: 32, maxLength: 150 };

interface ItemLabelProps {
  item: ScanItem;
  variant?: TextVariant;
}

/** Shows the printed name. One that could not be read is cropped from the photo where possible. */
export function ItemLabel({ item, variant }: ItemLabelProps): ReactNode {
  const { t } = useTranslation();
  const { kind, photo } = useLineContext();
  if (item.label) return <Text variant={variant}>{item.label}</Text>;
  if (photo && item.labelBoundingBox) {
    return <LabelCrop photo={photo} box={item.labelBoundingBox} limits={CROP_LIMITS} />;
  }
  return <Text color="foreground-secondary">{t(`result.unnamed.${kind}`)}</Text>;
}
