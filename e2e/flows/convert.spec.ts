import { expect, test } from '@playwright/test';

import { getRow, openRowMenu, pressKeys } from '../support/convertPage';
import { dragRowBelow } from '../support/dragRowBelow';
import { openApp } from '../support/openApp';

const FAVORITES = ['USD', 'EUR', 'JPY'];

test.beforeEach(({ page }) => openApp(page, '/', { favorites: FAVORITES }));

test('typing replaces the tapped amount', async ({ page }) => {
  await getRow(page, 'USD').getByText('$108.70').click();

  await page.keyboard.type('25');

  await expect(page.getByRole('textbox')).toHaveValue('25');
  await expect(getRow(page, 'EUR')).toContainText('€23.00');
});

test('typing continues in the next tapped row', async ({ page }) => {
  await getRow(page, 'USD').click();
  await page.keyboard.type('25');

  await getRow(page, 'JPY').click();
  await page.keyboard.type('1513');

  await expect(getRow(page, 'USD')).toContainText('$10.00');
});

test('typing continues after the 000 key', async ({ page }) => {
  await getRow(page, 'JPY').click();
  await page.keyboard.type('4');

  await pressKeys(page, ['000']);
  await page.keyboard.type('5');

  await expect(page.getByRole('textbox')).toHaveValue('40005');
});

test('the amount and the base row survive a reload', async ({ page, context }) => {
  await getRow(page, 'JPY').click();

  await page.keyboard.type('4800');

  // A second page reloads until the first has copied its database to IndexedDB.
  const reloadedPage = await context.newPage();
  await expect(async () => {
    await reloadedPage.goto('/');
    const baseRow = getRow(reloadedPage, 'JPY');
    expect(await baseRow.textContent()).toContain('¥4,800');
    expect(await baseRow.getByRole('button').getAttribute('aria-selected')).toBe('true');
  }).toPass();
});

test('the calculator leaves the base row and a result visible at 320 × 640', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });

  await page.getByRole('switch', { name: 'Calculator' }).click();
  await pressKeys(page, '25×4');

  await expect(getRow(page, 'EUR')).toBeInViewport({ ratio: 1 });
  await expect(getRow(page, 'USD')).toBeInViewport({ ratio: 1 });
});

test('dragging a handle reorders the rows', async ({ page }) => {
  await dragRowBelow(page, 'Reorder USD', 'Reorder JPY');

  await expect(page.getByTestId(/^row-/)).toHaveText([/^EUR/, /^JPY/, /^USD/]);
});

test('the row menu leads on to the chart of its currency', async ({ page }) => {
  await openRowMenu(page, 'JPY');

  await pressKeys(page, ['Show chart']);

  await expect(page.getByRole('button', { name: 'Convert from: JPY' })).toBeVisible();
});
