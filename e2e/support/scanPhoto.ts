import type { Page } from '@playwright/test';

import { openApp } from './openApp';
import { SAMPLE_SCANS } from '../../dev/backend/sampleScans';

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

/** Scans the sample photo of `kind`, answered by its sample scan with `response` merged in. */
export async function openScanResult(page, kind, { response = {}, ...appOptions } = {}) {
  await openApp(page, '/scan', appOptions);
  await page.route('**/scan', (route) =>
    route.fulfill({ json: { ...SAMPLE_SCANS[kind], ...response } })
  );
  await scanSamplePhoto(page, kind);
  await page.getByRole('button', { name: 'Save to History' }).waitFor();
}
