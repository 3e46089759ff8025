import { useTranslation } from 'react-i18next';

import { discardScanDraft, getScanDraft, saveScan } from '~/entity/scan';
import { playHaptic } from '~/shared/lib/playHaptic';
import { useStorageMutation, type AppServices } from '~/shared/services';
import { showToast } from '~/shared/ui';

import { useOpenScan } from './ScanContext';

interface ScanSaving {
  isSaving: boolean;
  saveOpenScan(onSuccess?: () => void): void;
}

export function useSaveScan(): ScanSaving {
  const { t } = useTranslation();
  const { scan, quote } = useOpenScan();

  async function saveDraft(services: AppServices): Promise<void> {
    await saveScan(services, { scan, quote });
    // An edit made while the photo was being copied stays a draft.
    if (getScanDraft(scan.id) === scan) discardScanDraft(services.photoStore, scan.id);
    playHaptic();
    showToast({ message: t('common.savedToHistory') });
  }

  const { mutate, isPending } = useStorageMutation(saveDraft);
  return { isSaving: isPending, saveOpenScan: (onSuccess) => mutate(undefined, { onSuccess }) };
}
