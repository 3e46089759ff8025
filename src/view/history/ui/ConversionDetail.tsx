import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatExpression } from '@core/calculator/formatExpression';
import { getCurrencyName } from '@core/currency/currencyNames';
import { formatPairCode } from '@core/currency/currencyPair';
import { formatRateEquation } from '@core/money/formatRate';
import type { Conversion } from '~/entity/conversion';
import { YouPayBadge } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';
import { formatTimestamp } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { ActionBar, Button, ListSection, ScreenScrollView } from '~/shared/ui';

import { ConversionRow } from './ConversionRow';

export function ConversionDetail({ conversion }: { conversion: Conversion }): ReactNode {
  const { t, i18n } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const { createdAt, from, amount, expression, quotes } = conversion;

  function loadIntoConvert(): void {
    const [pair] = quotes.map((quote) => formatPairCode(quote.pair));
    router.dismissTo({ pathname: '/', params: { pair, amount: amount.toFixed() } });
  }

  return (
    <>
      <ScreenScrollView>
        <ListSection
          title={t('history.savedAt', { time: formatTimestamp(createdAt, now, locale) })}>
          <ConversionRow
            code={from}
            amount={amount}
            amountColor="primary"
            detail={
              expression
                ? formatExpression(expression, locale)
                : getCurrencyName(from, i18n.language)
            }
          />
        </ListSection>
        <ListSection title={t('history.savedResults')}>
          {quotes.map((quote) => (
            <ConversionRow
              key={quote.pair.to}
              code={quote.pair.to}
              amount={amount.times(quote.marketRate)}
              detail={formatRateEquation(quote.pair, quote.marketRate, locale)}
              badge={<YouPayBadge amount={amount} quote={quote} />}
            />
          ))}
        </ListSection>
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('history.loadIntoConvert')}
          icon="swap-horizontal"
          className="flex-1"
          onPress={loadIntoConvert}
        />
      </ActionBar>
    </>
  );
}
