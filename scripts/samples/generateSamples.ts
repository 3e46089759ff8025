import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from '../findChromium';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../dev/samples');
const TEST_PHOTO_DIRECTORY = path.join(__dirname, '../../server/scan/ocr/menu/__tests__/photos');
const JPEG_QUALITY = 80;
const SCENES = [
  { name: 'tag', width: 1200, height: 900, outputDirectory: SAMPLE_DIRECTORY },
  { name: 'receipt', width: 900, height: 1200, outputDirectory: SAMPLE_DIRECTORY },
  { name: 'menu', width: 1400, height: 960, outputDirectory: SAMPLE_DIRECTORY },
  { name: 'frenchMenu', width: 640, height: 420, outputDirectory: TEST_PHOTO_DIRECTORY },
  { name: 'koreanMenu', width: 640, height: 420, outputDirectory: TEST_PHOTO_DIRECTORY },
  { name: 'verticalMenu', width: 640, height: 420, outputDirectory: TEST_PHOTO_DIRECTORY },
];

/** Renders each HTML scene of this directory to a JPEG. Requires the Noto and DejaVu fonts. */
async function generateSamples(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, outputDirectory, ...viewport } of SCENES) {
    const page = await browser.newPage({ viewport });
    await page.goto(pathToFileURL(path.join(__dirname, `${name}.html`)).href);
    await page.screenshot({
      path: path.join(outputDirectory, `${name}.jpg`),
      quality: JPEG_QUALITY,
    });
  }
  await browser.close();
}

void generateSamples();
