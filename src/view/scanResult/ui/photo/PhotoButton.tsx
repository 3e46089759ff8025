import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewProps } from 'react-native';

import { Icon } from '~/shared/ui';

import { useOpenScan } from '../../model/ScanContext';
import { openPhotoViewer } from '../../model/scanRoutes';

/** Frames a part of the photo and opens the full-screen viewer. */
export function PhotoButton({ className = '', children, ...props }: ViewProps): ReactNode {
  const { t } = useTranslation();
  const { scan } = useOpenScan();
  return (
    <Pressable
      role="button"
      aria-label={t('result.photo.open')}
      className={`overflow-hidden bg-surface-subtle active:opacity-80 ${className}`}
      onPress={() => openPhotoViewer(scan.id)}
      {...props}>
      {children}
      <View className="absolute bottom-1.5 left-1.5 size-7 items-center justify-center rounded-full bg-black/60">
        <Icon name="expand" size={15} color="on-brand" />
      </View>
    </Pressable>
  );
}
