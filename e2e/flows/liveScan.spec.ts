import { expect } from '@playwright/test';

import { test } from '../support/cameraTest';
import { openApp } from '../support/openApp';

const RATES = {
  base: 'USD',
  rates: { USD: 1, JPY: 150 },
  rateDates: {},
  fetchedAt: new Date().toISOString(),
};

test.beforeEach(async ({ page }) => {
  const settings = { livePair: 'JPYUSD' };
  await openApp(page, '/scan?mode=live', { backend: 'real', rates: RATES, settings });
});

test('converts the tag in front of the camera', async ({ page }) => {
  await expect(page.getByRole('button', { name: '¥1,980 = $13.20' })).toBeVisible();
});

test('saves a frozen price to History under its product name', async ({ page }) => {
  await page.getByRole('button', { name: '¥1,980 = $13.20' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByText('宇治抹茶')).toBeVisible();
});
