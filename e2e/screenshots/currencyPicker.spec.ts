import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openApp } from '../support/openApp';

test('sections, results and no match', async ({ page }) => {
  await openApp(page, '/add-currency');
  await page.getByText(/^CHF.\d/).waitFor();
  await captureState(page, 'picker-sections');

  await page.getByRole('searchbox').fill('franc');
  await captureState(page, 'picker-results');

  await page.getByRole('searchbox').fill('doubloon');
  await captureState(page, 'picker-no-match');
});
