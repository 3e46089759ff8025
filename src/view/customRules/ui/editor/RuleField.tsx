import type { ComponentProps, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormField } from '~/shared/ui';

import type { RuleFormControl } from '../../model/useRuleEditor';

interface RuleFieldProps extends ComponentProps<typeof FormField> {
  control: RuleFormControl;
  name: 'name' | 'fixedRate' | 'feePct' | 'flatFee';
}

export function RuleField({ control, name, ...fieldProps }: RuleFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FormField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
