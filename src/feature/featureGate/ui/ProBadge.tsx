import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/shared/ui';

export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge icon="lock-closed" tone="warning" label={t('common.pro')} />;
}
