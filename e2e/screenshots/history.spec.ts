import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openTab, saveConversion, saveSampleScan, swipeRowOpen } from '../support/historyPage';
import { openApp } from '../support/openApp';

const TOAST_DURATION_MS = 3500;
const FOUR_DAYS_MS = 4 * 24 * 60 * 60 * 1000;
const convertInput = { currencyCode: 'EUR', amount: '120' };

test('empty, ad and empty filter', async ({ page }) => {
  await openApp(page, '/history', { convertInput });
  await page.getByText('Nothing saved yet').waitFor();
  await captureState(page, 'history-empty');

  await saveConversion(page);
  await openTab(page, 'History');
  await page.waitForTimeout(TOAST_DURATION_MS);
  await captureState(page, 'history-ad');

  await openTab(page, 'Receipts');
  await captureState(page, 'history-empty-filter');
});

test('list, swipe, undo and conversion detail', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() - FOUR_DAYS_MS);
  await openApp(page, '/', {
    convertInput,
    rules: [{ from: 'EUR', to: 'USD', name: 'Visa card', feePct: '2.5' }],
    devSettings: { subscription: 'yearly' },
  });
  await saveSampleScan(page, 'Receipt');
  await saveConversion(page);
  await page.clock.fastForward(FOUR_DAYS_MS);
  await saveSampleScan(page, 'Tag');
  await saveSampleScan(page, 'Menu');
  await openTab(page, 'History');
  await page.waitForTimeout(TOAST_DURATION_MS);
  await captureState(page, 'history-list');

  await page.getByRole('button', { name: 'EUR to USD' }).click();
  await captureState(page, 'history-conversion-detail');

  await page.getByRole('button', { name: 'Back' }).click();
  await swipeRowOpen(page, 'EUR to USD');
  await captureState(page, 'history-swipe');

  await page.getByRole('button', { name: 'Delete' }).click();
  await captureState(page, 'history-undo');
});
