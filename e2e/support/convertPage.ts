import type { Page } from '@playwright/test';

export function getRow(page: Page, code: string) {
  return page.getByTestId(`row-${code}`);
}

export async function openRowMenu(page: Page, code: string) {
  await getRow(page, code).hover();
  await page.mouse.down();
  await page.getByText('Set as base').waitFor();
  await page.mouse.up();
}

export async function pressKeys(page: Page, keys: Iterable<string>) {
  for (const name of keys) await page.getByRole('button', { name, exact: true }).click();
}
