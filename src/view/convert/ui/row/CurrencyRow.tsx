import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Flag } from '~/entity/currency';
import { useIsNarrowWindow } from '~/shared/lib/useIsNarrowWindow';
import { DragHandle, Text } from '~/shared/ui';

import { CurrencyLabel } from './CurrencyLabel';
import { OldRateNote } from './OldRateNote';
import { RowAmount } from './RowAmount';
import { RowPayment } from './RowPayment';
import type { FavoriteRow } from '../../model/useFavoriteRows';
import type { RowActions } from '../../model/useRowActions';

interface CurrencyRowProps {
  row: FavoriteRow;
  isSelected: boolean;
  isDraggable: boolean;
  actions: RowActions;
}

export function CurrencyRow({
  row,
  isSelected,
  isDraggable,
  actions,
}: CurrencyRowProps): ReactNode {
  const { t } = useTranslation();
  const { code, hasRate, oldRateDate } = row;
  // In a narrow window "You pay" gets a line of its own.
  const isNarrow = useIsNarrowWindow();

  function handlePress(): void {
    if (hasRate) actions.selectRow(code);
    else void actions.openMenu(code);
  }

  return (
    <View>
      <Pressable
        testID={`row-${code}`}
        accessible={false}
        tabIndex={-1}
        onPress={handlePress}
        onLongPress={() => void actions.openMenu(code)}
        className={`min-h-[72px] items-end justify-center gap-0.5 rounded-card border-2 bg-surface py-1.5 pl-[30px] pr-3.5 active:bg-surface-subtle ${isSelected ? 'border-primary' : 'border-surface'}`}>
        <View className="flex-row items-center gap-2.5 self-stretch">
          <Flag code={code} />
          <CurrencyLabel
            code={code}
            isSelected={isSelected}
            isHome={row.isHome}
            onActivate={handlePress}
            onMenuAction={(action) => actions.runMenuAction(code, action)}
          />
          <View className="shrink items-end">
            {hasRate ? (
              <RowAmount code={code} isSelected={isSelected} />
            ) : (
              <Text variant="caption" color="foreground-secondary" className="text-right">
                {t('convert.noRate')}
              </Text>
            )}
            {!isNarrow && <RowPayment code={code} />}
            {oldRateDate !== null && <OldRateNote rateDate={oldRateDate} />}
          </View>
        </View>
        {isNarrow && <RowPayment code={code} />}
      </Pressable>
      <DragHandle
        label={t('convert.reorder', { code })}
        isDisabled={!isDraggable}
        onMove={(offset) => actions.moveFavorite(code, offset)}
      />
    </View>
  );
}
