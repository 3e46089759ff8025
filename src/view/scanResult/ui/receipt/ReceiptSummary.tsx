import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPaymentAmount } from '~/entity/scan';
import { YouPayBadge } from '~/feature/quote';
import { Card, Text } from '~/shared/ui';

import { ReceiptWarning } from './ReceiptWarning';
import { useOpenScan } from '../../model/ScanContext';
import { CaptionedPrice } from '../CaptionedPrice';
import { EditableLine } from '../EditableLine';
import { PhotoButton } from '../photo/PhotoButton';
import { ScanImage } from '../photo/ScanImage';

export function ReceiptSummary(): ReactNode {
  const { t } = useTranslation();
  const { scan, quote } = useOpenScan();
  const amount = getPaymentAmount(scan);
  const label = scan.totals.total ? t('result.totals.total') : t('result.itemSum');
  return (
    <>
      <Card className="flex-row items-center gap-3 p-4">
        <View className="flex-1 items-start gap-0.5">
          <EditableLine lineId="total" className="self-stretch">
            {amount ? (
              <CaptionedPrice label={label} amount={amount} />
            ) : (
              <Text aria-label={t('result.noTotal')} variant="display" color="foreground-secondary">
                —
              </Text>
            )}
          </EditableLine>
          {amount && quote && <YouPayBadge showsRuleName amount={amount} quote={quote} />}
        </View>
        {scan.photo && (
          <PhotoButton className="h-[92px] w-[68px] rounded-xl border border-border">
            <ScanImage uri={scan.photo.uri} />
          </PhotoButton>
        )}
      </Card>
      <ReceiptWarning />
    </>
  );
}
