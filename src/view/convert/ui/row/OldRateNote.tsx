import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocale } from '~/shared/i18n';
import { formatDay } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { Icon, Text } from '~/shared/ui';

export function OldRateNote({ rateDate }: { rateDate: string }): ReactNode {
  const { t } = useTranslation();
  const date = formatDay(rateDate, useNow(), useLocale());
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name="time-outline" size={14} color="warning" />
      <Text variant="caption" color="warning" className="shrink">
        {upperFirst(t('rates.rateOfDate', { date }))}
      </Text>
    </View>
  );
}
