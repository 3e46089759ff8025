import { formatExpression } from '../formatExpression';

it.each([
  ['1200×4+10%', 'en-US', '1,200 × 4 + 10%'],
  ['1200.50÷3', 'de-DE', '1.200,50 ÷ 3'],
  ['−5×(−2−1)', 'en-US', '−5 × (−2 − 1)'],
  ['12.', 'de-DE', '12,'],
])('formats %s in %s as %s', (expression, locale, expected) => {
  expect(formatExpression(expression, locale)).toBe(expected);
});
