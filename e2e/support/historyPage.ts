import type { Page } from '@playwright/test';

import { pickSamplePhoto } from './scanPhoto';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

export async function saveConversion(page: Page) {
  await openTab(page, 'Convert');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

/** Scans and saves the sample photo of `kindName`: Tag, Receipt or Menu. */
export async function saveSampleScan(page: Page, kindName: string) {
  await openTab(page, 'Scan');
  await pickSamplePhoto(page, kindName.toLowerCase());
  await page.getByRole('tab', { name: kindName, exact: true }).click();
  await page.getByRole('button', { name: 'Read prices' }).click();
  if (kindName === 'Menu') await page.getByRole('button', { name: /Add one .*ramen/ }).dblclick();
  await page.getByRole('button', { name: /^Save( to History)?$/ }).click();
  await page.getByRole('button', { name: 'Saved' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
}

export async function swipeRowOpen(page: Page, name: string) {
  const { x, y, width, height } = await page.getByRole('button', { name }).boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
