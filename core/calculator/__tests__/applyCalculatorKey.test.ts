import { applyCalculatorKey } from '../applyCalculatorKey';

it.each([
  ['appends a digit', '12', '5', '125'],
  ['replaces a leading zero', '3+0', '5', '3+5'],
  ['starts a fraction with a zero', '3+', '.', '3+0.'],
  ['ignores a second decimal mark', '1.5', '.', '1.5'],
  ['replaces a mistyped operator', '8+', '×', '8×'],
  ['replaces a plus with a minus', '8+', '−', '8−'],
  ['keeps a minus after × as a sign', '8×', '−', '8×−'],
  ['ignores an operator without an operand', '(', '×', '('],
  ['multiplies a number by a parenthesis', '2', '(', '2×('],
  ['multiplies a parenthesis by a number', '(1+2)', '3', '(1+2)×3'],
  ['deletes the last character', '12+', 'backspace', '12'],
  ['clears the expression', '12+3', 'clear', ''],
])('%s', (_title, expression, key, expected) => {
  expect(applyCalculatorKey(expression, key)).toBe(expected);
});

it('refuses the 201st character', () => {
  expect(applyCalculatorKey('1+'.repeat(100), '1')).toBeNull();
});
