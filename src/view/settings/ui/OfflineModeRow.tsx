import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateSettings } from '~/entity/settings';
import { ProBadge, useIsUnlocked, useRequestAccess } from '~/feature/featureGate';
import { useOfflineSync } from '~/feature/offlineMode';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { Banner, ListRow, SwitchRow } from '~/shared/ui';

import { DownloadProgress } from './DownloadProgress';

export function OfflineModeRow(): ReactNode {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked('offlineMode');
  const requestAccess = useRequestAccess();
  const updateSettings = useUpdateSettings();
  const { status, retrySync } = useOfflineSync();
  const statusText = t(`offline.${status}`);
  useAnnouncement(useIsFocused() && status === 'failed' ? statusText : undefined);

  async function setOfflineMode(offlineMode: boolean): Promise<void> {
    if (await requestAccess('offlineMode')) updateSettings({ offlineMode });
  }

  if (!isUnlocked) {
    return (
      <ListRow
        icon="cloud-offline"
        title={t('offline.title')}
        accessory={<ProBadge />}
        onPress={() => setOfflineMode(true)}
      />
    );
  }

  return (
    <View>
      <SwitchRow
        icon="cloud-offline"
        title={t('offline.title')}
        subtitle={status === 'failed' ? undefined : statusText}
        isOn={status !== 'off'}
        onChange={setOfflineMode}
      />
      {status === 'downloading' && <DownloadProgress />}
      {status === 'failed' && (
        <View className="px-3 pb-3">
          <Banner
            icon="alert-circle-outline"
            message={statusText}
            action={{ label: t('common.tryAgain'), onPress: retrySync }}
          />
        </View>
      )}
    </View>
  );
}
