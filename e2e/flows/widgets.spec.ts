import { expect, test } from '@playwright/test';

import { dragRowBelow } from '../support/dragRowBelow';
import { openApp } from '../support/openApp';

test('dragging a pair publishes the new order to the widgets', async ({ page }) => {
  await openApp(page, '/widgets', { settings: { widgetPairs: ['EURUSD', 'GBPUSD'] } });
  await page.getByRole('tab', { name: 'Pairs' }).click();

  await dragRowBelow(page, 'Reorder EUR → USD', 'Reorder GBP → USD');

  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.getItem('widgetSnapshot')).pairs))
    .toMatchObject([{ from: 'GBP' }, { from: 'EUR' }]);
});
