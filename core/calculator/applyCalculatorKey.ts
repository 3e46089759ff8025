import { endsWithOperand, MAX_EXPRESSION_LENGTH } from './expressionSyntax';

const TRAILING_NUMBER_PATTERN = /[\d.]*$/;
const TRAILING_OPERATORS_PATTERN = /[+−×÷]+$/;
const TRAILING_SIGN_PATTERN = /[+−]$/;

/** Starts an operand with `text`. It multiplies an operand that directly precedes it. */
function startOperand(expression: string, text: string): string {
  return endsWithOperand(expression) ? `${expression}×${text}` : expression + text;
}

function appendToNumber(expression: string, character: string): string {
  const [number = ''] = TRAILING_NUMBER_PATTERN.exec(expression) ?? [];
  if (number === '') return startOperand(expression, character === '.' ? '0.' : character);
  if (character === '.') return number.includes('.') ? expression : `${expression}.`;
  return number === '0' ? expression.slice(0, -1) + character : expression + character;
}

/** Appends `operator` to the last operand, replacing the operators typed since. */
function appendOperator(expression: string, operator: string): string {
  const operands = expression.replace(TRAILING_OPERATORS_PATTERN, '');
  return endsWithOperand(operands) ? operands + operator : operands;
}

function editExpression(expression: string, key: string): string {
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return expression.slice(0, -1);
    case '(':
      return startOperand(expression, key);
    case ')':
      return expression + key;
    case '−':
      return expression.replace(TRAILING_SIGN_PATTERN, '') + key;
    case '+':
    case '×':
    case '÷':
    case '%':
      return appendOperator(expression, key);
    default:
      return appendToNumber(expression, key);
  }
}

/**
 * Returns `expression` after a press of `key`, which is `clear`, `backspace` or a character of the
 * syntax. Returns `null` when the result is longer than `MAX_EXPRESSION_LENGTH`.
 */
export function applyCalculatorKey(expression: string, key: string): string | null {
  const editedExpression = editExpression(expression, key);
  return editedExpression.length > MAX_EXPRESSION_LENGTH ? null : editedExpression;
}
