import Big from 'big.js';

import type { PricedLine } from './ReceiptLine';

/** Below the smallest minor unit, and above the floating-point error of a sum. */
const AMOUNT_TOLERANCE = 0.0005;

export function isSameAmount(first: number, second: number): boolean {
  return Math.abs(first - second) < AMOUNT_TOLERANCE;
}

/** Adds without floating-point error, for an amount that is shown. */
export function sumExactly(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toNumber();
}

/** Many receipts print a discount without a minus sign. */
export function getSignedAmount({ role, price }: PricedLine): number {
  return role === 'discount' ? -Math.abs(price.amount) : price.amount;
}

/** Returns the amount that `digits` is without its decimal separator: 1679 gives 16.79. */
export function restoreCents(digits: number): number {
  return digits / 100;
}

/** Removes a first digit that may be a misread currency symbol. No symbol resembles a 1. */
export function removeSymbolDigit(amount: number): number {
  return Number(String(amount).replace(/^[2-9](?=[1-9]|0\.)/, ''));
}
