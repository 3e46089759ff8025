import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/shared/ui';

import { useOpenScan } from '../model/ScanContext';
import { useSaveScan } from '../model/useSaveScan';

interface SaveButtonProps {
  /** Draws a short, quiet button beside the screen's main action. */
  isSecondary?: boolean;
  className: string;
}

export function SaveButton({ isSecondary = false, className }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isSaved, hasRecord } = useOpenScan();
  const { isSaving, saveOpenScan } = useSaveScan();
  const fullLabel = hasRecord ? t('result.saveChanges') : t('result.saveToHistory');
  const label = isSecondary ? t('common.save') : fullLabel;
  const icon = isSaved ? 'checkmark' : 'bookmark-outline';
  return (
    <Button
      label={isSaved ? t('result.saved') : label}
      icon={isSecondary ? undefined : icon}
      tone={isSecondary || isSaved ? 'subtle' : 'primary'}
      isLoading={isSaving}
      className={className}
      onPress={saveOpenScan}
    />
  );
}
