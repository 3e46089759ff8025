import { chunk } from 'es-toolkit';

import {
  createBoldText,
  createCaption,
  createFlexibleCell,
  createGrid,
  createNextPageButton,
  createRoot,
  createTile,
} from './commonNodes';
import { createPairHeading } from './pairNodes';
import type { LayoutContext, WidgetLayout } from './widgetLayout';
import type { StackNode } from './widgetNode';
import { getConvertUrl } from '../widgetUrls';

const GRIDS = {
  medium: { columnCount: 3, sourceSize: 12, targetSize: 16 },
  large: { columnCount: 2, sourceSize: 16, targetSize: 26 },
};

/** Balances the touch target's space above the heading. */
const BOTTOM_MARGIN: StackNode = { type: 'row', height: 7, children: [] };

export function layOutCheatSheet(context: LayoutContext): WidgetLayout {
  const { snapshot, size, pageIndex, updateText } = context;
  const { cheatSheet } = context.pair;
  const { columnCount, sourceSize, targetSize } = size === 'large' ? GRIDS.large : GRIDS.medium;

  const isLastPage = pageIndex === cheatSheet.pages.length - 1;
  const buttonText = createBoldText(isLastPage ? '×1' : '×10', 12, 'primary');
  const header: StackNode = {
    type: 'row',
    width: 'fill',
    gap: 4,
    children: [
      createPairHeading(cheatSheet),
      createFlexibleCell(createCaption(updateText), 'end'),
      createNextPageButton(buttonText, snapshot.texts.nextAmounts),
    ],
  };
  const tiles = (cheatSheet.pages[pageIndex] ?? []).map(({ sourceText, targetText }) =>
    createTile(createCaption(sourceText, sourceSize), createBoldText(targetText, targetSize))
  );
  const grid = createGrid(chunk(tiles, columnCount), 6);
  return {
    url: getConvertUrl(cheatSheet),
    root: createRoot({ type: 'column', paddingY: 7, children: [header, grid, BOTTOM_MARGIN] }),
  };
}
