import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScanItem } from '~/entity/scan';
import { Badge, Text } from '~/shared/ui';

import { AddToOrderButton } from './AddToOrderButton';
import { getDistinctTranslation } from '../../model/getDistinctTranslation';
import { EditableLine } from '../EditableLine';
import { ItemLabel } from '../ItemLabel';
import { StackedPrices } from '../StackedPrices';

interface DishRowProps {
  item: ScanItem;
  isTranslated: boolean;
}

export function DishRow({ item, isTranslated }: DishRowProps): ReactNode {
  const { t } = useTranslation();
  const { label, translatedLabel, description, isPartialTranslation } = item;
  const translation = isTranslated ? getDistinctTranslation(label, translatedLabel) : null;
  return (
    <View className="flex-row">
      <EditableLine lineId={item.id} className="flex-1 py-3 pl-4">
        <View className="flex-row items-start gap-2">
          <View className="min-h-10 flex-1 justify-center">
            {translation === null ? (
              <ItemLabel item={item} variant="body-strong" />
            ) : (
              <>
                <Text variant="body-strong">{translation}</Text>
                <ItemLabel item={item} variant="caption" />
              </>
            )}
          </View>
          <StackedPrices amount={item.amount} />
        </View>
        {isTranslated && description !== null && (
          <Text variant="caption" color="foreground-secondary">
            {description}
          </Text>
        )}
        {translation !== null && isPartialTranslation && (
          <View className="flex-row pt-1">
            <Badge tone="warning" label={t('result.partialTranslation')} />
          </View>
        )}
      </EditableLine>
      <AddToOrderButton item={item} />
    </View>
  );
}
