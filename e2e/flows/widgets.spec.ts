import { expect, test } from '@playwright/test';

import { openApp } from '../support/openApp';

test('dragging a pair publishes the new order to the widgets', async ({ page }) => {
  await openApp(page, '/widgets', { settings: { widgetPairs: ['EURUSD', 'GBPUSD'] } });
  await page.getByRole('tab', { name: 'Pairs' }).click();
  await page.getByRole('button', { name: 'Reorder EUR → USD' }).hover();
  const lastHandle = page.getByRole('button', { name: 'Reorder GBP → USD' });
  const { x, y, height } = await lastHandle.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 20, y + height, { steps: 30 });
  await expect.poll(async () => (await lastHandle.boundingBox()).y).toBeLessThan(y);
  await page.mouse.up();

  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('widgetSnapshot')).pairs))
    .toMatchObject([{ from: 'GBP' }, { from: 'EUR' }]);
});
