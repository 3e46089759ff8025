import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openApp } from '../support/openApp';

for (const [stateName, path, text, options] of [
  ['settings-free', '/settings', 'See plans', { usage: { aiScans: 1, liveSessions: 3 } }],
  ['settings-pro', '/settings', 'Renews on', { devSettings: { subscription: 'yearly' } }],
  ['settings-language', '/language', 'More languages'],
  ['settings-about', '/about', 'Rates from'],
  ['app-unknown-route', '/unknown', 'This link leads nowhere'],
  ['app-error', '/history', 'Something went wrong', { sqlStatements: ['DROP TABLE scanItems'] }],
]) {
  test(stateName, async ({ page }) => {
    await openApp(page, path, options);
    await page.getByText(text).waitFor();
    await captureState(page, stateName);
  });
}
