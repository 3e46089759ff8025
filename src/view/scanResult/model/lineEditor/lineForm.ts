import type Big from 'big.js';

import { formatEditableDecimal } from '@core/money/formatDecimal';
import { parseAmountInput } from '@core/money/parseAmountInput';
import { roundAmount } from '@core/money/roundAmount';

import type { LineValues, ScanLine } from './scanLines';

export interface LineFields {
  label: string;
  translatedLabel: string;
  amount: string;
  /** The decimal pad has no minus key. */
  isNegative: boolean;
}

/** Pads `amount` to the currency's decimals, but drops none of its own. */
function formatMagnitude(amount: Big, currencyCode: string, locale: string): string {
  const magnitude = amount.abs();
  const paddedText = roundAmount(magnitude, currencyCode);
  return formatEditableDecimal(magnitude.eq(paddedText) ? paddedText : magnitude.toFixed(), locale);
}

export function getLineFields(line: ScanLine, currencyCode: string, locale: string): LineFields {
  const item = line.type === 'item' ? line.item : null;
  return {
    label: item?.label ?? '',
    translatedLabel: item?.translatedLabel ?? '',
    amount: line.amount ? formatMagnitude(line.amount, currencyCode, locale) : '',
    isNegative: line.amount?.lt(0) ?? false,
  };
}

export function parseSignedAmount(
  fields: Pick<LineFields, 'amount' | 'isNegative'>,
  locale: string
): Big | null {
  const magnitude = parseAmountInput(fields.amount, locale);
  return magnitude && fields.isNegative ? magnitude.neg() : magnitude;
}

/** Returns `null` when `fields.amount` is not a number. */
export function parseLineFields(fields: LineFields, locale: string): LineValues | null {
  const amount = parseSignedAmount(fields, locale);
  if (!amount) return null;
  return {
    label: fields.label.trim(),
    translatedLabel: fields.translatedLabel.trim() || null,
    amount,
  };
}
