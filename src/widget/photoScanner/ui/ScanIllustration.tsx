import Big from 'big.js';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatAmount } from '@core/money/formatAmount';
import { useSettings } from '~/entity/settings';
import { useQuote } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';
import { PriceChip, ScanBrackets, Text } from '~/shared/ui';

const JAPANESE_MENU = {
  currencyCode: 'JPY',
  prices: { 醤油ラーメン: 980, 鶏の唐揚げ: 650, 焼き餃子: 480 },
};
const ITALIAN_MENU = {
  currencyCode: 'EUR',
  prices: { Carbonara: 12, Bruschetta: 6.5, Tiramisù: 7 },
};
/** Above this text scale the buttons need the illustration's space. */
const MAX_FONT_SCALE = 1.4;

/** Draws a foreign menu with its prices converted to the home currency at today's rate. */
export function ScanIllustration(): ReactNode {
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const { homeCurrency } = useSettings();
  const menu = homeCurrency === JAPANESE_MENU.currencyCode ? ITALIAN_MENU : JAPANESE_MENU;
  const quote = useQuote({ from: menu.currencyCode, to: homeCurrency });
  if (fontScale > MAX_FONT_SCALE) return null;

  const rate = quote?.marketRate ?? new Big(1);
  const currencyCode = quote ? homeCurrency : menu.currencyCode;
  return (
    <View aria-hidden className="max-h-[380px] grow rounded-card bg-brand p-5">
      <View className="grow items-center justify-center px-4 py-4">
        <ScanBrackets />
        <View
          className="w-full max-w-[270px] gap-2.5 rounded-sm bg-[#F3EAD6] p-4"
          style={{ transform: [{ rotate: '-2deg' }], boxShadow: '0 10px 24px rgba(0, 0, 0, 0.4)' }}>
          {Object.entries(menu.prices).map(([name, price]) => (
            <View key={name} className="flex-row items-center gap-2">
              <Text variant="body-strong" color="on-highlight" numberOfLines={1} className="flex-1">
                {name}
              </Text>
              <PriceChip price={formatAmount(rate.times(price), currencyCode, locale)} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
