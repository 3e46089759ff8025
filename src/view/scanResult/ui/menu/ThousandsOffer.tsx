import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { seemsToOmitThousands } from '@core/money/omittedThousands';
import { useRateSnapshot } from '~/entity/rate';
import { setScanDraft } from '~/entity/scan';
import { Card, SwitchRow } from '~/shared/ui';

import { useOpenScan } from '../../model/ScanContext';
import { toggleThousands } from '../../model/scanEdits';

/** Appears when the prices are implausibly small, and stays while it is switched on. */
export function ThousandsOffer(): ReactNode {
  const { t } = useTranslation();
  const { scan } = useOpenScan();
  const rates = useRateSnapshot()?.rates ?? {};
  const amounts = scan.items.map((item) => item.amount);
  if (!scan.isInThousands && !seemsToOmitThousands(amounts, scan.pair.from, rates)) return null;

  return (
    <Card>
      <SwitchRow
        icon="bulb-outline"
        title={t('result.thousandsTitle')}
        subtitle={scan.isInThousands ? t('result.thousandsApplied') : t('result.thousandsOffer')}
        isOn={scan.isInThousands}
        onChange={() => setScanDraft(toggleThousands(scan))}
      />
    </Card>
  );
}
