import type { ReactNode } from 'react';

import type { ColorName } from '~/shared/theme';
import { AmountText, Card, Text } from '~/shared/ui';

/** Keeps the height of an empty line, so that the screen does not shift when the series loads. */
const NO_BREAK_SPACE = '\u00A0';

interface StatisticTileProps {
  label: string;
  value?: string;
  detail?: string;
  color?: ColorName;
}

export function StatisticTile({
  label,
  value = '—',
  detail = NO_BREAK_SPACE,
  color,
}: StatisticTileProps): ReactNode {
  return (
    <Card accessible className="flex-1 py-2.5 pl-3 pr-1.5">
      <Text variant="footnote" color="foreground-secondary">
        {label}
      </Text>
      <AmountText variant="subheading" align="left" color={color}>
        {value}
      </AmountText>
      <Text variant="footnote" color="foreground-secondary">
        {detail}
      </Text>
    </Card>
  );
}
