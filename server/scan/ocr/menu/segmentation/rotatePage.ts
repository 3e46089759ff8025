import { Image } from 'paddleocr';

import type { BoundingBox } from '@core/api/scan';

import type { MenuPage } from '../MenuEntry';

export function rotateBox({ x, y, width, height }: BoundingBox): BoundingBox {
  return { x: y, y: -(x + width), width: height, height: width };
}

export function unrotateBox({ x, y, width, height }: BoundingBox): BoundingBox {
  return { x: -(y + height), y: x, width: height, height: width };
}

/** Rotates `page` a quarter turn counterclockwise, so that its columns of text become rows. */
export function rotatePage(page: MenuPage): MenuPage {
  return {
    blocks: page.blocks.map((block) => ({ ...block, box: rotateBox(block.box) })),
    recognizeLine: page.recognizeLine,
    cropRegion: (box) => {
      const { data, width, height } = page.cropRegion(unrotateBox(box));
      return new Image(width, height, 3, data).rotateCounterClockwise();
    },
  };
}
