import type { ReactNode } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { playHaptic } from '../lib/playHaptic';
import { TRANSITION } from '../theme';

const ROW_GAP = 8;
const DRAGGED_ROW_SCALE = 1.03;

/** A column of cards, each of which is dragged by its `DragHandle`. */
export function SortableList<Item>(props: SortableGridProps<Item>): ReactNode {
  return (
    <Sortable.Grid
      rowGap={ROW_GAP}
      customHandle
      overDrag="vertical"
      dragActivationDelay={0}
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      activeItemScale={DRAGGED_ROW_SCALE}
      activationAnimationDuration={TRANSITION.duration}
      dropAnimationDuration={TRANSITION.duration}
      onDragStart={playHaptic}
      onOrderChange={playHaptic}
      {...props}
    />
  );
}
