import Big from 'big.js';
import { mapValues } from 'es-toolkit';

import { checkReceiptTotal } from '../checkReceiptTotal';

function checkReceipt(itemAmounts, printedTotals) {
  const totals = mapValues(printedTotals, (amount) => new Big(amount));
  return checkReceiptTotal(
    itemAmounts.map((amount) => new Big(amount)),
    { subtotal: null, tax: null, tip: null, total: null, ...totals }
  );
}

it.each([
  ['added tax and a tip', [26, 18], { tax: 4.4, tip: 4, total: 52.4 }, '0', false],
  ['included tax', [0.1, 0.2], { tax: 0.05, total: 0.3 }, '0', true],
  ['a discount', [10, -2], { total: 8 }, '0', false],
  ['a subtotal instead of items', [], { subtotal: 10, tax: 1, total: 11 }, '0', false],
  ['a missing line', [26, 11], { tax: 4.4, tip: 4, total: 52.4 }, '7', false],
  ['gross items and a net subtotal', [11], { subtotal: 10, tax: 1, total: 11 }, '0', true],
  ['a misread item near the tax', [10.9], { subtotal: 10, tax: 1, total: 11 }, '-0.9', false],
  ['a surplus line', [10, 5], { total: 10 }, '-5', false],
])('checks a receipt with %s', (_, itemAmounts, totals, difference, isTaxIncluded) => {
  const check = checkReceipt(itemAmounts, totals);

  expect(check).toEqual({ difference: new Big(difference), isTaxIncluded });
});

it.each([
  ['a total', [10], { subtotal: 10 }],
  ['lines', [], { total: 10 }],
])('has no verdict without %s', (_, itemAmounts, totals) => {
  expect(checkReceipt(itemAmounts, totals)).toBeNull();
});
