import type { ReactNode } from 'react';

import { YouPayBadge } from '~/feature/quote';

import { useConvertState } from '../../model/ConvertStateContext';

export function RowPayment({ code }: { code: string }): ReactNode {
  const { base, status, quotesByCode } = useConvertState();
  const quote = quotesByCode[code];
  return status === 'valid' && quote?.rule && <YouPayBadge amount={base.amount} quote={quote} />;
}
