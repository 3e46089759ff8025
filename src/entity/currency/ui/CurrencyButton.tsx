import type { ReactNode } from 'react';

import { Icon, PressableScale, Text } from '~/shared/ui';

import { Flag } from './Flag';
import { currencyPicker } from '../model/currencyPicker';

interface CurrencyButtonProps {
  code: string;
  /** The role of the currency, such as "Convert from". It is also the picker's title. */
  label: string;
  onChange(code: string): void;
}

/** Shows a currency and opens the picker to change it. */
export function CurrencyButton({ code, label, onChange }: CurrencyButtonProps): ReactNode {
  async function handlePress(): Promise<void> {
    const pickedCode = await currencyPicker.openModal({ title: label, selectedCode: code });
    if (pickedCode) onChange(pickedCode);
  }

  return (
    <PressableScale
      aria-label={`${label}: ${code}`}
      onPress={handlePress}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-surface pl-2 pr-2.5">
      <Flag code={code} size={28} />
      <Text variant="body-strong" maxFontSizeMultiplier={1.3}>
        {code}
      </Text>
      <Icon name="chevron-down" size={16} color="foreground-secondary" />
    </PressableScale>
  );
}
