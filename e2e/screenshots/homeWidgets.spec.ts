import { expect, test } from '@playwright/test';

import { WIDGET_KINDS, WIDGETS } from '../../core/widget/widgetCatalog';
import { loadWidgetDrawer } from '../../test/widgets/pictures/loadWidgetDrawer';
import { showWidgets } from '../../test/widgets/pictures/showWidgets';

const WALLPAPERS = { light: '#B9D3C6', dark: '#24332C' };

/** The smallest frames that Android's widgets can be resized to. */
const ANDROID_FRAMES = {
  small: { width: 130, height: 150 },
  medium: { width: 276, height: 150 },
  large: { width: 276, height: 310 },
};

const STATES = {
  pro: {},
  'long-values-german': {
    locale: 'de-DE',
    homeCurrency: 'IDR',
    pairCodes: ['KWDIRR', 'IRRKWD', 'EURIDR', 'IDRGBP', 'USDIRR', 'VNDIDR', 'MXNKWD', 'XOFIDR'],
    feesByPairCode: { KWDIRR: { feePct: '2.5' } },
    keys: [...'1250.5', 'nextPage', 'nextPage', 'nextPage', 'nextPage'],
  },
  'locked-german': { locale: 'de-DE', isPro: false },
  'no-history-japanese': {
    locale: 'ja-JP',
    hasHistory: false,
    pairCodes: ['USDJPY', 'EURJPY', 'GBPJPY'],
    homeCurrency: 'JPY',
  },
  'no-rates': { rates: null },
};

function listWidgets(platform, scheme) {
  const sizes = ['small', 'medium', 'large'];
  if (platform === 'ios' && scheme === 'dark') sizes.push('circular', 'rectangular', 'inline');
  return sizes.flatMap((size) =>
    WIDGET_KINDS.filter((kind) => WIDGETS[kind].sizes.includes(size)).map((kind) => ({
      kind,
      size,
      scheme,
      ...(platform === 'android' && ANDROID_FRAMES[size]),
    }))
  );
}

test.use({ viewport: { width: 1640, height: 600 }, deviceScaleFactor: 2 });

for (const platform of ['ios', 'android']) {
  for (const [stateName, options] of Object.entries(STATES)) {
    const pictureName = `widgets-${platform}-${stateName}`;
    test(pictureName, async ({ page }) => {
      const drawWidgets = await loadWidgetDrawer();
      const homeScreens = [];
      for (const [scheme, wallpaper] of Object.entries(WALLPAPERS)) {
        const widgets = await drawWidgets(platform, listWidgets(platform, scheme), options);
        homeScreens.push(
          `<div style="display:flex;flex-wrap:wrap;gap:20px;padding:24px;background:${wallpaper}">${widgets.join('')}</div>`
        );
      }

      await showWidgets(page, homeScreens.join(''));
      await page.screenshot({ path: `screenshots/${pictureName}.png`, fullPage: true });

      const clippedWidgetTexts = await page
        .locator('.widget')
        .evaluateAll((widgets) =>
          widgets
            .filter(
              (widget) =>
                widget.scrollHeight > widget.clientHeight || widget.scrollWidth > widget.clientWidth
            )
            .map((widget) => widget.textContent)
        );
      expect(clippedWidgetTexts).toEqual([]);
    });
  }
}
