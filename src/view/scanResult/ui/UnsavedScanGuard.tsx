import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { discardScanDraft } from '~/entity/scan';
import { clearPendingPhoto } from '~/feature/scanSubmission';
import { useServices } from '~/shared/services';
import { ConfirmDialog } from '~/shared/ui';

import { useOpenScan } from '../model/ScanContext';
import { useSaveScan } from '../model/useSaveScan';

/** Asks before any navigation removes the screen of a scan with unsaved changes. */
export function UnsavedScanGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoStore } = useServices();
  const { scan, hasRecord, hasUnsavedChanges } = useOpenScan();
  const { saveOpenScan } = useSaveScan();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function saveAndLeave(action: NavigationAction): void {
    setBlockedAction(null);
    saveOpenScan(() => navigation.dispatch(action));
  }

  function discardAndLeave(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
    discardScanDraft(photoStore, scan.id);
  }

  function cancelNavigation(): void {
    setBlockedAction(null);
    // Retake has taken its photo by the time it navigates.
    clearPendingPhoto(photoStore);
  }

  const subject = hasRecord ? 'changes' : 'scan';
  return (
    <ConfirmDialog
      title={t(`result.unsaved.${subject}.title`)}
      message={t(`result.unsaved.${subject}.message`)}
      actions={[
        { label: t('result.unsaved.save'), onPress: () => saveAndLeave(blockedAction) },
        {
          label: t('result.unsaved.discard'),
          tone: 'danger',
          onPress: () => discardAndLeave(blockedAction),
        },
        { label: t('common.cancel'), tone: 'neutral', onPress: cancelNavigation },
      ]}
      onDismiss={cancelNavigation}
    />
  );
}
