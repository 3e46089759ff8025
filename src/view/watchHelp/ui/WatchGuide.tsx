import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenScrollView, SegmentedControl } from '~/shared/ui';
import { PreviewGallery } from '~/widget/previewGallery';

import { WatchCards } from './previews/WatchCards';
import { WatchSteps } from './WatchSteps';

const TABS = ['gallery', 'steps'] as const;

export function WatchGuide(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('gallery');
  const options = TABS.map((value) => ({ value, label: t(`widgets.tabs.${value}`) }));
  return (
    <>
      <View className="px-4 pb-2">
        <SegmentedControl options={options} value={tab} onChange={setTab} />
      </View>
      <ScreenScrollView key={tab} className="pt-2">
        {tab === 'steps' ? (
          <WatchSteps />
        ) : (
          <PreviewGallery
            feature="watchApp"
            renderCards={(snapshot) => <WatchCards snapshot={snapshot} />}
          />
        )}
      </ScreenScrollView>
    </>
  );
}
