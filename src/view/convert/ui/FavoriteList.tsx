import { partition } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

import { useUpdateFavorites } from '~/entity/currency';
import { TipTarget } from '~/feature/tips';
import { RADII } from '~/shared/theme';
import { SortableList } from '~/shared/ui';

import { CurrencyRow } from './row/CurrencyRow';
import { useFavoriteRows } from '../model/useFavoriteRows';
import { useRowActions } from '../model/useRowActions';

interface FavoriteListProps {
  /** The edited row, or else the base row. */
  selectedCode: string;
  /** Lists the selected row first, so that it shows above the keypad, and suspends reordering. */
  isSelectionPinned: boolean;
  scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}

/** Memoized, because a keystroke changes only the amounts inside its rows. */
export const FavoriteList = memo(function FavoriteList({
  selectedCode,
  isSelectionPinned,
  scrollViewRef,
}: FavoriteListProps): ReactNode {
  const rows = useFavoriteRows();
  const actions = useRowActions(selectedCode);
  const updateFavorites = useUpdateFavorites();

  return (
    <SortableList
      data={isSelectionPinned ? partition(rows, (row) => row.code === selectedCode).flat() : rows}
      keyExtractor={(row) => row.code}
      scrollableRef={scrollViewRef}
      onDragEnd={({ data }) => updateFavorites(() => data.map((row) => row.code))}
      renderItem={({ item: row, index }) => (
        <TipTarget
          tipId={index === 0 ? 'amount' : undefined}
          cornerRadius={RADII.card}
          scrollIntoView={() => scrollViewRef.current?.scrollTo({ y: 0, animated: false })}>
          <CurrencyRow
            row={row}
            isSelected={row.code === selectedCode}
            isDraggable={!isSelectionPinned}
            actions={actions}
          />
        </TipTarget>
      )}
    />
  );
});
