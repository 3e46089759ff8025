import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, ScreenScrollView, SegmentedControl, StackHeader } from '~/shared/ui';

import { WidgetGallery } from './gallery/WidgetGallery';
import { PairEditor } from './pairs/PairEditor';
import { SetupSteps } from './SetupSteps';

const TABS = ['gallery', 'pairs', 'steps'] as const;

export function WidgetSetupView(): ReactNode {
  const { t } = useTranslation();
  const { tab: tabParameter } = useLocalSearchParams();
  const [tab, setTab] = useState(TABS.find((name) => name === tabParameter) ?? 'gallery');
  return (
    <Screen>
      <StackHeader title={t('settings.widgets')} />
      <View className="px-4 pb-2">
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`widgets.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <ScreenScrollView key={tab} className="pt-2">
        {tab === 'gallery' && <WidgetGallery />}
        {tab === 'pairs' && <PairEditor />}
        {tab === 'steps' && <SetupSteps />}
      </ScreenScrollView>
    </Screen>
  );
}
