import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { IconButton, Screen, StackHeader } from '~/shared/ui';
import { usePhotoCapture } from '~/widget/photoScanner';

import { EditableTitle } from './header/EditableTitle';
import { ItemList } from './ItemList';
import { ResultActions } from './ResultActions';
import { UnsavedScanGuard } from './UnsavedScanGuard';
import { useOpenScan } from '../model/ScanContext';
import { replaceWithPhotoReview } from '../model/scanRoutes';

export function ScanResultScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasRecord } = useOpenScan();
  const { capturePhoto, activeSource } = usePhotoCapture(replaceWithPhotoReview);
  useAnnouncement(hasRecord ? undefined : t('result.ready'));

  const newScanButton = (
    <IconButton
      icon="camera-outline"
      label={t('result.newScan')}
      isDisabled={activeSource !== null}
      onPress={() => capturePhoto('camera')}
    />
  );
  return (
    <Screen>
      <StackHeader title={<EditableTitle />} accessory={newScanButton} />
      <ItemList />
      <ResultActions />
      <UnsavedScanGuard />
    </Screen>
  );
}
