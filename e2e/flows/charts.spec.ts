import { expect, test } from '@playwright/test';

import { dragOnChart, getChart, getChartCenter, HISTORY_URL_PATTERN } from '../support/chart';
import { openApp } from '../support/openApp';

const POINTS = [
  { pair: 'USDJPY', date: '2025-03-01', rate: 150.1 },
  { pair: 'USDJPY', date: '2025-03-02', rate: 149.62 },
  { pair: 'USDJPY', date: '2025-03-03', rate: 151.3 },
];

test.describe('the crosshair', () => {
  test.use({
    timezoneId: 'Pacific/Honolulu',
    hasTouch: true,
    viewport: { width: 320, height: 568 },
  });

  test.beforeEach(async ({ page }) => {
    await page.route(HISTORY_URL_PATTERN, (route) => route.fulfill({ json: POINTS }));
    await openApp(page, '/charts?pair=USDJPY');
  });

  test('follows a drag with the rate and the calendar date', async ({ page }) => {
    await dragOnChart(page, -120);

    await expect(getChart(page)).toContainText(/150\.10\s*Mar 1, 2025/);
  });

  test('shows only while a finger rests on the chart', async ({ page }) => {
    await dragOnChart(page, 0);
    await getChart(page).getByText('149.62').waitFor();

    await page.mouse.up();

    await expect(getChart(page).getByText('149.62')).toBeHidden();
  });

  test('leaves a vertical swipe to the scroll view', async ({ page, context }) => {
    const center = await getChartCenter(page);
    const session = await context.newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [center] });
    for (const offsetY of [-30, -60, -90]) {
      const touchPoints = [{ x: center.x, y: center.y + offsetY }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }

    await expect.poll(async () => (await getChartCenter(page)).y).toBeLessThan(center.y);
  });
});

test('offline mode draws the same chart as the backend', async ({ page, context }) => {
  await openApp(page, '/charts?pair=USDJPY', {
    settings: { chartRange: '1Y' },
    devSettings: { subscription: 'yearly' },
  });
  const onlineSummary = await getChart(page).getAttribute('aria-label');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Offline mode' }).click();
  await page.getByText('A year of charts is saved').waitFor();

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Charts' }).click();

  await page.getByText('Rates from').waitFor();
  await expect(getChart(page)).toHaveAccessibleName(onlineSummary);
});
