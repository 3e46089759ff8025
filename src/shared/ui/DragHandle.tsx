import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from './Icon';

interface DragHandleProps {
  label: string;
  isDisabled?: boolean;
  onMove(offset: number): void;
}

/** Covers the left edge of a row. A screen reader moves the row with its actions. */
export function DragHandle({ label, isDisabled = false, onMove }: DragHandleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sortable.Handle
      mode={isDisabled ? 'non-draggable' : 'draggable'}
      style={{ position: 'absolute', top: 0, bottom: 0, left: 0 }}>
      <View
        accessible={!isDisabled}
        aria-hidden={isDisabled}
        role="button"
        aria-label={label}
        accessibilityActions={[
          { name: 'moveUp', label: t('common.moveUp') },
          { name: 'moveDown', label: t('common.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        className={`w-11 flex-1 justify-center pl-2.5 ${isDisabled ? 'opacity-30' : ''}`}>
        <Icon name="reorder-two-outline" size={16} color="foreground-secondary" />
      </View>
    </Sortable.Handle>
  );
}
