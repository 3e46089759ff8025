import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatPairCode,
  replacePairCurrency,
  type CurrencyPair,
} from '@core/currency/currencyPair';
import { currencyPicker, PairSelector } from '~/entity/currency';
import { useTravelPair } from '~/feature/quote';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { Button, Text } from '~/shared/ui';

import type { PairList } from '../../model/usePairList';

/** Asks for a currency, then offers it against the home currency with both sides editable. */
export function NewPairForm({ list }: { list: PairList }): ReactNode {
  const { t } = useTranslation();
  const travelPair = useTravelPair();
  const [pair, setPair] = useState<CurrencyPair | null>(null);
  const isListed = pair !== null && list.pairCodes.includes(formatPairCode(pair));
  useAnnouncement(isListed ? t('widgets.alreadyListed') : undefined);

  async function startPair(): Promise<void> {
    const code = await currencyPicker.openModal({ title: t('widgets.addPair') });
    if (code) setPair(replacePairCurrency(travelPair, 'from', code));
  }

  function addPair(newPair: CurrencyPair): void {
    list.savePairs([...list.pairCodes, formatPairCode(newPair)]);
    setPair(null);
  }

  if (!pair)
    return <Button icon="add" tone="subtle" label={t('widgets.addPair')} onPress={startPair} />;

  return (
    <View className="gap-3 py-2">
      <Text role="heading" variant="label" className="px-1">
        {t('widgets.newPair')}
      </Text>
      <PairSelector pair={pair} onChange={setPair} />
      {isListed && (
        <Text variant="caption" color="danger" className="px-1">
          {t('widgets.alreadyListed')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          tone="surface"
          label={t('common.cancel')}
          onPress={() => setPair(null)}
        />
        <Button
          className="grow"
          label={t('widgets.addPair')}
          isDisabled={isListed}
          onPress={() => addPair(pair)}
        />
      </View>
    </View>
  );
}
