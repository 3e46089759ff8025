import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingPhoto } from '~/feature/scanSubmission';
import { Button, type ButtonProps } from '~/shared/ui';

import { usePhotoCapture } from '../model/usePhotoCapture';

interface RetakeButtonProps extends Pick<ButtonProps, 'tone' | 'className'> {
  onCapture?(): void;
}

/** Reopens the source of the last photo: the camera or the library. */
export function RetakeButton({ onCapture, ...buttonProps }: RetakeButtonProps): ReactNode {
  const { t } = useTranslation();
  const lastSource = usePendingPhoto((state) => state.lastSource);
  const { capturePhoto, activeSource } = usePhotoCapture(onCapture);
  return (
    <Button
      label={t('scan.retake')}
      tone="neutral"
      isDisabled={activeSource !== null}
      onPress={() => capturePhoto(lastSource)}
      {...buttonProps}
    />
  );
}
