import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@core/money/formatAmount';
import { useLocale } from '~/shared/i18n';
import { Banner } from '~/shared/ui';

import { useOpenScan } from '../../model/ScanContext';
import { openLineEditor } from '../../model/scanRoutes';
import { useReceiptCheck } from '../../model/useReceiptCheck';

/** Says that the total is missing, or by how much it differs from the lines. */
export function ReceiptWarning(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { id, pair, totals } = useOpenScan().scan;
  const difference = useReceiptCheck()?.difference;

  if (!totals.total) {
    const action = { label: t('result.addAmount'), onPress: () => openLineEditor(id, 'total') };
    return <Banner icon="alert-circle-outline" message={t('result.noTotal')} action={action} />;
  }
  if (!difference || difference.eq(0)) return null;

  const amount = formatAmount(difference.abs(), pair.from, locale);
  const messageKey = difference.gt(0) ? 'result.totalAboveLines' : 'result.totalBelowLines';
  return <Banner icon="alert-circle-outline" message={t(messageKey, { amount })} />;
}
