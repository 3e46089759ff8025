import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from '../findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dev/samples');
const JPEG_QUALITY = 80;
const VIEWPORTS = {
  tag: { width: 1200, height: 900 },
  receipt: { width: 900, height: 1200 },
  menu: { width: 1400, height: 960 },
};

/** Renders each HTML scene of this directory to a JPEG. Requires the Noto CJK and DejaVu fonts. */
async function generateSamples(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [name, viewport] of Object.entries(VIEWPORTS)) {
    const page = await browser.newPage({ viewport });
    await page.goto(pathToFileURL(path.join(__dirname, `${name}.html`)).href);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.jpg`),
      quality: JPEG_QUALITY,
    });
  }
  await browser.close();
}

void generateSamples();
