import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { formatExpression } from '@core/calculator/formatExpression';
import { useLocale } from '~/shared/i18n';
import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { TYPOGRAPHY } from '~/shared/theme';
import { Text } from '~/shared/ui';

import { useConvertState } from '../../model/ConvertStateContext';
import type { CalculatorState } from '../../model/getInputState';

const MAX_FULL_SIZE_LENGTH = 17;
/** Two lines at a `fontScale` of 1. */
const MAX_HEIGHT = 50;

/** A long expression gets smaller type, wraps between its numbers and scrolls to its last lines. */
export function ExpressionDisplay({ expression, isSelected }: CalculatorState): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { status } = useConvertState();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const text = formatExpression(expression || '0', locale);

  // Every expression is unfinished after an operator, so that state gets only the underline.
  const isInvalid = status === 'invalid';
  const error = status === 'valid' || isInvalid ? undefined : t(`convert.calculator.${status}`);
  useAnnouncement(error);

  const labelKey = isInvalid ? 'invalidExpression' : 'expression';
  return (
    <View className="flex-1 py-[5px]">
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        style={{
          flexGrow: 0,
          maxHeight: MAX_HEIGHT * Math.min(fontScale, TYPOGRAPHY.subheading.maxScale),
        }}
        contentContainerClassName="flex-row items-end justify-end gap-0.5 pr-1"
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}>
        <View
          accessible
          aria-label={t(`convert.calculator.${labelKey}`, { expression: text })}
          className={`shrink border-b-2 ${isInvalid ? 'border-danger' : 'border-transparent'} ${isSelected ? 'rounded-md bg-primary-subtle px-1' : ''}`}>
          <Text
            variant={text.length > MAX_FULL_SIZE_LENGTH ? 'subheading' : 'amount'}
            className="text-right"
            color={expression ? 'foreground' : 'foreground-secondary'}>
            {text}
          </Text>
        </View>
        <View className="mb-1 h-6 w-0.5 rounded-full bg-primary" />
      </ScrollView>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger" className="pr-2 text-right">
          {error}
        </Text>
      )}
    </View>
  );
}
