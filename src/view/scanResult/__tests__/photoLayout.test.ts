import { getCropLayout } from '../model/photo/getCropLayout';
import { getPreviewRegion } from '../model/photo/getPreviewRegion';
import { layOutChips } from '../model/photo/layOutChips';

describe('layOutChips', () => {
  function getChipPositions(...priceBoxes) {
    const chips = priceBoxes.map(({ labelBox, ...box }) => ({
      labelBox,
      priceBox: { x: 100, y: 100, width: 30, height: 10, ...box },
      size: { width: 50, height: 20 },
    }));
    const bounds = { x: 0, y: 0, width: 300, height: 200 };
    return layOutChips(chips, bounds).map(({ frame }) => [frame.x, frame.y]);
  }

  it('centres a chip on a price that it can cover', () => {
    expect(getChipPositions({})).toEqual([[90, 95]]);
  });

  it('puts a chip beside a price that is wider', () => {
    expect(getChipPositions({ width: 120 })).toEqual([[222, 95]]);
  });

  it("puts a chip before a wide price at the photo's right edge", () => {
    expect(getChipPositions({ x: 170, width: 120 })).toEqual([[118, 95]]);
  });

  it('does not put a chip on the price in the next column', () => {
    expect(getChipPositions({ x: 0, width: 70 }, { x: 90, width: 70 })).toEqual([
      [10, 95],
      [162, 95],
    ]);
  });

  it('puts a chip above a large price that leaves no room beside it', () => {
    expect(getChipPositions({ width: 170, height: 50 })).toEqual([[246, 78]]);
  });

  it('does not put a chip beside the name in the next column', () => {
    const nextColumn = { x: 260, labelBox: { x: 185, y: 100, width: 50, height: 10 } };

    expect(getChipPositions({ x: 70, width: 60 }, nextColumn)[0]).toEqual([18, 95]);
  });

  it('keeps a chip inside the photo', () => {
    expect(getChipPositions({ x: 270, y: 0 })).toEqual([[246, 0]]);
  });

  it('omits a chip that would overlap an earlier one', () => {
    expect(getChipPositions({ y: 100 }, { y: 112 }, { y: 124 })).toEqual([
      [90, 95],
      [90, 119],
    ]);
  });

  it('omits a chip whose price is outside the visible region', () => {
    expect(getChipPositions({ y: 250 })).toEqual([]);
  });
});

describe('getPreviewRegion', () => {
  it.each([
    ['centres on the photo without boxes', [], 400],
    ['centres on a single price', [0.7], 650],
    ['keeps the first of many prices in view', [0.1, 0.9], 76],
  ])('%s', (_, priceTops, expected) => {
    const items = priceTops.map((y) => ({ priceBoundingBox: { x: 0, y, width: 1, height: 0.1 } }));

    expect(getPreviewRegion(items, { width: 400, height: 1000 }, 200).y).toBe(expected);
  });
});

describe('getCropLayout', () => {
  it.each([
    ['a horizontal name', { width: 0.25, height: 0.125 }, { width: 176, height: 40 }],
    ['a vertical name', { width: 0.0625, height: 0.5 }, { width: 40, height: 176 }],
    ['an empty box', { width: 0, height: 0.5 }, undefined],
  ])('sizes the crop of %s', (_, size, expected) => {
    const layout = getCropLayout({ x: 0.1, y: 0.1, ...size }, 2, {
      maxThickness: 40,
      maxLength: 200,
    });

    expect(layout?.cropSize).toEqual(expected);
  });
});
