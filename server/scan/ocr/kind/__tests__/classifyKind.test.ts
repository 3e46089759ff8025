import { createPrintedRows } from '@test/server/createPrintedRows';

import { classifyKind } from '../classifyKind';

const createBlock = (text: string, box: object) => ({
  text,
  confidence: 0.99,
  box: { x: 0, y: 200, width: 200, height: 80, ...box },
});

it.each([
  ['a total of its items', 'Tea|4.00; Bun|3.00; Total|7.00'],
  ['one item and a payment', 'Tea|4.00; Summe|4.00; Bar|5.00'],
  ['a subtotal and a total below a misread item', 'Tea|94.00; Subtotal|4.00; Total|4.00'],
  ['a phone number that reads as an amount', 'Tel 902.520.52; Tea|4.00; Total|4.00'],
  ['illegible labels and a cash payment', '#|68.00; #|29.00; #|97.00; #|500.00; #|403.00'],
  ['illegible labels and a timestamp', '055-772-0944; 2027-01-09 12:04; #|2,000; 63709696'],
])('classifies a page with %s as a receipt', (_, rows) => {
  expect(classifyKind(createPrintedRows(rows.split(';')))).toBe('receipt');
});

it.each([
  ['a keyword in a name', 'Tea|2.00; Dim sum|6.50; Duck|14.00; Pork|11.00; Tofu|9.00; Thank you'],
  ['two dishes', 'Soup|6.00; Salad|7.50'],
  ['prices that happen to add up', 'Tea|2.00; Beer|3.00; Wine|5.00; Gin|8.00'],
  ['opening hours and a note on tax', 'Open 11:30-22:00; Soup|6.00; Fish|17.50; VAT included'],
])('classifies a page with %s as a menu', (_, rows) => {
  expect(classifyKind(createPrintedRows(rows.split(';')))).toBe('menu');
});

it('classifies vertical writing as a menu', () => {
  const columns = [0, 50].map((x) => createBlock('えび二〇〇', { x, width: 40, height: 200 }));

  expect(classifyKind(columns)).toBe('menu');
});

it.each([
  ['a unit price', 'Olive oil 500 ml; 9.98 per litre'],
  ['a print date and barcodes', '09.01.2027 12:04; 4006381333931; 46099880020'],
  ['the total price of a weighed product', 'Gouda; Packed 09.01.2027; Total price|4.99'],
])('classifies a large price with %s as a tag', (_, rows) => {
  expect(classifyKind([...createPrintedRows(rows.split(';')), createBlock('4.99', {})])).toBe(
    'tag'
  );
});
