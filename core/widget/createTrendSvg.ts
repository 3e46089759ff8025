import type { ChartNode } from './layout/widgetNode';

const STROKE_WIDTH = 2;

/** Draws the line of `chart` over a fading area. */
export function createTrendSvg({ line, width, height }: ChartNode, color: string): string {
  const points = line
    .map((level, index) => {
      const x = (index / (line.length - 1)) * width;
      return `${x.toFixed(1)},${((1 - level) * height).toFixed(1)}`;
    })
    .join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <defs>
      <linearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${color}" stop-opacity="0.3"/>
        <stop offset="1" stop-color="${color}" stop-opacity="0"/>
      </linearGradient>
    </defs>
    <polygon points="0,${height} ${points} ${width},${height}" fill="url(#fade)"/>
    <polyline points="${points}" fill="none" stroke="${color}" stroke-width="${STROKE_WIDTH}" stroke-linejoin="round"/>
  </svg>`;
}
