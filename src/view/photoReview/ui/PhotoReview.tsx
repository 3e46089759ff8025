import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RequestedScanKind } from '@core/api/scan';
import { useScanSubmission, type PendingPhoto } from '~/feature/scanSubmission';
import { ActionBar, Button, Screen, ScreenScrollView, StackHeader } from '~/shared/ui';
import { RetakeButton } from '~/widget/photoScanner';

import { FailedScan } from './FailedScan';
import { KindSelector } from './KindSelector';
import { ReviewedPhoto } from './ReviewedPhoto';
import { ScanProgress } from './ScanProgress';

export function PhotoReview({ photo }: { photo: PendingPhoto }): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<RequestedScanKind>('auto');
  const { uploadProgress, failure, submitPhoto, resetSubmission } = useScanSubmission(photo, () =>
    router.replace({ pathname: '/scan-result', params: { id: photo.scanId } })
  );

  if (failure) {
    return (
      <Screen>
        <StackHeader title={t('scan.yourPhoto')} onExit={resetSubmission} />
        <FailedScan failure={failure} onRetry={() => submitPhoto(kind)} />
      </Screen>
    );
  }

  const isScanning = uploadProgress !== null;
  return (
    <Screen>
      <StackHeader title={t('scan.yourPhoto')} />
      <ScreenScrollView>
        <ReviewedPhoto uri={photo.uri} isScanning={isScanning} />
        {isScanning ? (
          <View className="pt-4">
            <ScanProgress uploadProgress={uploadProgress} />
          </View>
        ) : (
          <KindSelector kind={kind} onChange={setKind} />
        )}
      </ScreenScrollView>
      <ActionBar>
        {/* Cancel replaces Retake, so a double tap on "Read prices" cannot reach it. */}
        {isScanning ? (
          <Button
            label={t('common.cancel')}
            tone="neutral"
            className="grow"
            onPress={resetSubmission}
          />
        ) : (
          <RetakeButton className="grow" />
        )}
        <Button
          label={t('scan.readPrices')}
          icon="sparkles"
          isDisabled={isScanning}
          className="max-w-full grow-[20]"
          onPress={() => submitPhoto(kind)}
        />
      </ActionBar>
    </Screen>
  );
}
