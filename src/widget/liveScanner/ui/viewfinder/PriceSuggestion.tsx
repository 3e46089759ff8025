import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { replacePairCurrency } from '@core/currency/currencyPair';
import { useFavorites } from '~/entity/currency';
import { Banner, Card, SwitchRow } from '~/shared/ui';

import { findPrintedCurrency } from '../../model/price/findPrintedCurrency';
import type { LivePrice } from '../../model/price/readLivePrice';
import type { PriceScale } from '../../model/price/usePriceScale';
import { useLivePair } from '../../model/useLivePair';

const SCALE_TITLE_KEYS = { thousands: 'result.thousandsTitle', cents: 'live.centsTitle' } as const;

interface PriceSuggestionProps {
  price: LivePrice;
  scale: PriceScale | null;
}

/** Offers one correction: the printed currency first, because the scale depends on it. */
export function PriceSuggestion({ price, scale }: PriceSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const { pair, selectPair } = useLivePair();
  const code = findPrintedCurrency(price.currencyCodes, pair, useFavorites());

  if (code) {
    return (
      <Banner
        icon="pricetag-outline"
        message={t('live.otherCurrency', { code })}
        action={{
          label: t('live.switchCurrency', { code }),
          onPress: () => selectPair(replacePairCurrency(pair, 'from', code)),
        }}
      />
    );
  }
  if (!scale) return null;
  return (
    <Card>
      <SwitchRow
        title={t(SCALE_TITLE_KEYS[scale.kind])}
        isOn={scale.isOn}
        onChange={scale.setIsOn}
      />
    </Card>
  );
}
