import type { IconNode } from '@core/widget/layout/widgetNode';

/** Paths on a 24-unit grid. */
const ICON_PATHS: Record<IconNode['name'], { stroked: string; filled?: string }> = {
  globe: { stroked: 'M2 12a10 10 0 0 0 20 0a10 10 0 0 0-20 0h20M12 2q-9 10 0 20q9-10 0-20' },
  lock: { stroked: 'M8 11V7a4 4 0 0 1 8 0v4', filled: 'M5.5 11h13v10h-13z' },
  scan: {
    stroked: 'M3 8V3h5M16 3h5v5M21 16v5h-5M8 21H3v-5',
    filled: 'M9 12a3 3 0 0 0 6 0a3 3 0 0 0-6 0',
  },
  swap: { stroked: 'M7 20V4M3 8l4-4 4 4M17 4v16M13 16l4 4 4-4' },
};

export function createIconSvg(name: IconNode['name'], color: string): string {
  const { stroked, filled } = ICON_PATHS[name];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">
    <g stroke="${color}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round">
      <path d="${stroked}" fill="none"/>
      ${filled ? `<path d="${filled}" fill="${color}"/>` : ''}
    </g>
  </svg>`;
}
