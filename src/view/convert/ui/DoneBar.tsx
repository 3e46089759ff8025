import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { MAX_INTEGER_DIGITS } from '@core/money/amountLimits';
import { useLocale } from '~/shared/i18n';
import { Button } from '~/shared/ui';

import { closeField, setFieldText } from '../model/fieldActions';
import type { FieldState } from '../model/getInputState';

const THOUSANDS = '000';
const INTEGER_PATTERN = /^\d+$/;

/** Sits on the number pad while an amount field is open. */
export function DoneBar({ code, text }: FieldState): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const tabBarHeight = useBottomTabBarHeight();
  const thousandsText = text + THOUSANDS;
  const canAppend = INTEGER_PATTERN.test(text) && thousandsText.length <= MAX_INTEGER_DIGITS;

  function finishEditing(): void {
    Keyboard.dismiss();
    closeField(code);
  }

  // KeyboardToolbar is not used because its Done button has a fixed English name for screen readers.
  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight }}>
      <View
        role="toolbar"
        className="flex-row justify-between border-t border-border bg-surface px-4 py-1.5">
        <Button
          label={THOUSANDS}
          size="compact"
          tone="neutral"
          className="min-w-20"
          isDisabled={!canAppend}
          onPress={() => setFieldText(code, thousandsText, locale)}
        />
        <Button
          label={t('common.done')}
          size="compact"
          className="min-w-20"
          onPress={finishEditing}
        />
      </View>
    </KeyboardStickyView>
  );
}
