import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openApp } from '../support/openApp';
import { pickSamplePhoto, scanSamplePhoto } from '../support/scanPhoto';

test('start, review, uploading and network error', async ({ page }) => {
  await openApp(page, '/scan', { usage: { aiScans: 1 } });
  await page.getByText('$6.48').waitFor();
  await captureState(page, 'scan-start');

  await pickSamplePhoto(page, 'menu');
  await captureState(page, 'scan-review');

  const pendingUpload = new Promise((resolve) => page.route('**/scan', resolve));
  await page.getByRole('button', { name: 'Read prices' }).click();
  await captureState(page, 'scan-uploading');

  await (await pendingUpload).abort();
  await page.getByText('No connection').waitFor();
  await captureState(page, 'scan-network-error');
});

test('quota used and offline', async ({ page, context }) => {
  await openApp(page, '/scan', { usage: { aiScans: 3 } });
  await page.getByText('$6.48').waitFor();
  await captureState(page, 'scan-quota-used');

  await context.setOffline(true);
  await page.getByText('AI Photo needs a connection').waitFor();
  await captureState(page, 'scan-offline');
});

test('camera denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openApp(page, '/scan');
  await page.getByText('Camera access is off').waitFor();
  await captureState(page, 'scan-camera-denied');
});

for (const [scenario, stateName] of [
  ['dailyLimit', 'scan-daily-limit'],
  ['noPrices', 'scan-unreadable'],
  ['serverError', 'scan-server-error'],
]) {
  test(stateName, async ({ page }) => {
    await openApp(page, '/scan', { devSettings: { scenario } });
    await scanSamplePhoto(page, 'receipt');
    await page.getByText("This scan wasn't counted").waitFor();
    await captureState(page, stateName);
  });
}
