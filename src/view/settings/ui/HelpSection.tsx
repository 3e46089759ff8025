import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useUpdateSettings } from '~/entity/settings';
import { useRestorePurchases } from '~/feature/purchase';
import { useThemeColors } from '~/shared/theme';
import { ListRow, ListSection } from '~/shared/ui';

export function HelpSection(): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const updateSettings = useUpdateSettings();
  const restoration = useRestorePurchases();

  function resetTips(): void {
    updateSettings({ tipsSeen: false });
    router.navigate('/');
  }

  return (
    <ListSection title={t('settings.help')}>
      <ListRow
        icon="refresh"
        title={t('settings.restore')}
        aria-busy={restoration.isPending}
        accessory={restoration.isPending && <ActivityIndicator color={colors.primary} />}
        onPress={restoration.mutate}
      />
      <ListRow icon="bulb" title={t('settings.resetTips')} accessory={null} onPress={resetTips} />
      <ListRow
        icon="information-circle"
        title={t('about.title')}
        onPress={() => router.navigate('/about')}
      />
    </ListSection>
  );
}
