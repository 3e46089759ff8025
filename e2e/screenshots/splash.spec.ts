import { readFileSync } from 'node:fs';

import { test } from '@playwright/test';

import { PALETTE } from '../../src/shared/theme/palette';
import { captureState } from '../support/captureState';

// The operating system draws the splash screen, so this page repeats its image and colour.
test('splash', async ({ page }) => {
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${PALETTE.light.brand}">
      <img width="200" src="data:image/png;base64,${readFileSync('assets/splash.png', 'base64')}">
    </body>`);
  await captureState(page, 'app-splash');
});
