import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { YouPayBadge } from '~/feature/quote';
import { ActionBar } from '~/shared/ui';

import { useOpenScan } from '../../model/ScanContext';
import { CaptionedPrice } from '../CaptionedPrice';
import { SaveButton } from '../SaveButton';

export function OrderSummary({ orderTotal }: { orderTotal: Big }): ReactNode {
  const { t } = useTranslation();
  const { quote } = useOpenScan();
  return (
    <ActionBar>
      <View className="w-full flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pb-1 pl-1">
        <View accessible className="max-w-full">
          <CaptionedPrice label={t('result.totals.total')} amount={orderTotal} variant="title" />
        </View>
        {quote && <YouPayBadge amount={orderTotal} quote={quote} />}
      </View>
      <SaveButton className="w-full" />
    </ActionBar>
  );
}
