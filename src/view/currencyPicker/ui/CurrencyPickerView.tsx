import type { ReactNode } from 'react';

import { currencyPicker } from '~/entity/currency';
import { ReturnToConvert } from '~/shared/ui';

import { CurrencyListScreen } from './CurrencyListScreen';
import { CurrencyOption } from './CurrencyOption';

export function CurrencyPickerView(): ReactNode {
  const { input, closeModal } = currencyPicker.useSession();
  if (!input) return <ReturnToConvert />;

  return (
    <CurrencyListScreen
      title={input.title}
      renderOption={(code) => (
        <CurrencyOption
          code={code}
          role="radio"
          isSelected={code === input.selectedCode}
          onPress={() => closeModal(code)}
        />
      )}
    />
  );
}
