import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPairTitle, parsePairCode } from '@core/currency/currencyPair';
import { PairFlags } from '~/entity/currency';
import { useIsNarrowWindow } from '~/shared/lib/useIsNarrowWindow';
import { AmountText, Card, DragHandle, IconButton, NumberBadge } from '~/shared/ui';

import type { PairList } from '../../model/usePairList';

export function PairRow({ pairCode, list }: { pairCode: string; list: PairList }): ReactNode {
  const { t } = useTranslation();
  const pair = parsePairCode(pairCode);
  const title = formatPairTitle(pair);
  const isNarrow = useIsNarrowWindow();
  return (
    <Card className="flex-row items-center py-2 pl-9 pr-1">
      <NumberBadge number={list.pairCodes.indexOf(pairCode) + 1} />
      <View className="flex-1 flex-row items-center gap-2.5 pl-3">
        {!isNarrow && <PairFlags pair={pair} />}
        <AmountText align="left">{title}</AmountText>
      </View>
      <IconButton
        icon="swap-horizontal"
        tone="transparent"
        label={t('widgets.swapPair', { pair: title })}
        onPress={() => list.reversePair(pairCode)}
      />
      <IconButton
        icon="close"
        label={t('widgets.removePair', { pair: title })}
        isDisabled={list.pairCodes.length === 1}
        onPress={() => list.removePair(pairCode)}
      />
      <DragHandle
        label={t('widgets.reorderPair', { pair: title })}
        onMove={(offset) => list.movePair(pairCode, offset)}
      />
    </Card>
  );
}
