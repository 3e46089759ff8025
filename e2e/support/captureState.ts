import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { TYPOGRAPHY } from '../../src/shared/theme/typography';

const OUTPUT_DIRECTORY = 'screenshots';
/** Outlasts the app's transitions and the layout passes after a resize. */
const SETTLE_FRAME_COUNT = 24;
/** In em. */
const INTER_X_HEIGHT = 0.546;

const DEFAULT_VARIANT = {
  name: 'light',
  colorScheme: 'light',
  locale: 'en-US',
  width: 390,
  height: 844,
  textScale: 1,
};
const VARIANTS = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, name: 'narrow-german', locale: 'de-DE', width: 320, height: 640 },
  { ...DEFAULT_VARIANT, name: 'wide-japanese', colorScheme: 'dark', locale: 'ja-JP', width: 430 },
  { ...DEFAULT_VARIANT, name: 'large-text', textScale: 2 },
];

/** `font-size-adjust` also scales text whose size is an inline style, as a phone does. */
function createTextScaleRule(selector, { lineHeight, maxScale }, textScale) {
  const scale = Math.min(textScale, maxScale);
  return `body ${selector} { font-size-adjust: ${INTER_X_HEIGHT * scale} !important; line-height: ${lineHeight * scale}px }`;
}

/** Approximates the system text size. A `maxFontSizeMultiplier` on a single element is ignored. */
function createTextScaleCss(textScale) {
  if (textScale === 1) return '';
  return [
    `body { --font-scale: ${textScale} }`,
    createTextScaleRule('input', TYPOGRAPHY.amount, textScale),
    ...Object.entries(TYPOGRAPHY).map(([name, style]) =>
      createTextScaleRule(`.text-${name}`, style, textScale)
    ),
  ].join('\n');
}

/** Counts frames instead of milliseconds, so that a loaded machine still finishes each layout pass. */
function waitForLayout(page: Page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, SETTLE_FRAME_COUNT);
}

async function applyVariant(page: Page, { colorScheme, locale, width, height, textScale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(
    ([language, css]) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets = [styleSheet];
      Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
      window.dispatchEvent(new Event('languagechange'));
      visualViewport.dispatchEvent(new Event('resize'));
    },
    [locale, createTextScaleCss(textScale)]
  );
  await waitForLayout(page);
}

/** Saves the current screen in each variant, and all variants side by side as `<stateName>.png`. */
export async function captureState(page: Page, stateName: string) {
  const screenshots = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    screenshots.push(
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${stateName}.png` })
    );
  }
  await applyVariant(page, DEFAULT_VARIANT);

  const join = { across: VARIANTS.length, shim: 4, background: '#8A948F', halign: 'centre' };
  await sharp(screenshots, { join }).toFile(`${OUTPUT_DIRECTORY}/${stateName}.png`);
}
