import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openTab, saveConversion, saveSampleScan, swipeRowOpen } from '../support/historyPage';
import { openApp } from '../support/openApp';

test('an entry that was swiped away is not in the exported file', async ({ page }) => {
  await openApp(page, '/');
  await saveConversion(page);
  await saveSampleScan(page, 'Receipt');
  await openTab(page, 'History');

  await swipeRowOpen(page, 'EUR to USD');
  await page.getByRole('button', { name: 'Delete' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.split('\r\n').slice(1)).toEqual([
    expect.stringContaining(',receipt,EUR,52.4,USD,56.96,'),
  ]);
});
