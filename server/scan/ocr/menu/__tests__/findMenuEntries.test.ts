import { layOutBlocks } from './layOutBlocks';
import { cleanLabel } from '../cleanLabel';
import { findMenuEntries } from '../layout/findMenuEntries';

const findEntries = (...rows) => findMenuEntries(layOutBlocks(...rows));
const formatEntries = (entries) =>
  entries.map(({ name, price }) => `${cleanLabel(name?.text ?? '')}=${price.amount}`);

describe('names', () => {
  it.each([
    ['left of it', ['Soup        4.50', 'Salad       6.00'], ['Soup=4.5', 'Salad=6']],
    ['before a dot leader', ['Soup.........4.50'], ['Soup=4.5']],
    ['before a dash', ['Burger -23 PLN'], ['Burger=23']],
    ['that touches it', ['Burger12', 'Salad9'], ['Burger=12', 'Salad=9']],
    ['above it', ['Soup        Salad', '$4.50       $6.00'], ['Soup=4.5', 'Salad=6']],
    ['above its description', ['Margherita', 'tomato, basil', '9.50'], ['Margherita=9.5']],
    [
      'above the description in its row',
      ['Margherita', 'tomato, basil    9.50'],
      ['Margherita=9.5'],
    ],
    ['right of it', ['18     Falafel', '25     Hummus'], ['Falafel=18', 'Hummus=25']],
    ['in spaced letters', ['煎      蛋      2元'], ['煎蛋=2']],
    ['in a block that spans two columns', ['炒饭 12元 汤面 14元'], ['炒饭=12', '汤面=14']],
  ])('pairs a price with the name %s', (_, rows, expected) => {
    expect(formatEntries(findEntries(...rows))).toEqual(expected);
  });

  it('reads two columns one after the other', () => {
    const entries = findEntries('Soup      4   Steak     21', 'Salad     6   Trout     18');

    expect(formatEntries(entries)).toEqual(['Soup=4', 'Salad=6', 'Steak=21', 'Trout=18']);
  });

  it('takes the first column of a table for the names', () => {
    const entries = findEntries(
      'Marinara     Garlic     6.00',
      'Diavola      Salami     8.00',
      'Romana       Capers     7.00'
    );

    expect(formatEntries(entries)).toEqual(['Marinara=6', 'Diavola=8', 'Romana=7']);
  });

  it('keeps the order when each price is nearer to the name of the previous row', () => {
    const blocks = layOutBlocks('Soup       4.50', 'Salad      6.00', 'Steak      9.00');
    for (const { text, box } of blocks) if (/\d/.test(text)) box.y -= 17;

    expect(formatEntries(findMenuEntries(blocks))).toEqual(['Soup=4.5', 'Salad=6', 'Steak=9']);
  });

  it('leaves a price unnamed rather than reuse the name of another row', () => {
    const entries = findEntries('Soup       4.50', '           6.00');

    expect(formatEntries(entries)).toEqual(['Soup=4.5', '=6']);
  });

  it('does not take the heading for the undetected name of the first row', () => {
    const entries = findEntries(
      '#Lunch specials',
      '          6',
      'Soup      4',
      'Salad     6',
      'Steak     9',
      'Trout     8'
    );

    expect(formatEntries(entries)).toContain('=6');
  });

  it('skips a badge in small print between a name and its price', () => {
    const entries = findEntries('#Latte      Best seller     4.50');

    expect(formatEntries(entries)).toEqual(['Latte=4.5']);
  });

  it('does not take a heading of the column on the left for the name', () => {
    const entries = findEntries('#Starters          Salad     6.00', 'Soup      4.50');

    expect(formatEntries(entries)).toEqual(['Soup=4.5', 'Salad=6']);
  });

  it('does not take a numbered name with a list of ingredients for a description', () => {
    const [entry] = findEntries('Pizza', '10 Parma (ham, rocket, cheese)     8.50');

    expect(entry.name.text).toBe('10 Parma (ham, rocket, cheese)');
  });

  it.each([
    ['after a conjunction', ['Ravioli with scallops and     16', 'Asparagus'], 'Asparagus'],
    ['after a slash', ['Green tea/     4', 'Black tea'], 'Black tea'],
    ['inside parentheses', ['House salad (tuna', 'Olives, egg)     7'], 'Olives, egg)'],
  ])('finds the second line of a name that wraps %s', (_, rows, expected) => {
    expect(findEntries(...rows)[0].continuation.text).toBe(expected);
  });

  it('attaches a description to the dish above it', () => {
    const [entry] = findEntries('Soup             4.50', 'with croutons', 'Salad            6.00');

    expect(entry.details.map((line) => line.text)).toEqual(['with croutons']);
  });
});

describe('numbers that are not prices', () => {
  const rows = [
    'Soup              4.50',
    'Salad             6.00',
    'Steak             9.00',
    'Trout             8.00',
  ];

  it.each([
    ['a phone number', 'Tel. 055 123 4567'],
    ['a house number', 'Via Roma 12'],
    ['opening hours', 'Open 12:00 - 23:00'],
    ['a weight', 'All steaks 250 g'],
    ['a surcharge in a description', 'add chicken for $3.00'],
    ['a number far larger than the prices', 'Postcode          45239'],
  ])('skips %s', (_, row) => {
    expect(formatEntries(findEntries(...rows, row))).toEqual([
      'Soup=4.5',
      'Salad=6',
      'Steak=9',
      'Trout=8',
    ]);
  });

  it('skips the number of portions before a price', () => {
    expect(findEntries('起司      1份65').map(({ price }) => price.amount.toNumber())).toEqual([
      65,
    ]);
  });

  it('skips item numbers', () => {
    const entries = findEntries('21  Soup      4', '22  Salad     6', '23  Steak     9');

    expect(formatEntries(entries)).toEqual(['Soup=4', 'Salad=6', 'Steak=9']);
  });

  it.each([
    ['Barolo 2016      65', 'Barolo 2016=65'],
    ['Cola 0,33      3,20', 'Cola 0,33=3.2'],
    ['鸡翅（3块）      12元', '鸡翅（3块）=12'],
  ])('keeps the number at the end of the name in "%s"', (row, expected) => {
    expect(formatEntries(findEntries(row))).toEqual([expected]);
  });

  it('skips the digits that the first pass makes of an unknown script', () => {
    const [block] = layOutBlocks('6067');

    expect(findMenuEntries([{ ...block, confidence: 0.4 }])).toEqual([]);
  });
});

describe('a column of prices with cents', () => {
  const rows = ['Soup      4.50', 'Salad     6.00', 'Steak     9.00'];

  it('restores a lost decimal mark', () => {
    expect(formatEntries(findEntries(...rows, 'Pasta     750')).at(-1)).toBe('Pasta=7.5');
  });

  it('keeps an integer that would be implausibly small with a decimal mark', () => {
    expect(formatEntries(findEntries(...rows, 'Barolo    120')).at(-1)).toBe('Barolo=120');
  });
});

describe('sizes', () => {
  it.each(['Pizza     7,40   9,40', 'Pizza     7,40/9,40', 'Pizza     7,409,40'])(
    'gives both prices of "%s" the same name',
    (row) => {
      expect(formatEntries(findEntries(row))).toEqual(['Pizza=7.4', 'Pizza=9.4']);
    }
  );

  it.each([
    ['atop the columns', ['          small large', 'Pizza     7,40   9,40'], ['small', 'large']],
    ['that are measures', ['Cola     0,3l  2,50    0,5 l  3,80'], ['0,3l', '0,5 l']],
    ['that are litres without a unit', ['Cola     0,33    2,50'], ['0,33']],
    ['before each price', ['Pizza     S 7,40 L 9,40'], ['S', 'L']],
  ])('reads the captions %s', (_, rows, expected) => {
    expect(findEntries(...rows).map((entry) => entry.size)).toEqual(expected);
  });

  it('keeps only the price that includes tax', () => {
    expect(formatEntries(findEntries('定食      1,000月（税込1,100）'))).toEqual(['定食=1100']);
  });
});

describe('sections', () => {
  const listHeadings = (...rows) => findEntries(...rows).map((entry) => entry.heading?.text);

  it('assigns each dish the nearest heading above it', () => {
    expect(listHeadings('#Starters', 'Soup      4.50', '#Mains', 'Steak     9.00')).toEqual([
      'Starters',
      'Mains',
    ]);
  });

  it('continues a section at the top of the next column', () => {
    expect(listHeadings('#Starters          Salad     6.00', 'Soup      4.50')).toEqual([
      'Starters',
      'Starters',
    ]);
  });

  it('finds a heading of ordinary size on a menu without descriptions', () => {
    expect(listHeadings('Starters', 'Soup      4.50', 'Salad     6.00')).toEqual([
      'Starters',
      'Starters',
    ]);
  });

  it('does not take capitalized descriptions for headings', () => {
    const headings = listHeadings(
      'Soup        4.50',
      'Made daily',
      'Salad       6.00',
      'Fresh greens',
      'Steak       9.00'
    );

    expect(headings).toEqual([undefined, undefined, undefined]);
  });
});
