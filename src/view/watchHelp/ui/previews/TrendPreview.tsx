import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { formatPairTitle } from '@core/currency/currencyPair';
import { createTrendSvg } from '@core/widget/createTrendSvg';
import { createChangeText } from '@core/widget/layout/pairNodes';
import type { WidgetPair } from '@core/widget/widgetSnapshot';
import { PALETTE } from '~/shared/theme';
import { PreviewText } from '~/widget/previewGallery';

import { CLOCK_TEXT, WatchFrame } from './WatchFrame';

const CHART = { type: 'chart', width: 128, height: 40 } as const;

export function TrendPreview({ pair }: { pair: WidgetPair }): ReactNode {
  const { t } = useTranslation();
  return (
    <WatchFrame>
      <View aria-hidden className="items-end pr-1">
        <PreviewText isBold text={CLOCK_TEXT} size={22} />
      </View>
      <View className="-mx-[5px] mb-3 items-start gap-0.5 rounded-2xl bg-surface-subtle p-2">
        <View className="w-full flex-row justify-between gap-1">
          <PreviewText isBold text={formatPairTitle(pair)} size={11} />
          {pair.change && <PreviewText {...createChangeText(pair.change)} size={11} />}
        </View>
        <PreviewText isBold text={pair.rateText} size={22} />
        {pair.trend ? (
          <SvgXml xml={createTrendSvg({ ...CHART, line: pair.trend.line }, PALETTE.dark.primary)} />
        ) : (
          <View className="h-10 w-full justify-center">
            <PreviewText
              isMultiline
              text={t('widgets.noChart')}
              size={11}
              color="foreground-secondary"
            />
          </View>
        )}
      </View>
    </WatchFrame>
  );
}
