import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPairTitle } from '@core/currency/currencyPair';
import { PairSelector } from '~/entity/currency';
import { useQuote } from '~/feature/quote';
import { Banner } from '~/shared/ui';

import { useLivePair } from '../../model/useLivePair';

/** Shows `children` above the pair, and says when the pair has no rate. */
export function ViewfinderFooter({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { pair, selectPair } = useLivePair();
  const quote = useQuote(pair);
  return (
    <View className="gap-2">
      {!quote && (
        <Banner
          icon="alert-circle-outline"
          message={t('live.noRate', { pair: formatPairTitle(pair) })}
        />
      )}
      {children}
      <View className="items-center pt-1">
        <PairSelector pair={pair} onChange={selectPair} />
      </View>
    </View>
  );
}
