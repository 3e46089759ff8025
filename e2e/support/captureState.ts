import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { TYPOGRAPHY } from '../../src/shared/theme/typography';

const OUTPUT_DIRECTORY = 'screenshots';
/** Outlasts the app's transitions and the layout passes after a resize. */
const SETTLE_TIME_MS = 400;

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

/** Approximates the system text size, which a browser does not have. */
function createTextScaleCss(textScale) {
  if (textScale === 1) return '';
  const rules = Object.entries(TYPOGRAPHY).map(([name, { fontSize, lineHeight, maxScale }]) => {
    const scale = Math.min(textScale, maxScale);
    return `body .text-${name} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px }`;
  });
  return rules.join('\n');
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
    },
    [locale, createTextScaleCss(textScale)]
  );
  await page.waitForTimeout(SETTLE_TIME_MS);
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
