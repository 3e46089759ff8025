import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { currencyPicker, Flag, useFavorites } from '~/entity/currency';
import { useSettings } from '~/entity/settings';
import { IconButton, PressableScale, Text } from '~/shared/ui';

import { useOpenScan } from '../../model/ScanContext';
import { useSelectSourceCurrency } from '../../model/useSelectSourceCurrency';

/** Sets the source currency to the last one or a favourite in one tap, or opens the picker. */
export function CurrencyShortcuts(): ReactNode {
  const { t } = useTranslation();
  const { from } = useOpenScan().scan.pair;
  const { lastSourceCurrency } = useSettings();
  const foreignFavorites = useFavorites().filter((code) => code !== from);
  const selectSourceCurrency = useSelectSourceCurrency();

  async function pickCurrency(): Promise<void> {
    const pickedCode = await currencyPicker.openModal({ title: t('currency.from') });
    if (pickedCode) selectSourceCurrency(pickedCode);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="items-center gap-1.5 px-3.5">
      <IconButton icon="search" label={t('result.otherCurrency')} onPress={pickCurrency} />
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
  );
}
