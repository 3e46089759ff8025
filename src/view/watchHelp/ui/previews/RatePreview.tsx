import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WidgetPair } from '@core/widget/widgetSnapshot';
import { PreviewText } from '~/widget/previewGallery';

import { CLOCK_TEXT, WatchFrame } from './WatchFrame';

export function RatePreview({ pair }: { pair: WidgetPair }): ReactNode {
  return (
    <WatchFrame>
      <View aria-hidden className="items-end">
        <PreviewText isBold text={CLOCK_TEXT} size={48} />
      </View>
      <View className="size-[72px] justify-center rounded-full bg-surface-subtle px-1">
        <PreviewText isBold text={`${pair.from}/${pair.to}`} size={10} color="primary" />
        <PreviewText isBold text={pair.rateText} size={16} />
      </View>
    </WatchFrame>
  );
}
