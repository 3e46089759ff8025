import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openApp } from '../support/openApp';

const EIGHT_PAIRS = [
  'EURUSD',
  'USDJPY',
  'GBPUSD',
  'USDTHB',
  'USDMXN',
  'USDKRW',
  'USDIDR',
  'XAUUSD',
];

test('settings-widgets-preview', async ({ page }) => {
  await openApp(page, '/widgets');
  await page.getByText(/[▲▼]/).first().waitFor();
  await captureState(page, 'settings-widgets-preview');
});

test('settings-widgets-keypad', async ({ page }) => {
  await openApp(page, '/widgets', { rules: [{ from: 'EUR', to: 'USD', feePct: '2.5' }] });
  await page.getByRole('button', { name: '7', exact: true }).click();
  await page.getByRole('button', { name: 'Unlock with Pro' }).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-widgets-keypad');
});

test('settings-widgets-pairs', async ({ page }) => {
  await openApp(page, '/widgets');
  await page.getByRole('tab', { name: 'Pairs' }).click();
  await captureState(page, 'settings-widgets-pairs');

  await page.getByRole('button', { name: 'Add pair' }).click();
  await page.getByText('Euro', { exact: true }).filter({ visible: true }).first().click();
  await page.getByText('already in your list').waitFor();
  await captureState(page, 'settings-widgets-new-pair');
});

test('settings-widgets-pairs-full', async ({ page }) => {
  await openApp(page, '/widgets', { settings: { widgetPairs: EIGHT_PAIRS } });
  await page.getByRole('tab', { name: 'Pairs' }).click();
  await captureState(page, 'settings-widgets-pairs-full');
});

test('settings-widgets-steps', async ({ page }) => {
  await openApp(page, '/widgets');
  await page.getByRole('tab', { name: 'Set up' }).click();
  await captureState(page, 'settings-widgets-steps');
});
