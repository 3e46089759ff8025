import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmount } from '@core/money/formatAmount';
import { useLocale } from '~/shared/i18n';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { useThemeColors } from '~/shared/theme';
import { IconButton } from '~/shared/ui';

import { ExpressionDisplay } from './ExpressionDisplay';
import { Keypad } from './Keypad';
import { useConvertState } from '../../model/ConvertStateContext';
import type { CalculatorState } from '../../model/getInputState';
import { pressCalculatorKey } from '../../model/pressCalculatorKey';
import { useSaveConversion } from '../../model/useSaveConversion';

export function CalculatorPanel({ calculator }: { calculator: CalculatorState }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const colors = useThemeColors();
  const { amount, currencyCode, expression } = useConvertState().base;
  const { canSave, saveToHistory } = useSaveConversion();
  useAnnouncement(expression && formatAmount(amount, currencyCode, locale));

  return (
    <View
      className="rounded-t-sheet bg-surface px-4 pb-2.5"
      style={{ boxShadow: `0 -1px 0 ${colors.border}, 0 -6px 16px rgba(0, 0, 0, 0.08)` }}>
      <View className="min-h-[60px] flex-row items-center gap-3">
        <IconButton
          icon="bookmark-outline"
          label={t('common.save')}
          tone="subtle"
          isDisabled={!canSave}
          onPress={saveToHistory}
        />
        <ExpressionDisplay {...calculator} />
      </View>
      <Keypad onKeyPress={(key) => pressCalculatorKey(key, calculator, currencyCode)} />
    </View>
  );
}
