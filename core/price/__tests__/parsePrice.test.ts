import { parsePrice } from '../parsePrice';

function parseAmount(text, currencyHint) {
  return parsePrice(text, currencyHint)?.amount.toNumber() ?? null;
}

describe('parsePrice', () => {
  describe.each(
    Object.entries({
      'a bare number': { '12.50': 12.5, '1480': 1480, '9,5': 9.5, '0': 0, '1500000': 1500000 },
      'both separators': {
        '2.345,60 €': 2345.6,
        '$2,345.60': 2345.6,
        'Rp 15.000,00': 15000,
        '15.000.00': 15000,
      },
      'one separator before three digits': {
        'Rp 27.500': 27500,
        '$14.900': 14900,
        '5.200 Ft': 5200,
        '1.250.000đ': 1250000,
      },
      'three decimals': {
        'KD 4.750': 4.75,
        '12,500 DT': 12.5,
        '0,125': 0.125,
        '1 250.500 DT': 1250.5,
        'KD .750': 0.75,
        '1,899 €/l': 1.899,
        '$3.499/gal': 3.499,
      },
      'other grouping': {
        '3 490,00 zł': 3490,
        '3\u00a0490 Kč': 3490,
        '1\u202f234\u202f567,89 €': 1234567.89,
        'CHF 2’150.40': 2150.4,
        '₹2,45,000': 245000,
        "$1'250.000": 1250000,
        '۱۲۰/۰۰۰ ریال': 120000,
      },
      'a dash for no fraction': {
        '89,- Kč': 89,
        'Fr. 14.–': 14,
        '59:-': 59,
        'Rs. 350/-': 350,
        '1.299,--': 1299,
        '¥1,000-': 1000,
      },
      'a dash for no integer': { '-,99 €': 0.99, '€ –,99': 0.99, 'CHF –.90': 0.9 },
      'major and minor units': {
        '199 руб. 90 коп.': 199.9,
        '99р.90к.': 99.9,
        '12 zł 99 gr': 12.99,
        '1 € 50': 1.5,
        '2 euros 50': 2.5,
        '12 DT 500': 12.5,
      },
      'another decimal mark': {
        '12 ,50 €': 12.5,
        '7€90': 7.9,
        '24:90': 24.9,
        '12:30 kr': 12.3,
        '18⁹⁵': 18.95,
        '$1,299⁹⁹': 1299.99,
        '2€⁴⁹': 2.49,
        '3元5角': 3.5,
      },
      'less than one unit': {
        '$.65': 0.65,
        ',99 €': 0.99,
        '79¢': 0.79,
        '85p': 0.85,
        '139.9p': 1.399,
        '750 fils': 0.75,
        '500 baisa': 0.5,
        '90 коп.': 0.9,
        '5角': 0.5,
      },
      'dots in the symbol': { 'S/. 18.50': 18.5, 'S/.18': 18, '450 руб.': 450, 'Rs.35': 35 },
      'a multiplier': {
        '65k': 65000,
        '35rb': 35000,
        '1,2jt': 1200000,
        '۲۵٬۰۰۰ تومان': 250000,
        'Rp 25 ribu': 25000,
        '1tr250': 1250000,
        '$1.2M': 1200000,
        '1,5 Mio. €': 1500000,
        '15 bin TL': 15000,
        '₹2 crore': 20000000,
        '۵۰ هزار تومان': 500000,
      },
      'CJK numerals': {
        '1万8千円': 18000,
        '1万2,800円': 12800,
        '2.4万': 24000,
        '1万8': 18000,
        三十八元: 38,
        七五〇円: 750,
        千二百円: 1200,
        一百零五元: 105,
        '1千2百万': 12000000,
        '4천5백원': 4500,
        '1만 2천원': 12000,
        '1万 2000円': 12000,
        오천원: 5000,
        '一、二〇〇円': 1200,
      },
      'other digits': { '２，４８０円': 2480, '฿๑๕๐': 150, '٣٥٫٥٠': 35.5, '₹१२०': 120 },
      'a price among other numbers': {
        '6 Flaschen 11,94 EUR': 11.94,
        '500 g £3.20': 3.2,
        '2 $5': 5,
        'Dinner for 2 €45': 45,
        '2 EUR 5,00': 5,
        '5 € 750 ml': 5,
        '2 x 3.50': 3.5,
        'Pizza 4 formaggi 12': 12,
        '三文鱼 48': 48,
        불백8000: 8000,
        '套餐一¥38': 38,
        '떡볶이₩3000': 3000,
      },
      'a minus sign': {
        '-1,50': -1.5,
        '1,50-': -1.5,
        '1,50- €': -1.5,
        '−$2.00': -2,
        '€ -3,10': -3.1,
        '▲100': -100,
        '-.50': -0.5,
      },
      'a leader': {
        'Soup - 4.50': 4.5,
        'Soup-4.50': 4.5,
        'Soup ---4.50': 4.5,
        'Soup....45': 45,
        'Soup .450': 450,
        'Soup . . .45': 45,
      },
    })
  )('with %s', (_kind, amountsByText) => {
    it.each(Object.entries(amountsByText))('reads %s as %d', (text, expected) => {
      expect(parseAmount(text)).toBe(expected);
    });
  });

  it.each([
    ['4.750', 'KWD', 4.75],
    ['4.750', undefined, 4750],
    ['12:30', 'SEK', 12.3],
    ['12:30', undefined, null],
    ['85p', 'RUB', 85],
    ['500 K', 'MMK', 500],
    ['50 fils', 'AED', 0.5],
    ['50 fils', 'KWD', 0.05],
    ['50 ct', 'EUR', 0.5],
    ['$3.499/gal', 'USD', 3.499],
    ['$1.250/l', 'CLP', 1250],
    ['B120', 'THB', 120],
    ['B120', undefined, null],
  ])('reads %s with the hint %s as %s', (text, currencyHint, expected) => {
    expect(parseAmount(text, currencyHint)).toBe(expected);
  });

  it('prefers the printed symbol to the hint', () => {
    expect(parseAmount('Rp 4.750', 'KWD')).toBe(4750);
  });

  it('ignores a hint that is not in the catalog', () => {
    expect(parseAmount('4.750', 'ZZZ')).toBe(4750);
  });

  it.each([
    '',
    'abc',
    '-30%',
    'EUR 19 %',
    '750 ml',
    '1.5 L',
    '0,75 l',
    '1,25 l',
    '6x330ml',
    '09.01.2027',
    '2027-01-09',
    '1/9/2027',
    '12/2027',
    '5 km',
    '2027年1月9日',
    '12:30:45',
    '4006381333931',
    '4 006381 333931',
    '0 12345 67890 5',
    '9 Jan 2027',
    'January 9, 2027',
    '01 23 45 67 89',
    '1/2',
    '2,5 m²',
    '(415) 555-0132',
    '+49 30 1234 5678',
    'No. 12',
    '五花肉',
    '$1234567890123456',
  ])('finds no price in "%s"', (text) => {
    expect(parsePrice(text)).toBeNull();
  });

  it.each([
    ['12.50', []],
    ['7€90', ['EUR']],
    ['R$ 5,79', ['BRL']],
    ['R45', ['ZAR']],
    ['¥980', ['CNY', 'JPY']],
    ['49 kr', ['DKK', 'ISK', 'NOK', 'SEK']],
    ['$25 MXN', ['MXN']],
    ['85p', ['GBP']],
    ['65k VND', ['VND']],
    ['12,00z1', ['PLN']],
    ['CUP 4,50 €', ['EUR']],
    ['Cup 4.50', []],
    ['M 4.50', []],
    ['Liqueur 4.50', []],
  ])('lists the currencies that %s can mean', (text, expected) => {
    expect(parsePrice(text).currencyCodes).toEqual(expected);
  });
});
