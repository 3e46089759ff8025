import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLocale } from '~/shared/i18n';
import { TYPOGRAPHY } from '~/shared/theme';
import { Text } from '~/shared/ui';

import type { ChartGeometry } from '../../model/buildChartGeometry';
import { buildDateTicks } from '../../model/buildDateTicks';

/** Fits the widest label, "12月28日", at the default text size. */
const LABEL_WIDTH = 56;

export function DateLabels({ dateScale }: Pick<ChartGeometry, 'dateScale'>): ReactNode {
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const width = LABEL_WIDTH * Math.min(fontScale, TYPOGRAPHY.footnote.maxScale);
  // A label may extend into the card's padding by a quarter of its width.
  const ticks = buildDateTicks(dateScale, width, locale).filter(({ x }) => x >= width / 4);
  return ticks.map(({ x, label }) => (
    <Text
      key={x}
      variant="footnote"
      color="foreground-secondary"
      numberOfLines={1}
      className="absolute text-center"
      style={{ left: x - width / 2, width }}>
      {label}
    </Text>
  ));
}
