import type { Page } from '@playwright/test';

/** Matches the backend's `/history` and not the History tab. */
export const HISTORY_URL_PATTERN = /\/history\?pair=/;

export function getChart(page: Page) {
  return page.getByRole('img', { name: /^Chart of/ });
}

export async function getChartCenter(page: Page) {
  await getChart(page).locator('svg').first().waitFor();
  const { x, y, width, height } = await getChart(page).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the centre of the chart and drags by `offsetX` without releasing. */
export async function dragOnChart(page: Page, offsetX: number) {
  const { x, y } = await getChartCenter(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y, { steps: 4 });
}
