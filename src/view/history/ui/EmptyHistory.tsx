import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryFilter } from '~/entity/history';
import { ScreenScrollView, StateMessage } from '~/shared/ui';

export function EmptyHistory({ filter }: { filter: HistoryFilter }): ReactNode {
  const { t } = useTranslation();
  const action =
    filter === 'conversion'
      ? { label: t('common.goToConvert'), onPress: () => router.navigate('/') }
      : { label: t('history.startScan'), onPress: () => router.navigate('/scan') };

  return (
    <ScreenScrollView>
      <StateMessage
        icon={filter === 'all' ? 'bookmark-outline' : 'funnel-outline'}
        title={t(`history.emptyTitles.${filter}`)}
        message={t('history.emptyMessage')}
        action={action}
      />
    </ScreenScrollView>
  );
}
