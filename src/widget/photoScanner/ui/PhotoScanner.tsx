import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CameraDeniedMessage, useCameraPermission } from '~/feature/cameraPermission';
import { useIsOnline } from '~/shared/lib/useIsOnline';
import { Screen, StateMessage, TabHeader } from '~/shared/ui';

import { CaptureButtons } from './CaptureButtons';
import { QuotaBadge } from './QuotaBadge';
import { ScanIntroduction } from './ScanIntroduction';

interface PhotoScannerProps {
  modeSelector: ReactNode;
  onUseLive(): void;
}

export function PhotoScanner({ modeSelector, onUseLive }: PhotoScannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isCameraDenied = useCameraPermission().status === 'denied';

  const onlineContent = isCameraDenied ? <CameraDeniedMessage /> : <ScanIntroduction />;
  return (
    <Screen>
      <TabHeader title={t('common.tabs.scan')} accessory={<QuotaBadge />} />
      <ScrollView contentContainerClassName="grow gap-3 px-4 pb-4">
        {modeSelector}
        {isOnline ? (
          onlineContent
        ) : (
          <StateMessage
            icon="cloud-offline-outline"
            tone="warning"
            isAnnounced={isFocused}
            title={t('scan.offlineTitle')}
            message={t('scan.offlineMessage')}
            action={{ label: t('scan.useLive'), icon: 'scan', onPress: onUseLive }}
          />
        )}
        {!isCameraDenied && <CaptureButtons hasCameraButton />}
      </ScrollView>
      {/* Pinned, because the explainer fills a small screen and would hide the library button. */}
      {isCameraDenied && (
        <View className="px-4 pb-4 pt-2">
          <CaptureButtons hasCameraButton={false} />
        </View>
      )}
    </Screen>
  );
}
