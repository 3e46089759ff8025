import { extractReceiptRows } from '@test/server/extractReceiptRows';

describe('total', () => {
  it.each([
    [
      'before cash and change',
      'Soup|22.00; Subtotal|22.00; Tax|1.76; Total|23.76; Cash|50.00; Change|26.24',
      23.76,
    ],
    ['after a tip', 'Soup|20.00; Total|20.00; Visa|20.00; Tip|4.00; Total|24.00', 24],
    ['after rounding', 'Tea|4.02; Bun|3.00; Total|7.02; Rounding|0.02; Total|7.00', 7],
    ['after a discount', 'Tea|4.00; Bun|6.00; Total|10.00; Discount|1.00; Net amount|9.00', 9],
    ['beside a total of savings', 'Tea|4.00; Total|4.00; Total savings|12.00', 4],
    ['beside a total of quantities', 'Nasi|25.000; Teh|5.000; Total item|2; Total|30.000', 30000],
    ['beside a total of taxes', 'Tea|4.00; Total VAT|0.67; Total incl. VAT|4.00', 4],
    ['above a balance of zero', 'Tea|4.00; Total|4.00; Visa|4.00; Balance due|0.00', 4],
    ['above a share per person', 'Wine|30.00; Fish|50.00; Total|80.00; Total per person|40.00', 80],
    ['on the line below its label', 'Tea|4.00; Amount due; |$4.36', 4.36],
    ['before a count of items', 'Tea|4.00; Total|$4.36|(1 item sold)', 4.36],
    ['in letter-spaced print', 'Tea|4.00; T O T A L|4.36', 4.36],
    ['with lookalikes in its label', 'Tea|4.00; T0TA1|4.36', 4.36],
    ['with a Cyrillic label read as Latin', 'Yau|150.00; NTOr|=165.00', 165],
    ['without legible labels', '###|68.00; ###|29.00; ###|97.00; ###|500.00; ###|403.00', 97],
    ['after a tax, without legible labels', '#|60.00; #|40.00; #|100.00; # 7%|7.00; #|107.00', 107],
    ['whose label is cut off', 'Tea|4.00; Subtotal|4.00; Tax|0.36; al|4.36', 4.36],
    ['that lost its decimal point', 'Tea|20.00; Bun|6.96; Total|2696', 26.96],
    ['whose dollar sign is read as 8', 'Tea|$30.00; Bun|$2.80; Total|832.80', 32.8],
    ['whose euro sign is read as 6', 'Tee|3,50; Brot|4,00; Summe|7,506', 7.5],
    [
      'in whole units beside a decimal tax',
      'Pad thai|120; Curry|380; VAT 7%|32.71; Total|500',
      500,
    ],
    ['rounded to whole units', 'Pivo|58,30; Gulas|159,40; Celkem|217,70; K uhrade|218', 218],
    [
      'rounded without a rounding line',
      'Tea|4.00; Bun|3.98; Total|7.98; Total after rounding|8.00',
      8,
    ],
    [
      'above a total of the payments',
      'Tea|4.00; Bun|3.00; ###|7.00; Cash|10.00; Total|10.00; Change|3.00',
      7,
    ],
    [
      'after a tax without an amount',
      'Tea|4.00; Bun|6.00; Subtotal|10.00; GST; VAT|1.25; Total|11.83',
      11.83,
    ],
    [
      'above a smaller sum that follows its card payment',
      'Cola|9.00; Pant|2.00; Sum|11.00; Bank|11.00; 0%|2.00; Grunnlag|9.00',
      11,
    ],
    ['after two items of one price and a free one', '#|13.00; #|13.00; #|0.00; #|26.00', 26],
    ['among unit prices, without a legible label', 'Tea 2.00; |4.00; Bun 1.50; |3.00; ###|7.00', 7],
    [
      'whose labels are one row too low',
      'Tea|60.00; Bun|40.00; |100.00; Total|7.00; VAT|107.00',
      107,
    ],
  ])('finds the total %s', (_, receipt, expected) => {
    expect(extractReceiptRows(receipt).total).toBe(expected);
  });

  it.each([
    'Summe',
    'Net à payer',
    'Importe',
    'Totale',
    'Totaal',
    'Att betala',
    'I alt',
    'Yhteensä',
    'Razem',
    'Celkem',
    'Összesen',
    'Ukupno',
    'Kokku',
    'Toplam',
    'ΣΥΝΟΛΟ',
    'ИТОГО',
    'Сума',
    '合计',
    '合 計',
    '합계',
    'ยอดสุทธิ',
    'Tổng cộng',
    'Jumlah',
  ])('knows the label %s', (label) => {
    expect(extractReceiptRows(`Abc|4.00; ${label}|4.50`).total).toBe(4.5);
  });

  it('ignores the total in a second currency', () => {
    expect(extractReceiptRows('Fondue|17.00; Total CHF|17.00; Total EUR|17.89', 'CHF').total).toBe(
      17
    );
  });

  it('ignores a much larger total in a second currency', () => {
    expect(extractReceiptRows('Amok|5.00; Total USD|5.50; Total KHR|22,550', 'USD').total).toBe(
      5.5
    );
  });

  it('keeps a total whose symbol is misread once as a foreign one', () => {
    expect(extractReceiptRows('Leite|6,69; #|RS 19,67; #|19,67; #|19,67', 'BRL').total).toBe(19.67);
  });

  it('reads three decimals in dinars', () => {
    expect(extractReceiptRows('Tea|0.750; Rice|4.000; Total|4.750', 'KWD').total).toBe(4.75);
  });

  it.each([
    ['is cut off', 'Tea|4.00; Bun|3.50; Soup|6.20'],
    ['is far above the other amounts', 'Tea|4.00; Bun|3.50; Total|819'],
    ['is far below the other amounts', 'Fish|400.00; Wine|350.00; Total|52.50'],
    ['is cut off below the tax', 'Tea|4.00; Bun|6.00; Subtotal|10.00; Tax|0.80'],
    ['is illegible below repeated items', 'Tea|4.00; Tea|4.00; Tea|4.00; Bun|3.50; ###|16.90'],
    ['is illegible below items that resemble a payment', '#|3.00; #|8.00; #|5.00; #|17.90'],
    ['is a count of the items', 'Tea|6.69; Bun|5.99; Total itenz|2'],
  ])('returns no total when it %s', (_, receipt) => {
    expect(extractReceiptRows(receipt).total).toBeNull();
  });
});

describe('tax', () => {
  it.each([
    [
      'two included VAT lines',
      'Brot|10,70; Wein|11,90; Summe|22,60; MwSt 7%|0,70; MwSt 19%|1,90',
      2.6,
    ],
    [
      'two added taxes that are repeated',
      'Tea|17.20; Sous-total|17.20; TPS|0.86; TVQ|1.72; Total|19.78; TPS|0.86; TVQ|1.72',
      2.58,
    ],
    ['two equal taxes', 'Dosa|200.00; CGST 2.5%|5.00; SGST 2.5%|5.00; Total|210.00', 10],
    [
      'lines and their printed sum',
      'Kawa|26,45; PTU A 23%|3,27; PTU B 8%|0,66; Suma PTU|3,93; Suma|26,45',
      3.93,
    ],
    [
      'a table of net, tax and gross',
      'Tee|22,60; Summe|22,60; MwSt|Netto|Brutto; A 7%|0,70|10,00|10,70; B 19%|1,90|10,00|11,90',
      2.6,
    ],
    [
      'a table with a row of sums',
      'Vin|23,00; Total|23,00; Taux|HT|TVA; 10%|10,00|1,00; 20%|10,00|2,00; Total|20,00|3,00',
      3,
    ],
    [
      'a table with the rate as a column',
      'Menu|11,00; Total|11,00; Base|IVA|Cuota; 10,00|10,00|1,00',
      1,
    ],
    ['a line that ends with its base', 'Tee|11,90; Summe|11,90; MwSt 19%|1,90|aus|11,90', 1.9],
    ['a printed rate of the total', 'Dal|528.00; ### 12.5%|66.00; Total|594.00', 66],
    ['a sentence', 'Pie|11.00; Total|11.00; Total includes GST of|1.00', 1],
    ['an unknown abbreviation', 'Ale|22.20; Subtotal|22.20; GST|1.11; PLT|0.70; Total|24.01', 1.81],
    ['a line with a mangled rate', 'Tea|24.95; TAX(8.05%):|2.01; TOTAL|26.96', 2.01],
    [
      'Japanese lines beside their bases',
      'お茶|¥1,080; 合計|¥1,080; (8%対象|¥1,080); (内消費税等|¥80)',
      80,
    ],
    ['illegible labels', '##|1,400; ##|1,000; ##|2,182; ##|218; ##|2,400; ##|2,400', 218],
  ])('reads the tax of %s', (_, receipt, expected) => {
    expect(extractReceiptRows(receipt).tax).toBe(expected);
  });

  it('does not add included VAT to the total', () => {
    expect(
      extractReceiptRows('Brot|10,70; Wein|11,90; Summe|22,60; MwSt 7%|0,70; MwSt 19%|1,90').total
    ).toBe(22.6);
  });

  it.each([
    ['a registration number', 'VAT No|108; Tea|400; Bun|350; Total|750'],
    ['two items in the ratio of a tax', 'Pie|10.00; Tea|1.00; Total|11.00'],
    ['a service charge', 'Pie|10.00; Subtotal|10.00; Service 10%|1.00; Total|11.00'],
  ])('finds no tax in %s', (_, receipt) => {
    expect(extractReceiptRows(receipt).tax).toBeNull();
  });
});

describe('tip', () => {
  it('reads a tip between the subtotal and the total', () => {
    expect(
      extractReceiptRows('Pie|24.00; Subtotal|24.00; Tax|2.01; Tip|3.60; Total|29.61').tip
    ).toBe(3.6);
  });

  it.each([
    ['suggested tips below the total', 'Pie|20.00; Total|20.00; Tip 15%|3.00; Tip 20%|4.00'],
    [
      'suggested totals',
      'Pie|20.00; Total|20.00; Suggested gratuity; 15% Tip|3.00; Total|23.00; 20% Tip|4.00; Total|24.00',
    ],
    ['a service charge', 'Pie|20.00; Subtotal|20.00; Service charge|2.50; Total|22.50'],
    ['a dish', 'Beef tips|14.00; Tea|3.00; Total|17.00'],
  ])('finds no tip in %s', (_, receipt) => {
    expect(extractReceiptRows(receipt).tip).toBeNull();
  });
});

describe('subtotal', () => {
  it.each([
    ['by its label', 'Pie|22.00; Sub Total|22.00; Tax|1.76; Total|23.76', 22],
    ['in a total that is superseded', 'Pie|22.00; Total|22.00; Tax|1.76; Grand total|23.76', 22],
    ['only when it is printed', 'Pie|22.00; Tax|1.76; Total|23.76', null],
  ])('finds the subtotal %s', (_, receipt, expected) => {
    expect(extractReceiptRows(receipt).subtotal).toBe(expected);
  });
});
