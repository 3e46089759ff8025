import type Big from 'big.js';

import { getChangeDirection } from '@core/money/formatPercent';
import type { ColorName } from '~/shared/theme';
import type { IconName, Tone } from '~/shared/ui';

interface ChangeAppearance {
  icon: IconName;
  tone: Tone;
  color: ColorName;
}

const APPEARANCES = {
  up: { icon: 'trending-up', tone: 'subtle', color: 'primary' },
  down: { icon: 'trending-down', tone: 'danger', color: 'danger' },
  flat: { icon: 'arrow-forward', tone: 'neutral', color: 'foreground' },
} as const;

export function getChangeAppearance(changePercent: Big): ChangeAppearance {
  return APPEARANCES[getChangeDirection(changePercent)];
}
