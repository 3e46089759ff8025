import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOrderedItems, getPaymentAmount } from '~/entity/scan';
import { navigateBack } from '~/shared/lib/navigateBack';
import {
  ListSection,
  Screen,
  ScreenScrollView,
  StackHeader,
  StateMessage,
  Text,
} from '~/shared/ui';

import { OrderedDish } from './OrderedDish';
import { OrderSummary } from './OrderSummary';
import { getOrderPhrase } from '../../model/order/getOrderPhrase';
import { useOpenScan } from '../../model/ScanContext';
import { CurrencyPrompt } from '../header/CurrencyPrompt';

/** The screen that the user shows to the staff. */
export function OrderScreen(): ReactNode {
  const { t } = useTranslation();
  const { scan } = useOpenScan();
  const orderTotal = getPaymentAmount(scan);
  const phrase = getOrderPhrase(scan);
  return (
    <Screen>
      <StackHeader title={t('result.order.title')} exitType="close" />
      <ScreenScrollView>
        {scan.isCurrencyUnknown && <CurrencyPrompt />}
        {orderTotal ? (
          <View className="gap-0.5 px-1 pb-4 pt-3">
            <Text role="heading" variant="title" accessibilityLanguage={phrase.language}>
              {phrase.text}
            </Text>
            <Text variant="caption" color="foreground-secondary">
              {t('result.order.instruction')}
            </Text>
          </View>
        ) : (
          <StateMessage
            icon="restaurant-outline"
            title={t('result.order.emptyTitle')}
            message={t('result.order.emptyMessage')}
            action={{ label: t('result.order.backToMenu'), onPress: navigateBack }}
          />
        )}
        <ListSection>
          {getOrderedItems(scan).map((item) => (
            <OrderedDish key={item.id} item={item} />
          ))}
        </ListSection>
      </ScreenScrollView>
      {orderTotal && <OrderSummary orderTotal={orderTotal} />}
    </Screen>
  );
}
