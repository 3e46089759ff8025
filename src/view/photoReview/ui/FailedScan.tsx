import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DAILY_SCAN_LIMIT } from '@core/api/scan';
import type { ScanFailure } from '~/feature/scanSubmission';
import { ActionBar, Badge, Button, ScreenScrollView, StateMessage } from '~/shared/ui';
import { RetakeButton } from '~/widget/photoScanner';

import { FAILURE_PRESENTATIONS } from '../model/failurePresentations';

interface FailedScanProps {
  failure: ScanFailure;
  onRetry(): void;
}

export function FailedScan({ failure, onRetry }: FailedScanProps): ReactNode {
  const { t } = useTranslation();
  const { icon, recovery } = FAILURE_PRESENTATIONS[failure];
  return (
    <>
      <ScreenScrollView>
        <StateMessage
          icon={icon}
          tone="warning"
          title={t(`scan.failures.${failure}.title`)}
          message={t(`scan.failures.${failure}.message`, { limit: DAILY_SCAN_LIMIT })}>
          <Badge icon="checkmark" label={t('scan.notCounted')} />
        </StateMessage>
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('scan.useLive')}
          tone={recovery ? 'neutral' : 'primary'}
          className="max-w-full grow"
          onPress={() => router.dismissTo('/scan?mode=live')}
        />
        {recovery === 'retry' && (
          <Button label={t('common.tryAgain')} className="max-w-full grow" onPress={onRetry} />
        )}
        {recovery === 'retake' && <RetakeButton tone="primary" className="max-w-full grow" />}
      </ActionBar>
    </>
  );
}
