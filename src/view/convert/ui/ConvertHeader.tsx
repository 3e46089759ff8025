import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRateSnapshot } from '~/entity/rate';
import { useRateRefresh } from '~/feature/rateRefresh';
import { useLocale } from '~/shared/i18n';
import { useNow } from '~/shared/lib/useNow';
import { TabHeader } from '~/shared/ui';

import { CalculatorToggle } from './calculator/CalculatorToggle';
import { formatUpdateTime } from '../model/formatUpdateTime';

export function ConvertHeader(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const snapshot = useRateSnapshot();
  // The banner gives the time of cached rates.
  const isLive = useRateRefresh().status === 'live';
  return (
    <TabHeader
      title={t('common.tabs.convert')}
      subtitle={snapshot && isLive ? formatUpdateTime(snapshot.fetchedAt, now, locale) : undefined}
      accessory={snapshot && <CalculatorToggle />}
    />
  );
}
