import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Flag, useFavorites } from '~/entity/currency';
import { useSettings } from '~/entity/settings';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { Icon, PressableScale, Text } from '~/shared/ui';

import { useOpenScan } from '../../model/ScanContext';
import { useSelectSourceCurrency } from '../../model/useSelectSourceCurrency';

/** Asks for a source currency that the photo does not show, with the likely ones one tap away. */
export function CurrencyPrompt(): ReactNode {
  const { t } = useTranslation();
  const { from } = useOpenScan().scan.pair;
  const { lastSourceCurrency } = useSettings();
  const foreignFavorites = useFavorites().filter((code) => code !== from);
  const selectSourceCurrency = useSelectSourceCurrency();
  useAnnouncement(t('result.unknownCurrencyTitle'));

  return (
    <View className="gap-2.5 overflow-hidden rounded-card bg-warning-subtle py-3.5">
      <View className="flex-row gap-2 px-3.5">
        <Icon name="help-circle" size={22} color="warning" />
        <View className="flex-1">
          <Text variant="body-strong" color="warning">
            {t('result.unknownCurrencyTitle')}
          </Text>
          <Text variant="caption" color="warning">
            {t('result.unknownCurrencyMessage', { code: from })}
          </Text>
        </View>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-3.5">
        {uniq(compact([lastSourceCurrency, ...foreignFavorites, from])).map((code) => (
          <PressableScale
            key={code}
            className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-surface pl-2.5 pr-3.5"
            onPress={() => selectSourceCurrency(code)}>
            <Flag code={code} size={24} />
            <Text variant="label">{code}</Text>
          </PressableScale>
        ))}
      </ScrollView>
    </View>
  );
}
