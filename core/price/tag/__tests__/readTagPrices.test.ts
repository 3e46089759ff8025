import { readTagPrices } from '../readTagPrices';

/** Each row is `[text, x, y, height]`; a character is half as wide as it is tall. */
function createBlocks(...rows) {
  return rows.map(([text, x, y, height]) => ({
    text,
    box: { x, y, width: (text.length * height) / 2, height },
  }));
}

function readAmounts(blocks, currencyHint) {
  return readTagPrices(blocks, currencyHint).map(({ amount }) => amount.toNumber());
}

describe('readTagPrices', () => {
  it.each([
    ['12.50', 12.5],
    ['1480', 1480],
    ['1 299', 1299],
    ['Price 120', 120],
    ['2 for $5', 5],
  ])('reads the single block "%s"', (text, expected) => {
    expect(readAmounts(createBlocks([text, 0, 0, 40]))).toEqual([expected]);
  });

  it.each(['', 'Merlot 2019', '500 g', '-30%', '4006381333931', '0.00'])(
    'finds no price in "%s"',
    (text) => {
      expect(readAmounts(createBlocks([text, 0, 0, 40]))).toEqual([]);
    }
  );

  it('applies the currency hint', () => {
    expect(readAmounts(createBlocks(['4.750', 0, 0, 40]), 'KWD')).toEqual([4.75]);
  });

  describe('small digits', () => {
    it.each([
      ['18⁹⁵', 18.95],
      ['149 99', 149.99],
      ['1 299 90', 1299.9],
      ['$3. 49', 3.49],
      ['2€ 49', 2.49],
      ['59 90 kr', 59.9],
    ])('joins the cents within the block "%s"', (text, expected) => {
      expect(readAmounts(createBlocks([text, 0, 0, 80]))).toEqual([expected]);
    });

    it.each([
      ['99', 12.99],
      [',99', 12.99],
      ['€99', 12.99],
      ['99 zł', 12.99],
      ['.900', 12900],
    ])('joins the next block "%s"', (text, expected) => {
      expect(readAmounts(createBlocks([text, 84, 0, 30], ['12', 0, 0, 80]))).toEqual([expected]);
    });

    it.each([
      ['a discount', ['20%', 84, 0, 30]],
      ['a weight', ['50 g', 84, 0, 30]],
      ['a distant number', ['99', 300, 0, 30]],
      ['a number on the next line', ['99', 84, 90, 30]],
    ])('does not take %s for cents', (_description, row) => {
      expect(readAmounts(createBlocks(['12', 0, 0, 80], row))).toEqual([12]);
    });

    it('restores merged cents that the unit price contradicts', () => {
      const blocks = createBlocks(['5990', 0, 0, 80], ['119.80 pr kg', 0, 90, 20]);

      expect(readAmounts(blocks)).toEqual([59.9, 119.8]);
    });

    it.each([
      ['199', '19,90 za kg', 199],
      ['129 kr', '5,16/kg', 129],
      ['1980円', '100g当たり 39.6円', 1980],
    ])('keeps the integer %s of a large package at %s', (text, unitText, expected) => {
      const blocks = createBlocks([text, 0, 0, 80], [unitText, 0, 90, 20]);

      expect(readAmounts(blocks)[0]).toBe(expected);
    });
  });

  describe('several prices', () => {
    it.each(['9,96 €/kg', '1 kg = 9,96', '£9.96 per litre', 'Was $9.96', 'statt 9,96', '原价9.96'])(
      'lists the current price before an equally large "%s"',
      (text) => {
        const blocks = createBlocks([text, 0, 0, 40], ['2.49', 0, 60, 40]);

        expect(readAmounts(blocks)).toEqual([2.49, 9.96]);
      }
    );

    it('separates a former and a current price on one line', () => {
      expect(readAmounts(createBlocks(['Was £5.00 Now £3.50', 0, 0, 40]))).toEqual([3.5, 5]);
    });

    it('does not lead with a saving', () => {
      const blocks = createBlocks(['Save $2.00', 0, 0, 50], ['$7.99', 0, 60, 40]);

      expect(readAmounts(blocks)).toEqual([7.99, 2]);
    });

    it.each([
      ['Clubcard Price', '4.50'],
      ['Member price', 'Regular 4.50'],
      ['Цена по карте', 'Цена без карты 4,50'],
      ['Mit App', 'Ohne App 4,50'],
    ])('lists the regular price before a larger one under "%s"', (caption, regularText) => {
      const blocks = createBlocks(
        [caption, 0, 0, 20],
        ['3.25', 0, 25, 80],
        [regularText, 0, 120, 20]
      );

      expect(readAmounts(blocks)).toEqual([4.5, 3.25]);
    });

    it('leads with a member price when the only other one is a unit price', () => {
      const blocks = createBlocks(
        ['Member price', 0, 0, 20],
        ['3.25', 0, 25, 80],
        ['6.50/kg', 0, 120, 20]
      );

      expect(readAmounts(blocks)).toEqual([3.25, 6.5]);
    });

    it.each(['税抜', '本体価格', ''])(
      'lists a small 税込 price before a large "%s" one',
      (caption) => {
        const blocks = createBlocks(
          [caption, 0, 0, 20],
          ['298円', 0, 25, 80],
          ['(税込 321円)', 0, 115, 20]
        );

        expect(readAmounts(blocks)).toEqual([321, 298]);
      }
    );

    it('reads captions that follow their prices on one line', () => {
      const blocks = createBlocks(['980円(税抜) 1,078円(税込)', 0, 0, 40]);

      expect(readAmounts(blocks)).toEqual([1078, 980]);
    });

    it('leads with a unit price that is the largest print', () => {
      const blocks = createBlocks(['$2.99/lb', 0, 0, 80], ['4011', 0, 100, 20]);

      expect(readAmounts(blocks)).toEqual([2.99]);
    });

    it.each(['12.4', 'Unit price 12.4', 'When you buy 4 or more'])(
      'omits "%s" beside a price with cents',
      (text) => {
        expect(readAmounts(createBlocks(['$5.49', 0, 0, 80], [text, 0, 100, 20]))).toEqual([5.49]);
      }
    );

    it('reads an integer price despite a larger digit on a distant package', () => {
      expect(readAmounts(createBlocks(['Omega 3', 0, 0, 100], ['480', 0, 700, 40]))).toEqual([480]);
    });

    it('omits the price of a distant tag', () => {
      expect(readAmounts(createBlocks(['2.49', 0, 0, 40], ['5.99', 600, 0, 36]))).toEqual([2.49]);
    });

    it.each(['123780', 'Was $320'])(
      'does not fall back to %s when the large print is illegible',
      (text) => {
        expect(readAmounts(createBlocks(['Z8x', 0, 0, 80], [text, 0, 100, 20]))).toEqual([]);
      }
    );
  });

  describe('single words', () => {
    it('does not take a weight for the price', () => {
      const blocks = createBlocks(['500', 0, 0, 60], ['g', 100, 10, 50], ['3.20', 0, 80, 40]);

      expect(readAmounts(blocks)).toEqual([3.2]);
    });

    it('joins a group of thousands', () => {
      expect(readAmounts(createBlocks(['1', 0, 0, 80], ['299', 55, 0, 80]))).toEqual([1299]);
    });

    it('joins a group of thousands and its cents', () => {
      const blocks = createBlocks(['1', 0, 0, 80], ['290', 55, 0, 80], ['90', 180, 0, 30]);

      expect(readAmounts(blocks)).toEqual([1290.9]);
    });
  });

  describe('details', () => {
    const blocks = createBlocks(
      ['Mature Cheddar', 0, 0, 30],
      ['Extra Strong', 0, 34, 30],
      ['£', 0, 85, 30],
      ['3.50', 20, 80, 80],
      ['10.00 per kg', 0, 170, 16]
    );

    it('labels the first price with the lines of the product name', () => {
      expect(readTagPrices(blocks)[0].label).toBe('Mature Cheddar Extra Strong');
    });

    it('keeps a currency code out of the product name', () => {
      const [price] = readTagPrices(
        createBlocks(['Green tea', 0, 0, 30], ['vnd', 0, 34, 30], ['45.000', 0, 80, 80])
      );

      expect(price.label).toBe('Green tea');
    });

    it('labels another price with its caption', () => {
      expect(readTagPrices(blocks)[1].label).toBe('per kg');
    });

    it('returns the box of the price', () => {
      expect(readTagPrices(blocks)[0].box).toEqual({ x: 20, y: 80, width: 160, height: 80 });
    });

    it('reads a symbol that is a block of its own', () => {
      expect(readTagPrices(blocks)[0].currencyCodes).toContain('GBP');
    });
  });
});
