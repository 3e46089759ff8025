import type { ReactNode } from 'react';

import { YouPayBadge } from '~/feature/quote';
import { Card } from '~/shared/ui';

import { useOpenScan } from '../../model/ScanContext';
import { CaptionedPrice } from '../CaptionedPrice';
import { EditableLine } from '../EditableLine';

export function TagSummary(): ReactNode {
  const { scan, quote } = useOpenScan();
  const [item] = scan.items;
  if (!item) return null;

  return (
    <Card className="items-center gap-1 p-5">
      <EditableLine lineId={item.id} className="items-center self-stretch">
        <CaptionedPrice label={item.label} amount={item.amount} align="center" />
      </EditableLine>
      {quote && <YouPayBadge showsRuleName amount={item.amount} quote={quote} />}
    </Card>
  );
}
