import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ListSection, Screen, ScreenScrollView, TabHeader } from '~/shared/ui';

import { ConversionSection } from './ConversionSection';
import { HelpSection } from './HelpSection';
import { ProCard } from './ProCard';

export function SettingsView(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScreenScrollView>
        <ProCard />
        <ConversionSection />
        <ListSection title={t('settings.atAGlance')}>
          <ListRow
            icon="apps"
            title={t('settings.widgets')}
            onPress={() => router.navigate('/widgets')}
          />
          <ListRow
            icon="watch"
            title={t('settings.watch')}
            onPress={() => router.navigate('/watch')}
          />
        </ListSection>
        <HelpSection />
      </ScreenScrollView>
    </Screen>
  );
}
