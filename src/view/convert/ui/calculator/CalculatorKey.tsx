import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEditableDecimal } from '@core/money/formatDecimal';
import { useLocale } from '~/shared/i18n';
import { Icon, PressableScale, Text } from '~/shared/ui';

import { OPERATOR_KEYS } from '../../model/pressCalculatorKey';

/** Extends a key over its half of the gap to the next one. */
const HIT_SLOP = 3;

interface CalculatorKeyProps {
  keyName: string;
  onPress(): void;
}

export function CalculatorKey({ keyName, onPress }: CalculatorKeyProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOperator = OPERATOR_KEYS.includes(keyName);
  const isCommand = keyName === 'clear' || keyName === 'backspace';
  return (
    <PressableScale
      aria-label={isCommand ? t(`convert.calculator.keys.${keyName}`) : undefined}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-button ${isOperator ? 'bg-primary-subtle' : 'bg-surface-subtle'}`}>
      {keyName === 'backspace' ? (
        <Icon name="backspace-outline" size={24} />
      ) : (
        <Text
          variant="amount"
          color={isOperator ? 'primary' : 'foreground'}
          maxFontSizeMultiplier={1.3}>
          {keyName === 'clear' ? 'C' : formatEditableDecimal(keyName, locale)}
        </Text>
      )}
    </PressableScale>
  );
}
