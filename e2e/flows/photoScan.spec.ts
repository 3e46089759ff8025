import { expect, test } from '@playwright/test';

import { openApp } from '../support/openApp';
import { scanSamplePhoto } from '../support/scanPhoto';

/** Opens the Scan tab on the real backend, with a fresh snapshot so that the amounts are literal. */
function openScanTab(page) {
  const rates = {
    base: 'USD',
    rates: { USD: 1, EUR: 0.8, JPY: 100 },
    rateDates: {},
    fetchedAt: new Date().toISOString(),
  };
  return openApp(page, '/scan', { backend: 'real', rates });
}

async function expectLines(page, lineNames) {
  for (const name of lineNames) await expect(page.getByRole('button', { name })).toBeVisible();
}

test('Acceptance check 7: a receipt photo shows its items and totals in both currencies', async ({
  page,
}) => {
  await openScanTab(page);

  await scanSamplePhoto(page, 'receipt');

  await expectLines(page, [
    /Tagliatelle .* €26\.00 \$32\.50/,
    'Insalata mista €7.50 $9.38',
    'Subtotal €44.00 $55.00',
    'Tax €4.40 $5.50',
    'Tip €4.00 $5.00',
    'Total Adds up €52.40 $65.50',
  ]);
});

test('Acceptance check 6: a Japanese menu photo is translated without a hint', async ({ page }) => {
  await openScanTab(page);

  await scanSamplePhoto(page, 'menu');

  await expectLines(page, [
    /ramen 醤油ラーメン \$9\.80 ¥980/i,
    /chicken.* 鶏の唐揚げ \$6\.50 ¥650/i,
    /Green tea 緑茶 \$3\.00 ¥300/i,
  ]);
});

test('a saved scan keeps its order and its photo after a restart', async ({ page }) => {
  await openScanTab(page);
  await scanSamplePhoto(page, 'menu');
  await page.getByRole('button', { name: /Add one .*ramen/i }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Saved to History').waitFor();

  await page.reload();
  await page.getByRole('button', { name: 'Show order (1) $9.80' }).click();

  await expect(page.getByRole('img', { name: 'The name as printed in the photo' })).toBeVisible();
});
