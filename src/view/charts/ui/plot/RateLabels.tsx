import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDecimal } from '@core/money/formatDecimal';
import { useLocale } from '~/shared/i18n';
import { Text } from '~/shared/ui';

import { PLOT_INSET } from '../../model/buildChartGeometry';

export function RateLabels({ ticks }: { ticks: string[] }): ReactNode {
  const locale = useLocale();
  return (
    <View className="flex-col-reverse justify-between">
      {ticks.map((tick) => (
        <View key={tick} className="justify-center" style={{ height: 2 * PLOT_INSET }}>
          <Text
            variant="footnote"
            color="foreground-secondary"
            style={{ fontVariant: ['tabular-nums'] }}>
            {formatDecimal(tick, locale)}
          </Text>
        </View>
      ))}
    </View>
  );
}
