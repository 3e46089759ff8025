import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openApp } from '../support/openApp';

test('settings-watch-preview', async ({ page }) => {
  await openApp(page, '/watch');
  await page.getByText(/[▲▼]/).waitFor();
  await captureState(page, 'settings-watch-preview');

  await page.getByRole('button', { name: 'Unlock with Pro' }).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-watch-trend');
});

test('settings-watch-pro', async ({ page }) => {
  await openApp(page, '/watch', {
    devSettings: { subscription: 'yearly' },
    settings: { widgetPairs: ['USDJPY'] },
    rules: [{ from: 'USD', to: 'JPY', feePct: '2.5' }],
  });
  await page.getByText('You pay').waitFor();
  await captureState(page, 'settings-watch-pro');
});

test('settings-watch-no-rates', async ({ page }) => {
  await page.route('**/rates', (route) => route.abort());
  await openApp(page, '/watch');
  await page.getByRole('heading', { name: 'No rates yet' }).waitFor();
  await captureState(page, 'settings-watch-no-rates');
});

test('settings-watch-steps', async ({ page }) => {
  await openApp(page, '/watch');
  await page.getByRole('tab', { name: 'Set up' }).click();
  await captureState(page, 'settings-watch-steps');
});
