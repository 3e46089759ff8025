import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type ViewProps } from 'react-native';

import { useOpenScan } from '../../model/ScanContext';
import { openPhotoViewer } from '../../model/scanRoutes';

/** Frames a part of the photo and opens the full-screen viewer. */
export function PhotoButton({ className = '', ...props }: ViewProps): ReactNode {
  const { t } = useTranslation();
  const { scan } = useOpenScan();
  return (
    <Pressable
      role="button"
      aria-label={t('result.photo.open')}
      className={`overflow-hidden bg-surface-subtle active:opacity-80 ${className}`}
      onPress={() => openPhotoViewer(scan.id)}
      {...props}
    />
  );
}
