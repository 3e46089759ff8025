import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseAmountInput } from '@core/money/parseAmountInput';
import { useLocale } from '~/shared/i18n';
import { AmountText, Card, FormField, SwitchRow } from '~/shared/ui';

import { parseSignedAmount, type LineFields } from '../../model/lineEditor/lineForm';
import { useOpenScan } from '../../model/ScanContext';
import { usePriceFormatter } from '../../model/usePriceFormatter';

/** The amount, converted on every keystroke, and its sign. */
export function AmountFields({ control }: { control: Control<LineFields> }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { kind, pair } = useOpenScan().scan;
  const formatPrices = usePriceFormatter();
  const sign = useController({ control, name: 'isNegative' });
  const { field, fieldState } = useController({
    control,
    name: 'amount',
    rules: { validate: (text) => parseAmountInput(text, locale) !== null },
  });

  const amount = parseSignedAmount({ amount: field.value, isNegative: sign.field.value }, locale);
  const prices = amount && formatPrices(amount);
  const preview = prices?.originalPrice ? (
    <View className="max-w-[45%]">
      <AmountText color="primary">{prices.price}</AmountText>
    </View>
  ) : null;
  return (
    <>
      <FormField
        type="decimal"
        label={t('result.editor.amount', { code: pair.from })}
        error={fieldState.error && t('result.editor.amountRequired')}
        accessory={preview}
        value={field.value}
        onChangeText={field.onChange}
      />
      {(kind === 'receipt' || sign.formState.defaultValues?.isNegative) && (
        <Card>
          <SwitchRow
            title={t('result.editor.isNegative')}
            isOn={sign.field.value}
            onChange={sign.field.onChange}
          />
        </Card>
      )}
    </>
  );
}
