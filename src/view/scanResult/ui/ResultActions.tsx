import type { ReactNode } from 'react';

import { getPaymentAmount } from '~/entity/scan';
import { ActionBar } from '~/shared/ui';
import { RetakeButton } from '~/widget/photoScanner';

import { ShowOrderButton } from './menu/ShowOrderButton';
import { SaveButton } from './SaveButton';
import { useOpenScan } from '../model/ScanContext';
import { replaceWithPhotoReview } from '../model/scanRoutes';

export function ResultActions(): ReactNode {
  const { scan, hasRecord } = useOpenScan();
  const orderTotal = scan.kind === 'menu' ? getPaymentAmount(scan) : null;
  if (orderTotal) {
    return (
      <ActionBar>
        <SaveButton isSecondary className="grow" />
        <ShowOrderButton orderTotal={orderTotal} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      {!hasRecord && <RetakeButton className="grow" onCapture={replaceWithPhotoReview} />}
      <SaveButton className="max-w-full grow-[20]" />
    </ActionBar>
  );
}
