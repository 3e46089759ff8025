import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet } from '~/shared/ui';

import { AmountFields } from './AmountFields';
import { NameField } from './NameField';
import { useLineEditor } from '../../model/lineEditor/useLineEditor';
import { useOpenScan } from '../../model/ScanContext';

export function LineEditorSheet(): ReactNode {
  const { t } = useTranslation();
  const { kind } = useOpenScan().scan;
  const { line, control, closeIfValid, removeAndClose } = useLineEditor();
  const isItem = line.type !== 'total';
  const itemTitle = line.amount ? t(`result.editLine.${kind}`) : t(`result.addLine.${kind}`);
  return (
    <Sheet title={isItem ? itemTitle : t(`result.totals.${line.name}`)}>
      {isItem && <NameField control={control} name="label" />}
      {isItem && kind === 'menu' && <NameField control={control} name="translatedLabel" />}
      <AmountFields control={control} />
      <View className="flex-row flex-wrap gap-2 pt-2">
        {line.amount && (
          <Button
            label={t('common.remove')}
            icon="trash-outline"
            tone="danger"
            className="grow"
            onPress={removeAndClose}
          />
        )}
        <Button label={t('common.done')} className="grow-[20]" onPress={closeIfValid} />
      </View>
    </Sheet>
  );
}
