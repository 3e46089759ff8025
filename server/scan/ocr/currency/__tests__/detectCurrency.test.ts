import { isCurrencyCode } from '@core/currency/catalog';

import { CASE_SENSITIVE_RULES, FOLDED_TEXT_RULES } from '../contextRules';
import { detectCurrency } from '../detectCurrency';

/** `lines` separates its blocks with a vertical bar. */
function detectInLines(lines, currencyHint) {
  return detectCurrency(
    lines.split('|').map((text) => ({ text })),
    currencyHint
  );
}

describe('detectCurrency', () => {
  describe.each(
    Object.entries({
      'a code': { 'Total CHF|17.00': 'CHF', '23 PLN': 'PLN', '$250 MXN': 'MXN', '12 GEL': 'GEL' },
      'a symbol': { '4,50 €': 'EUR', '₹120': 'INR', '980円': 'JPY', 'Amount (RM)|35.00': 'MYR' },
      'a misread symbol': {
        '12,00z1': 'PLN',
        '59.90KC': 'CZK',
        'W9,000|W12,000': 'KRW',
        'B120|B85': 'THB',
        '45.000d|60.000d': 'VND',
        '980月|650月': 'JPY',
        '120t|85t': 'TRY',
        '149|PYE': 'RUB',
        '本体 198元|税込 213': 'JPY',
        'RS 19,99|Preco': 'BRL',
      },
      'a script': {
        '김치찌개|9,000': 'KRW',
        'ผัดไทย|80': 'THB',
        'ラーメン|980': 'JPY',
        '烤鸭|¥38': 'CNY',
      },
      'the words of a language': { 'Celkem|Dekujeme': 'CZK', 'Summe 12,50|Vielen Dank': 'EUR' },
      'a tax term': { 'CGST 2.5%': 'INR', '$19.78|TVQ': 'CAD', 'Herav MVA|49 kr': 'NOK' },
      'a lower-case code and a number format': { '45.000|vnd': 'VND' },
      'a tax number': {
        '30-12345678-9|$ 500': 'ARS',
        '76.123.456-K|$5.900': 'CLP',
        '900.123.456-7|$5.900': 'COP',
        '12.345.678/0001-90': 'BRL',
        '12345678-2-41': 'HUF',
        '01.234.567.8-901.000': 'IDR',
      },
      'a phone prefix': { 'Tel +852 2555 0100|$68': 'HKD', '+351 21 555 0100': 'EUR' },
      'a domain': { 'www.example.com.au|$5.00': 'AUD', 'info@example.dk|49 kr': 'DKK' },
      'an address': { 'Springfield, IL 62701': 'USD', 'Leeds LS1 4AP': 'GBP' },
      'the format of the amounts': { '¥12.80': 'CNY', '¥1,280': 'JPY', '59:-': 'SEK' },
    })
  )('from %s', (_kind, codesByLines) => {
    it.each(Object.entries(codesByLines))('reads "%s" as %s', (lines, expected) => {
      expect(detectInLines(lines)).toBe(expected);
    });
  });

  it.each([
    '',
    '12.50',
    'Total 23.76|Thank you',
    'CUP 3.50',
    'London Fog|4.50',
    '49 kr',
    'Ref A12FT9',
    'DT:0905550100',
    'Bufala DOP 9.50',
    "We'll be back",
    'vnd',
  ])('returns null for "%s"', (lines) => {
    expect(detectInLines(lines)).toBeNull();
  });

  it.each([
    ['$12', 'USD'],
    ['£12', 'GBP'],
    ['12元', 'CNY'],
    ['Rs 120', 'INR'],
  ])('takes the usual meaning of the shared symbol in "%s"', (lines, expected) => {
    expect(detectInLines(lines)).toBe(expected);
  });

  it.each(['Singapore noodles $12', 'Toronto|$12', '$12|GST included'])(
    'returns null when weak evidence contradicts the usual meaning in "%s"',
    (lines) => {
      expect(detectInLines(lines)).toBeNull();
    }
  );

  it.each([
    ['$12', 'AUD'],
    ['¥120', 'CNY'],
    ['49 kr', 'NOK'],
  ])('breaks the tie of "%s" with the hint %s', (lines, currencyHint) => {
    expect(detectInLines(lines, currencyHint)).toBe(currencyHint);
  });

  it('does not take the hint as evidence', () => {
    expect(detectInLines('12.50', 'EUR')).toBeNull();
  });

  it('prefers the evidence to the hint', () => {
    expect(detectInLines('$12.00|Springfield, IL 62701', 'CAD')).toBe('USD');
  });

  it("prefers a receipt's own currency to that of a repeated total", () => {
    expect(detectInLines('Total CHF 54.50|Equivalent 56.10 EUR')).toBe('CHF');
  });

  it('prefers a printed symbol to the language of the dishes', () => {
    expect(detectInLines('김치찌개|$12.99')).toBe('USD');
  });

  it('has rules for catalog currencies only', () => {
    const codes = [...CASE_SENSITIVE_RULES, ...FOLDED_TEXT_RULES].flatMap(
      (rule) => rule.currencyCodes
    );

    expect(codes.filter((code) => !isCurrencyCode(code))).toEqual([]);
  });
});
