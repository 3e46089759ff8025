import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openApp } from '../support/openApp';

const convertInput = { currencyCode: 'JPY', amount: '4800' };
const cardRule = {
  from: 'JPY',
  to: 'USD',
  name: 'Visa card',
  feePct: '2.5',
  flatFee: '110',
  isFixedRateInverted: true,
};
const boothRule = {
  from: 'JPY',
  to: 'USD',
  name: 'Airport booth',
  fixedRate: '148',
  isFixedRateInverted: true,
  isActive: false,
};
const euroRule = { from: 'EUR', to: 'USD', feePct: '1.75' };

for (const [stateName, options] of [
  ['rules-empty', {}],
  ['rules-list', { rules: [cardRule], settings: { lastSourceCurrency: 'THB' } }],
  [
    'rules-comparison',
    { rules: [cardRule, boothRule, euroRule], devSettings: { subscription: 'yearly' } },
  ],
  ['rules-paused', { rules: [euroRule, cardRule], devSettings: { subscription: 'expired' } }],
]) {
  test(stateName, async ({ page }) => {
    await openApp(page, '/rules', { convertInput, ...options });
    await page.getByRole('button', { name: 'Add rule' }).waitFor();
    await captureState(page, stateName);
  });
}

test('sheet, reversed rate and field errors', async ({ page }) => {
  await openApp(page, '/rule-editor?pair=JPYUSD', { convertInput, rules: [cardRule] });
  await page.getByText('at market').waitFor();
  await captureState(page, 'rules-sheet');

  await page.getByLabel('Fixed rate').fill('0.0068');
  await captureState(page, 'rules-reversed-rate');

  await page.getByLabel('Fixed rate').fill('0');
  await page.getByLabel('Fee', { exact: true }).fill('25');
  await page.getByRole('button', { name: 'Save rule' }).click();
  await captureState(page, 'rules-field-errors');
});

test('breakdown', async ({ page }) => {
  await openApp(page, '/', {
    convertInput,
    rules: [{ ...boothRule, ...cardRule, isActive: true }],
  });
  await page.getByRole('button', { name: /^You pay/ }).click();
  await page.getByText('Edit rule').waitFor();
  await captureState(page, 'rules-breakdown');
});
