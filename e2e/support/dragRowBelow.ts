import { expect, type Page } from '@playwright/test';

const LIFT_TIMEOUT_MS = 2000;

/** Drags the row whose handle is named `handleName` below that of `targetHandleName`. */
export async function dragRowBelow(page: Page, handleName: string, targetHandleName: string) {
  const handle = page.getByRole('button', { name: handleName });
  const targetHandle = page.getByRole('button', { name: targetHandleName });
  const restingBox = await handle.boundingBox();

  // The list ignores a touch until it has measured its rows. A lifted row is scaled up.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await handle.boundingBox()).width, { timeout: LIFT_TIMEOUT_MS })
      .toBeGreaterThan(restingBox.width);
  }).toPass();

  const { x, y, width, height } = await targetHandle.boundingBox();
  await page.mouse.move(x + width / 2, y + height, { steps: 30 });
  await expect.poll(async () => (await targetHandle.boundingBox()).y).toBeLessThan(y);
  await page.mouse.up();
}
