import { expect, test } from '@playwright/test';

import { POPULAR_CURRENCY_CODES } from '@core/currency/searchCurrencies';

import { getRow, pressKeys } from '../support/convertPage';
import { openApp } from '../support/openApp';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function getSpotlightOffset(page, target) {
  const spotlightCenter = await getCenter(page.getByTestId('spotlight'));
  const targetCenter = await getCenter(target);
  return Math.hypot(spotlightCenter.x - targetCenter.x, spotlightCenter.y - targetCenter.y);
}

test('each tip spotlights its control on a small screen below the dev menu', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/', {
    favorites: POPULAR_CURRENCY_CODES,
    settings: { tipsSeen: false },
    devSettings: { isMenuHidden: false },
  });
  const targets = [
    getRow(page, 'USD'),
    page.getByLabel('Calculator'),
    page.getByRole('tab', { name: 'Scan', includeHidden: true }),
    page.getByRole('button', { name: 'Add currency', includeHidden: true }),
  ];

  for (const target of targets) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await expect.poll(() => getSpotlightOffset(page, target)).toBeLessThan(1);
    await pressKeys(page, ['Continue']);
  }

  await expect(page.getByRole('dialog')).toBeHidden();
});
