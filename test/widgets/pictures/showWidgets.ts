import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

/** Inter is wider than both San Francisco and Roboto, so what fits here fits there. */
const FONT_FACES = Object.entries({ 400: '400Regular', 600: '600SemiBold' }).map(
  ([weight, face]) => {
    const font = readFileSync(
      require.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`),
      'base64'
    );
    return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}) }`;
  }
);

const STYLE_SHEET = `
  ${FONT_FACES.join('\n')}
  * { box-sizing: border-box }
  body { margin: 0; font-family: Inter, sans-serif }
  .stack { display: flex; flex-direction: column; position: relative; max-width: 100%; min-width: 0 }
  .stack:has(> .image + *), .stack:has(> * + .image), .stack[style*=';width'] { flex-shrink: 0 }
  .widget { overflow: hidden }
  .image { flex: none }
  img, svg { display: block; width: 100%; height: 100% }
  .text { max-width: 100%; min-width: 0; white-space: nowrap; text-align: center }
  .multiline { white-space: normal }`;

/** Shows `html` and shrinks each text to its width, as both platforms do. */
export async function showWidgets(page: Page, html: string) {
  await page.setContent(`<style>${STYLE_SHEET}</style>${html}`);
  await page.evaluate(() => document.fonts.ready);
  await page.locator('.text').evaluateAll((texts) => {
    for (const text of texts) {
      let fontSize = parseFloat(getComputedStyle(text).fontSize);
      while (text.scrollWidth > text.clientWidth && fontSize > 1) {
        fontSize -= 0.25;
        text.style.fontSize = `${fontSize}px`;
      }
    }
  });
}
