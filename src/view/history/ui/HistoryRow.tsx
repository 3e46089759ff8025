import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { HistoryListEntry } from '~/entity/history';
import { Icon } from '~/shared/ui';

import { EntrySummary } from './EntrySummary';

interface HistoryRowProps {
  entry: HistoryListEntry;
  onDelete(): void;
}

export function HistoryRow({ entry, onDelete }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // FlashList reuses a row for another entry, which must start closed.
  const [isOpen, setIsOpen] = useRecyclingState(false, [entry.id], () =>
    swipeableRef.current?.reset()
  );

  function openDetail(): void {
    const pathname = entry.type === 'conversion' ? '/conversion' : '/scan-result';
    router.navigate({ pathname, params: { id: entry.id } });
  }

  function renderDeleteButton(): ReactNode {
    return (
      <Pressable
        role="button"
        aria-hidden={!isOpen}
        aria-label={t('common.delete')}
        onPress={onDelete}
        className="w-[76px] items-center justify-center bg-danger active:opacity-80">
        <Icon name="trash" size={22} color="surface" />
      </Pressable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}>
      <Pressable
        role="button"
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={isOpen ? undefined : openDetail}
        className="bg-surface active:bg-surface-subtle">
        <EntrySummary entry={entry} />
      </Pressable>
    </Swipeable>
  );
}
