import type { BoundingBox } from '@core/api/scan';

import type { MenuBlock, MenuPage } from '../MenuEntry';

export async function readSegments(
  page: MenuPage,
  segments: BoundingBox[],
  glyphHeight: number
): Promise<MenuBlock[]> {
  const blocks: MenuBlock[] = [];
  for (const box of segments) {
    blocks.push({ ...(await page.recognizeLine(page.cropRegion(box))), box, glyphHeight });
  }
  return blocks;
}
