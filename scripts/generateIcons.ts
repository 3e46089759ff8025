import sharp from 'sharp';

import { PALETTE } from '~/shared/theme/palette';

const { brand, highlight, 'on-brand': onBrand } = PALETTE.light;

const ICONS = [
  { fileName: 'icon.png', scale: 1, background: brand },
  // Android masks an adaptive icon to the central 61% of its canvas.
  { fileName: 'adaptive-icon.png', scale: 0.68, background: 'none' },
  { fileName: 'splash.png', scale: 1, background: 'none' },
];

/** Draws a coin with a cut-out cent sign inside four scan brackets. */
function drawIcon(scale: number, background: string): string {
  const brackets = [0, 90, 180, 270].map(
    (angle) => `<path transform="rotate(${angle})" d="M-310 -150v-60a100 100 0 0 1 100-100h60"/>`
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <mask id="cent">
      <circle r="200" fill="white"/>
      <path d="M58 -52A76 76 0 1 0 58 52M4 -122v42M4 122v-42" fill="none" stroke="black" stroke-width="38" stroke-linecap="round"/>
    </mask>
    <g transform="scale(${scale})">
      <g fill="none" stroke="${onBrand}" stroke-width="56" stroke-linecap="round">${brackets.join('')}</g>
      <circle r="200" fill="${highlight}" mask="url(#cent)"/>
    </g>
  </svg>`;
}

for (const { fileName, scale, background } of ICONS) {
  void sharp(Buffer.from(drawIcon(scale, background))).toFile(`assets/${fileName}`);
}
