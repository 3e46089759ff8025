import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openApp } from '../support/openApp';

const SLOW_STORE = { storeLatencyMs: 15_000 };

test('loading and purchasing', async ({ page }) => {
  await openApp(page, '/paywall', { devSettings: SLOW_STORE });
  await page.getByRole('progressbar').first().waitFor();
  await captureState(page, 'paywall-loading');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureState(page, 'paywall-purchasing');
});

test('plans and nothing to restore', async ({ page }) => {
  await openApp(page, '/paywall?feature=longCharts');
  await page.getByText('Yearly').waitFor();
  await captureState(page, 'paywall-plans');

  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByText('Nothing to restore').waitFor();
  await captureState(page, 'paywall-nothing-to-restore');
});

for (const [purchaseOutcome, text] of [
  ['pending', 'waiting for approval'],
  ['failed', "didn't go through"],
  ['purchased', 'Welcome to Pro'],
]) {
  test(purchaseOutcome, async ({ page }) => {
    await openApp(page, '/paywall', { devSettings: { purchaseOutcome } });
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByText(text).waitFor();
    await captureState(page, `paywall-${purchaseOutcome}`);
  });
}

test('no plans', async ({ page }) => {
  await openApp(page, '/paywall?feature=aiScans', { devSettings: { hasPlans: false } });
  await page.getByText('No plans available').waitFor();
  await captureState(page, 'paywall-no-plans');
});
