import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Flag } from '~/entity/currency';
import { DragHandle, Text } from '~/shared/ui';

import { CurrencyLabel } from './CurrencyLabel';
import { OldRateNote } from './OldRateNote';
import { RowAmount } from './RowAmount';
import type { FavoriteRow } from '../../model/useFavoriteRows';
import type { RowActions } from '../../model/useRowActions';

interface CurrencyRowProps {
  row: FavoriteRow;
  isHighlighted: boolean;
  isDraggable: boolean;
  actions: RowActions;
}

export function CurrencyRow({
  row,
  isHighlighted,
  isDraggable,
  actions,
}: CurrencyRowProps): ReactNode {
  const { t } = useTranslation();
  const { code, quote, oldRateDate } = row;

  function handlePress(): void {
    if (quote) actions.selectRow(code);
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
        className={`min-h-[72px] flex-row items-center gap-2.5 rounded-card border-2 bg-surface py-1.5 pl-[30px] pr-3.5 active:bg-surface-subtle ${isHighlighted ? 'border-primary' : 'border-surface'}`}>
        <Flag code={code} />
        <CurrencyLabel
          code={code}
          isBase={row.isBase}
          isHome={row.isHome}
          onActivate={handlePress}
          onMenuAction={(action) => actions.runMenuAction(code, action)}
        />
        <View className="shrink items-end">
          {quote ? (
            <RowAmount quote={quote} />
          ) : (
            <Text variant="caption" color="foreground-secondary" className="text-right">
              {t('convert.noRate')}
            </Text>
          )}
          {oldRateDate !== null && <OldRateNote rateDate={oldRateDate} />}
        </View>
      </Pressable>
      <DragHandle
        label={t('convert.reorder', { code })}
        isDisabled={!isDraggable}
        onMove={(offset) => actions.moveFavorite(code, offset)}
      />
    </View>
  );
}
