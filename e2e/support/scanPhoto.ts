import type { Page } from '@playwright/test';

const SAMPLES_DIRECTORY = `${__dirname}/../../dev/samples`;

/** Picks a sample photo from the library on the Scan tab, and waits for the review screen. */
export async function pickSamplePhoto(page: Page, sampleName: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(`${SAMPLES_DIRECTORY}/${sampleName}.jpg`);
  await page.getByText('What is it?').waitFor();
}

export async function scanSamplePhoto(page: Page, sampleName: string) {
  await pickSamplePhoto(page, sampleName);
  await page.getByRole('button', { name: 'Read prices' }).click();
}
