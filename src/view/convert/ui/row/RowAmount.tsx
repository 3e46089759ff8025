import { useState, type ReactNode } from 'react';

import { formatAmount } from '@core/money/formatAmount';
import { useLocale } from '~/shared/i18n';
import { AmountText } from '~/shared/ui';

import { AmountField } from './AmountField';
import { useConvertState } from '../../model/ConvertStateContext';
import { getInitialFieldText } from '../../model/editorText';
import { closeField } from '../../model/fieldActions';

interface RowAmountProps {
  code: string;
  isSelected: boolean;
}

export function RowAmount({ code, isSelected }: RowAmountProps): ReactNode {
  const locale = useLocale();
  const { base, field, status, quotesByCode } = useConvertState();
  const [isFocused, setIsFocused] = useState(false);

  const quote = quotesByCode[code];
  const isEdited = field?.code === code;

  function handleBlur(): void {
    setIsFocused(false);
    closeField(code);
  }

  if (!quote || status === 'invalid') return null;
  if (status !== 'valid') {
    return (
      <AmountText variant="amount" color="foreground-secondary">
        —
      </AmountText>
    );
  }

  const amount = base.amount.times(quote.marketRate);
  // The field stays until the next row's field has taken the focus, or the keyboard would close.
  if (isEdited || isFocused) {
    return (
      <AmountField
        code={code}
        text={isEdited ? field.text : getInitialFieldText(amount, code, locale)}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
      />
    );
  }
  return (
    <AmountText variant="amount" color={isSelected ? 'primary' : 'foreground'}>
      {formatAmount(amount, code, locale)}
    </AmountText>
  );
}
