export const MAX_EXPRESSION_LENGTH = 200;

export const OPERATORS = ['+', '−', '×', '÷'];

const OPERATORS_BY_ASCII_SIGN: Record<string, string> = { '-': '−', '*': '×', '/': '÷' };

const TOKEN_PATTERN = /[\d.]+|\S/g;
const OPERAND_END_PATTERN = /[\d.)%]$/;

/** Splits `expression` into numbers and single signs, without its spaces. */
export function tokenizeExpression(expression: string): string[] {
  const tokens = expression.match(TOKEN_PATTERN) ?? [];
  return tokens.map((token) => OPERATORS_BY_ASCII_SIGN[token] ?? token);
}

/** True when an operator after `text` is binary rather than a sign. */
export function endsWithOperand(text: string): boolean {
  return OPERAND_END_PATTERN.test(text);
}
