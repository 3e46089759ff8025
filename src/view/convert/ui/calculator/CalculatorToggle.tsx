import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TipTarget } from '~/feature/tips';
import { useAndroidBack } from '~/shared/lib/useAndroidBack';
import { IconButton } from '~/shared/ui';

import { setBaseCode, setEditor } from '../../model/convertDraft';
import { useConvertState } from '../../model/ConvertStateContext';

const BUTTON_RADIUS = 22;

export function CalculatorToggle(): ReactNode {
  const { t } = useTranslation();
  const { field, calculator } = useConvertState();
  const isFocused = useIsFocused();
  useAndroidBack(isFocused && calculator ? toggleCalculator : undefined);

  function toggleCalculator(): void {
    if (field) setBaseCode(field.code);
    setEditor(calculator ? null : { type: 'calculator', text: null });
    Keyboard.dismiss();
  }

  return (
    <TipTarget tipId="calculator" cornerRadius={BUTTON_RADIUS}>
      <IconButton
        role="switch"
        aria-checked={calculator !== null}
        label={t('convert.calculator.title')}
        icon={calculator ? 'calculator' : 'calculator-outline'}
        tone={calculator ? 'primary' : 'surface'}
        onPress={toggleCalculator}
      />
    </TipTarget>
  );
}
