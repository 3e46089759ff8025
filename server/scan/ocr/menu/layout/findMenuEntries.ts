import { partition, uniq } from 'es-toolkit';

import { TAX_INCLUDED_CAPTIONS } from './captionWords';
import { collectParagraph } from './collectParagraph';
import { findBlockPrices } from './findBlockPrices';
import { type Dish, findDishes } from './findDishes';
import { findHeadings } from './findHeadings';
import { findLines } from './findLines';
import { findSectionHeading } from './findSectionHeading';
import { findSizeCaptions } from './findSizeCaptions';
import { isCaption } from './isCaption';
import { repairPriceText } from './repairPriceText';
import { selectPrices } from './selectPrices';
import { splitDetails } from './splitDetails';
import { type Boxed, findLowerNeighbor } from '../boxGeometry';
import type { MenuBlock, MenuEntry, MenuLine } from '../MenuEntry';

function listSizes(dish: Dish, captions: MenuLine[]): Pick<MenuEntry, 'price' | 'size'>[] {
  const sizes = findSizeCaptions(dish, captions);
  const taxIncludedPrices = dish.prices.filter((_, index) =>
    TAX_INCLUDED_CAPTIONS.includes(sizes[index] ?? '')
  );
  if (taxIncludedPrices.length > 0) return taxIncludedPrices.map((price) => ({ price }));
  return dish.prices.map((price, index) => ({ price, size: sizes[index] }));
}

/** Returns one entry per price, section by section in reading order. */
export function findMenuEntries(pageBlocks: MenuBlock[], currencyCode?: string): MenuEntry[] {
  const blocks = pageBlocks.map((block) => ({ ...block, text: repairPriceText(block.text) }));
  const prices = selectPrices(
    blocks.flatMap((block) => findBlockPrices(block, currencyCode)),
    blocks
  );
  const [captions, lines] = partition(findLines(blocks, prices), ({ text }) => isCaption(text));
  const dishes = findDishes(prices, lines);
  const names = dishes.flatMap((dish) => dish.name ?? []);
  const headings = findHeadings(lines, names);

  function findDetailBelow(origin: Boxed): MenuLine | undefined {
    const line = findLowerNeighbor(origin, lines);
    return line && !names.includes(line) && !headings.includes(line) ? line : undefined;
  }

  const entries: MenuEntry[] = [];
  for (const dish of dishes) {
    // A section continues at the top of the next column.
    const heading = findSectionHeading(dish, headings) ?? entries.at(-1)?.heading;
    const { name } = dish;
    const linesBelow = name
      ? splitDetails(name, collectParagraph(name, findDetailBelow))
      : { details: [] };
    entries.push(
      ...listSizes(dish, captions).map((size) => ({ ...size, ...linesBelow, name, heading }))
    );
  }
  const sections = uniq(entries.map((entry) => entry.heading));
  return sections.flatMap((heading) => entries.filter((entry) => entry.heading === heading));
}
