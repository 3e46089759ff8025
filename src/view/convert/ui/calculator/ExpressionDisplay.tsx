import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { formatExpression } from '@core/calculator/formatExpression';
import { useLocale } from '~/shared/i18n';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { Text } from '~/shared/ui';

import { useConvertState } from '../../model/ConvertStateContext';
import type { CalculatorState } from '../../model/getInputState';

/** Shows the end of the expression. A long one scrolls sideways. */
export function ExpressionDisplay({ expression, isSelected }: CalculatorState): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { status } = useConvertState();
  const scrollViewRef = useRef<ScrollView>(null);
  const text = formatExpression(expression || '0', locale);

  // Every expression is unfinished after an operator, so that state gets only the underline.
  const isInvalid = status === 'invalid';
  const error = status === 'valid' || isInvalid ? undefined : t(`convert.calculator.${status}`);
  useAnnouncement(error);

  const labelKey = isInvalid ? 'invalidExpression' : 'expression';
  return (
    <View className="flex-1">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="grow items-center justify-end gap-0.5 pr-1"
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}>
        <View
          accessible
          aria-label={t(`convert.calculator.${labelKey}`, { expression: text })}
          className={`border-b-2 ${isInvalid ? 'border-danger' : 'border-transparent'} ${isSelected ? 'rounded-md bg-primary-subtle px-1' : ''}`}>
          <Text variant="amount" color={expression ? 'foreground' : 'foreground-secondary'}>
            {text}
          </Text>
        </View>
        <View className="h-7 w-0.5 rounded-full bg-primary" />
      </ScrollView>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger" className="pr-2 text-right">
          {error}
        </Text>
      )}
    </View>
  );
}
