import fc from 'fast-check';

import { evaluateExpression } from '../evaluateExpression';

function getValueText(expression) {
  return evaluateExpression(expression).value?.toFixed();
}

it.each([
  ['25×4', '100'],
  ['2+3×4', '14'],
  ['(2+3)×4', '20'],
  ['10−4−3', '3'],
  ['100÷5÷2', '10'],
  ['−5+8', '3'],
  ['3×−(1+1)', '-6'],
])('applies operator precedence to %s', (expression, expected) => {
  expect(getValueText(expression)).toBe(expected);
});

it.each([
  ['0.1+0.2', '0.3'],
  ['100÷3×3', '100'],
  ['999999999999999−0.01', '999999999999998.99'],
])('evaluates %s without a rounding error', (expression, expected) => {
  expect(getValueText(expression)).toBe(expected);
});

it.each([
  ['80+15%', '92'],
  ['80−25%', '60'],
  ['1200×4+10%', '5280'],
  ['100+10%+10%', '121'],
  ['80+(10+5)%', '92'],
])('takes the percentage in %s from the sum before it', (expression, expected) => {
  expect(getValueText(expression)).toBe(expected);
});

it.each([
  ['15%', '0.15'],
  ['80×15%', '12'],
  ['80÷50%', '160'],
  ['5+10%×80', '13'],
])('reads the percentage in %s as hundredths', (expression, expected) => {
  expect(getValueText(expression)).toBe(expected);
});

it.each([
  ['9*4/3-2', '10'],
  [' 80 + 15 % ', '92'],
  ['12.+.5', '12.5'],
])('accepts the spelling "%s"', (expression, expected) => {
  expect(getValueText(expression)).toBe(expected);
});

it.each([
  '',
  '3××4',
  '(1+2',
  '1+2)',
  '()',
  '25×',
  '1.2.3',
  '.',
  '1 2',
  '5%%',
  '1e9',
  'abc',
  '7÷0+',
])('rejects "%s" as invalid', (expression) => {
  expect(evaluateExpression(expression)).toEqual({ status: 'invalid' });
});

it.each(['7÷0', '0÷0', '7÷(2−2)', '1÷(1÷0)', '7÷0×0+1'])(
  'reports the division by zero in %s',
  (expression) => {
    expect(evaluateExpression(expression)).toEqual({ status: 'divisionByZero' });
  }
);

it.each([
  [200, 'valid'],
  [201, 'invalid'],
])('treats %i characters as %s', (length, expectedStatus) => {
  expect(evaluateExpression('1'.repeat(length)).status).toBe(expectedStatus);
});

it('never throws', () => {
  const expressions = fc.string({ unit: fc.constantFrom(...'0129.+−×÷%() e') });

  fc.assert(
    fc.property(expressions, (expression) => {
      expect(() => evaluateExpression(expression)).not.toThrow();
    }),
    { numRuns: 1000 }
  );
});
