import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getConversion } from '~/entity/conversion';
import { HISTORY_QUERY_KEY } from '~/shared/database';
import { useDatabaseQuery } from '~/shared/services';
import { Screen, StackHeader, StateMessage } from '~/shared/ui';

import { ConversionDetail } from './ConversionDetail';

export function ConversionView(): ReactNode {
  const { t } = useTranslation();
  const id = String(useLocalSearchParams().id);
  const conversion = useDatabaseQuery([...HISTORY_QUERY_KEY, 'conversion', id], (database) =>
    getConversion(database, id)
  );

  return (
    <Screen>
      <StackHeader title={t('history.conversion')} />
      {conversion ? (
        <ConversionDetail conversion={conversion} />
      ) : (
        <StateMessage
          icon="search-outline"
          title={t('history.missingTitle')}
          message={t('history.missingMessage')}
          action={{ label: t('common.tabs.history'), onPress: () => router.dismissTo('/history') }}
        />
      )}
    </Screen>
  );
}
