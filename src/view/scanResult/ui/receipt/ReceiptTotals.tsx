import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ListSection, Text } from '~/shared/ui';

import { ReceiptLine } from './ReceiptLine';
import { useOpenScan } from '../../model/ScanContext';
import { useReceiptCheck } from '../../model/useReceiptCheck';

export function ReceiptTotals(): ReactNode {
  const { t } = useTranslation();
  const { subtotal, tax, tip, total } = useOpenScan().scan.totals;
  const check = useReceiptCheck();
  return (
    <ListSection>
      <View>
        <ReceiptLine lineId="subtotal" amount={subtotal}>
          <Text>{t('result.totals.subtotal')}</Text>
        </ReceiptLine>
        <ReceiptLine lineId="tax" amount={tax}>
          <Text>{check?.isTaxIncluded ? t('result.taxIncluded') : t('result.totals.tax')}</Text>
        </ReceiptLine>
        <ReceiptLine lineId="tip" amount={tip}>
          <Text>{t('result.totals.tip')}</Text>
        </ReceiptLine>
      </View>
      <View className="py-1">
        <ReceiptLine lineId="total" amount={total}>
          <Text variant="body-strong">{t('result.totals.total')}</Text>
          {check?.difference.eq(0) && <Badge icon="checkmark" label={t('result.addsUp')} />}
        </ReceiptLine>
      </View>
    </ListSection>
  );
}
