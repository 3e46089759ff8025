import { useState, type ReactNode } from 'react';

import { formatAmount } from '@core/money/formatAmount';
import type { Quote } from '@core/money/quote';
import { YouPayBadge } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';
import { AmountText } from '~/shared/ui';

import { AmountField } from './AmountField';
import { useConvertState } from '../../model/ConvertStateContext';
import { closeField } from '../../model/fieldActions';

/** The only part of a row that renders on each keystroke. */
export function RowAmount({ quote }: { quote: Quote }): ReactNode {
  const locale = useLocale();
  const { base, field, calculator } = useConvertState();
  const [isFocused, setIsFocused] = useState(false);

  const code = quote.pair.to;
  const status = calculator?.status ?? 'valid';
  const isEdited = field?.code === code;
  const isHighlighted = (field?.code ?? base.currencyCode) === code;

  function handleBlur(): void {
    setIsFocused(false);
    closeField(code);
  }

  if (status === 'invalid') return null;
  if (status !== 'valid') {
    return (
      <AmountText variant="amount" color="foreground-secondary">
        —
      </AmountText>
    );
  }

  // The field stays until the next row's field has taken the focus, or the keyboard would close.
  return (
    <>
      {isEdited || isFocused ? (
        <AmountField
          code={code}
          text={isEdited ? field.text : ''}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
      ) : (
        <AmountText variant="amount" color={isHighlighted ? 'primary' : 'foreground'}>
          {formatAmount(base.amount.times(quote.marketRate), code, locale)}
        </AmountText>
      )}
      {quote.rule && <YouPayBadge amount={base.amount} quote={quote} />}
    </>
  );
}
