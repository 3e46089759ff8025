import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '~/shared/ui';

import type { LineFields } from '../../model/lineEditor/lineForm';

const MAX_NAME_LENGTH = 200;

interface NameFieldProps {
  control: Control<LineFields>;
  name: 'label' | 'translatedLabel';
}

export function NameField({ control, name }: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <FormField
      label={t(`result.editor.${name}`)}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
    />
  );
}
