import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_WIDGET_PAIR_COUNT } from '@core/widget/widgetCatalog';
import { Banner, Button, SortableList, Text } from '~/shared/ui';

import { NewPairForm } from './NewPairForm';
import { PairRow } from './PairRow';
import { usePairList } from '../../model/usePairList';

export function PairEditor(): ReactNode {
  const { t } = useTranslation();
  const list = usePairList();
  return (
    <View className="gap-3">
      <Text variant="caption" color="foreground-secondary" className="px-1">
        {t('widgets.pairsHint')}
      </Text>
      <SortableList
        data={list.pairCodes}
        onDragEnd={({ data }) => list.savePairs(data)}
        renderItem={({ item }) => <PairRow pairCode={item} list={list} />}
      />
      {list.pairCodes.length < MAX_WIDGET_PAIR_COUNT ? (
        <NewPairForm list={list} />
      ) : (
        <Banner
          icon="information-circle-outline"
          tone="neutral"
          message={t('widgets.pairLimit', { limit: MAX_WIDGET_PAIR_COUNT })}
        />
      )}
      {list.isDefault ? (
        <Text variant="caption" color="foreground-secondary" className="px-1 text-center">
          {t('widgets.pairsDefault')}
        </Text>
      ) : (
        <Button tone="transparent" label={t('widgets.useFavorites')} onPress={list.resetPairs} />
      )}
    </View>
  );
}
