import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRateRefresh } from '~/feature/rateRefresh';
import { Banner } from '~/shared/ui';

export function NoRateBanner(): ReactNode {
  const { t } = useTranslation();
  const { refreshNow } = useRateRefresh();
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t('result.noRate')}
      action={{ label: t('common.tryAgain'), onPress: refreshNow }}
    />
  );
}
