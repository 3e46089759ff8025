import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScanItem } from '~/entity/scan';
import { IconButton, Text } from '~/shared/ui';

import { getDistinctTranslation } from '../../model/getDistinctTranslation';
import { joinCaption } from '../../model/joinCaption';
import { useOrderActions } from '../../model/order/useOrderActions';
import { useOpenScan } from '../../model/ScanContext';
import { usePriceFormatter } from '../../model/usePriceFormatter';
import { LabelCrop } from '../photo/LabelCrop';

const CROP_LIMITS = { maxThickness: 44, maxLength: 210 };

export function OrderedDish({ item }: { item: ScanItem }): ReactNode {
  const { t } = useTranslation();
  const { photo } = useOpenScan().scan;
  const { increment, decrement } = useOrderActions(item);
  const { price, originalPrice } = usePriceFormatter()(item.amount);
  const translation = getDistinctTranslation(item.label, item.translatedLabel);
  const crop = photo && item.labelBoundingBox && (
    <LabelCrop photo={photo} box={item.labelBoundingBox} limits={CROP_LIMITS} />
  );
  return (
    <View className="gap-2.5 p-4">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-2">
          {(item.label !== '' || !crop) && (
            <Text variant="title">{item.label || t('result.unnamed.menu')}</Text>
          )}
          {crop}
        </View>
        <Text aria-live="polite" variant="title" color="primary">{`×${item.orderQuantity}`}</Text>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {translation !== null && <Text variant="body-strong">{translation}</Text>}
          <Text variant="caption" color="foreground-secondary">
            {joinCaption(originalPrice, t('result.order.unitPrice', { price }))}
          </Text>
        </View>
        <IconButton icon="remove" tone="neutral" {...decrement} />
        <IconButton icon="add" tone="neutral" {...increment} />
      </View>
    </View>
  );
}
