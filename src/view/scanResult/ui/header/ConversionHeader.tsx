import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrencyButton } from '~/entity/currency';
import { setScanDraft } from '~/entity/scan';
import { RateNote } from '~/feature/quote';
import { Icon } from '~/shared/ui';

import { CurrencyPrompt } from './CurrencyPrompt';
import { NoRateBanner } from './NoRateBanner';
import { useOpenScan } from '../../model/ScanContext';
import { useSelectSourceCurrency } from '../../model/useSelectSourceCurrency';

/** The pair and its rate. Unlike `PairSelector` it never swaps: the photo fixes the source. */
export function ConversionHeader(): ReactNode {
  const { t } = useTranslation();
  const { scan, quote } = useOpenScan();
  const selectSourceCurrency = useSelectSourceCurrency();
  const { from, to } = scan.pair;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <CurrencyButton code={from} label={t('currency.from')} onChange={selectSourceCurrency} />
        <Icon name="arrow-forward" size={18} color="foreground-secondary" />
        <CurrencyButton
          code={to}
          label={t('currency.to')}
          onChange={(code) => setScanDraft({ ...scan, pair: { from, to: code } })}
        />
      </View>
      {scan.isCurrencyUnknown && <CurrencyPrompt />}
      {from !== to && (quote ? <RateNote quote={quote} /> : <NoRateBanner />)}
    </>
  );
}
