import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { WIDGET_KINDS, WIDGETS } from '@core/widget/widgetCatalog';

import { loadWidgetDrawer } from './loadWidgetDrawer';
import { showWidgets } from './showWidgets';
import { findChromium } from '../../../scripts/findChromium';

/** Draws the images of Android's widget picker from the real widget trees. */
async function generatePickerPreviews() {
  const drawWidgets = await loadWidgetDrawer();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  for (const kind of WIDGET_KINDS) {
    const [html] = await drawWidgets('android', [
      { kind, size: WIDGETS[kind].sizes[0], scheme: 'light' },
    ]);
    await showWidgets(page, html);
    const screenshot = await page.locator('.widget').screenshot({ omitBackground: true });
    await sharp(screenshot).png({ palette: true }).toFile(`assets/widgets/${kind}.png`);
  }
  await browser.close();
}

void generatePickerPreviews();
