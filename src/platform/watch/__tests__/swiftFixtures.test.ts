import { readFileSync, writeFileSync } from 'node:fs';

import Big from 'big.js';

import { parsePairCode } from '@core/currency/currencyPair';
import { buildQuote } from '@core/money/buildQuote';
import { formatAmount, formatTypedAmount } from '@core/money/formatAmount';
import { getPaidAmount } from '@core/money/quote';
import { createTestRule, createTestSnapshot, TEST_RATES } from '@test/widgets/createTestSnapshot';

const FEES = { feePct: '2', flatFee: '1' };
const AMOUNTS = [0, 1, 5, 25, 1_234_567, 999_999_999];
/** Covers 0, 2 and 3 decimals, the extreme rates, and each style of grouping and symbol position. */
const CONVERSION_CASES = [
  ['EURUSD', 'en-US'],
  ['USDJPY', 'ja-JP'],
  ['GBPEUR', 'de-DE'],
  ['EURKWD', 'fr-FR'],
  ['USDINR', 'en-IN'],
  ['VNDCHF', 'es-ES'],
  ['KWDIRR', 'en-US'],
  ['IRRKWD', 'en-US'],
];

function createSnapshot() {
  return createTestSnapshot({
    pairCodes: ['EURUSD', 'USDJPY'],
    rules: [createTestRule('EURUSD', FEES)],
    expiresAt: new Date('2027-01-20T12:00'),
  });
}

/** The snapshot's conversion, with the texts that the phone shows for each amount. */
function createConversionCase([pairCode, locale]) {
  const rules = [createTestRule(pairCode, FEES)];
  const { numberFormat, pairs } = createTestSnapshot({ pairCodes: [pairCode], locale, rules });
  const quote = buildQuote(parsePairCode(pairCode), TEST_RATES, rules);
  const samples = AMOUNTS.map((amount) => {
    const paidAmount = getPaidAmount(new Big(amount), quote);
    return {
      amount,
      source: formatTypedAmount(String(amount), quote.pair.from, locale),
      target: formatAmount(quote.marketRate.times(amount), quote.pair.to, locale),
      paid: paidAmount && formatAmount(paidAmount, quote.pair.to, locale),
    };
  });
  return { numberFormat, conversion: pairs[0].conversion, samples };
}

it.each([
  ['snapshot.json', createSnapshot],
  ['conversions.json', () => CONVERSION_CASES.map(createConversionCase)],
])("holds the Swift tests' %s equal to the app's output", (fileName, createOutput) => {
  const fixturePath = `targets/Tests/generated/${fileName}`;
  const output = createOutput();
  if (process.env.UPDATE_FIXTURES) {
    writeFileSync(fixturePath, `${JSON.stringify(output, null, 2)}\n`);
  }

  expect(JSON.parse(readFileSync(fixturePath, 'utf8'))).toEqual(output);
});
