import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowWindow } from '~/shared/lib/useIsNarrowWindow';
import { Button, IconButton } from '~/shared/ui';

import { useOpenScan } from '../model/ScanContext';
import { useSaveScan } from '../model/useSaveScan';

interface SaveButtonProps {
  /** Draws a short, quiet button beside the screen's main action; in a narrow window, its icon. */
  isSecondary?: boolean;
  className: string;
}

export function SaveButton({ isSecondary = false, className }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isSaved, hasRecord } = useOpenScan();
  const { isSaving, saveOpenScan } = useSaveScan();
  const isNarrow = useIsNarrowWindow();
  const fullLabel = hasRecord ? t('result.saveChanges') : t('result.saveToHistory');
  const actionLabel = isSecondary ? t('common.save') : fullLabel;
  const label = isSaved ? t('result.saved') : actionLabel;
  const icon = isSaved ? 'checkmark' : 'bookmark-outline';

  if (isSecondary && isNarrow) {
    return (
      <View className="justify-center">
        <IconButton
          label={label}
          icon={icon}
          tone="subtle"
          isDisabled={isSaving}
          onPress={saveOpenScan}
        />
      </View>
    );
  }
  return (
    <Button
      label={label}
      icon={isSecondary ? undefined : icon}
      tone={isSecondary || isSaved ? 'subtle' : 'primary'}
      isLoading={isSaving}
      className={className}
      onPress={saveOpenScan}
    />
  );
}
