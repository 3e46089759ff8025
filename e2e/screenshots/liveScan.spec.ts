import { test } from '../support/cameraTest';
import { captureState } from '../support/captureState';
import { openApp } from '../support/openApp';

const CARD_RULE = { from: 'JPY', to: 'USD', name: 'Visa card', feePct: '2.5' };

function openLive(page, { livePair = 'JPYUSD', ...options } = {}) {
  return openApp(page, '/scan?mode=live', { settings: { livePair }, ...options });
}

function mockRecognizedText(page, text) {
  const json = [{ text, box: { x: 0, y: 0, width: 200, height: 80 } }];
  return page.route('**/dev/recognize', (route) => route.fulfill({ json }));
}

test('searching, price found, frozen and saved', async ({ page }) => {
  await mockRecognizedText(page, '');
  await openLive(page, { usage: { liveSessions: 2 }, rules: [CARD_RULE] });
  await page.getByText('7 of 10 sessions left').waitFor();
  await captureState(page, 'live-searching');

  await mockRecognizedText(page, '1,980円');
  await page.getByText('$13.09').waitFor();
  await captureState(page, 'live-price-found');

  await page.getByText('$13.09').click();
  await captureState(page, 'live-frozen');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Saved').waitFor();
  await captureState(page, 'live-saved');
});

test('another currency during the last session', async ({ page }) => {
  await mockRecognizedText(page, '1,980円');
  await openLive(page, { livePair: 'EURUSD', usage: { liveSessions: 9 } });
  await page.getByRole('switch', { name: 'Torch' }).click();
  await page.getByText('Switch to JPY').waitFor();
  await captureState(page, 'live-other-currency');
});

test('thousands, frozen while offline', async ({ page, context }) => {
  await mockRecognizedText(page, '45');
  await openLive(page, { livePair: 'VNDUSD', rules: [{ ...CARD_RULE, from: 'VND' }] });
  await page.getByRole('switch', { name: 'Prices are in thousands' }).click();
  await page.getByText('₫45,000').click();
  await context.setOffline(true);
  await page.getByText('Rates from').waitFor();
  await captureState(page, 'live-thousands-offline');
});

test('merged cents', async ({ page }) => {
  await mockRecognizedText(page, '399');
  await openLive(page, { livePair: 'EURUSD', devSettings: { subscription: 'yearly' } });
  await page.getByRole('switch', { name: 'Last two digits are decimals' }).click();
  await captureState(page, 'live-merged-cents');
});

test('sessions used', async ({ page }) => {
  await openLive(page, { usage: { liveSessions: 10 } });
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep scanning with Pro' }).waitFor();
  await captureState(page, 'live-sessions-used');
});

test('camera error', async ({ page }) => {
  await page.route('**/dev/recognize', (route) => route.abort());
  await openLive(page);
  await page.getByText('The scanner stopped').waitFor();
  await captureState(page, 'live-camera-error');
});

test('no rates yet', async ({ page }) => {
  await page.route('**/rates', (route) => route.abort());
  await openLive(page);
  await page.getByText('No rates yet').waitFor();
  await captureState(page, 'live-no-rates');
});

test('permission request and denied', async ({ page, context }) => {
  await context.clearPermissions();
  await openLive(page);
  await page.getByText('No image leaves your phone').waitFor();
  await captureState(page, 'live-permission-request');

  // Chromium denies every permission that is not listed.
  await context.grantPermissions([]);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Camera access is off').waitFor();
  await captureState(page, 'live-denied');
});
