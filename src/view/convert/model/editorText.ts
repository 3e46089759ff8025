import type Big from 'big.js';

import { formatEditableDecimal } from '@core/money/formatDecimal';
import { roundAmount } from '@core/money/roundAmount';

const ZERO_FRACTION_PATTERN = /\.0+$/;

function roundMagnitude(amount: Big, currencyCode: string): string {
  return roundAmount(amount.abs(), currencyCode).replace(ZERO_FRACTION_PATTERN, '');
}

/** A decimal pad has no minus key, so a negative result is edited without its sign. */
export function getInitialFieldText(amount: Big, currencyCode: string, locale: string): string {
  return formatEditableDecimal(roundMagnitude(amount, currencyCode), locale);
}

export function getInitialExpression(amount: Big, currencyCode: string): string {
  return (amount.lt(0) ? '−' : '') + roundMagnitude(amount, currencyCode);
}
