import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { replacePairCurrency } from '@core/currency/currencyPair';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { Banner, Card, SwitchRow } from '~/shared/ui';

import type { PriceScale } from '../../model/price/usePriceScale';
import { useLivePair } from '../../model/useLivePair';

const SCALE_TITLE_KEYS = { thousands: 'result.thousandsTitle', cents: 'live.centsTitle' } as const;

interface PriceSuggestionProps {
  printedCode: string | null;
  scale: PriceScale | null;
}

/** Offers one correction: the printed currency first, because the scale depends on it. */
export function PriceSuggestion({ printedCode: code, scale }: PriceSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const { pair, selectPair } = useLivePair();
  useAnnouncement(code ? t('live.otherCurrency', { code }) : undefined);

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
