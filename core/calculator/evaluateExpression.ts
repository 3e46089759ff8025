import type Big from 'big.js';

import { MAX_EXPRESSION_LENGTH, tokenizeExpression } from './expressionSyntax';
import {
  addFractions,
  createFraction,
  invertFraction,
  multiplyFractions,
  negateFraction,
  type Fraction,
} from './fraction';

export type Evaluation =
  { status: 'valid'; value: Big } | { status: 'invalid' } | { status: 'divisionByZero' };

interface Operand {
  value: Fraction;
  isPercentage: boolean;
}

const NUMBER_PATTERN = /^(\d+(\.\d*)?|\.\d+)$/;
const ONE = createFraction(1);
const ONE_PERCENT = createFraction(1, 100);

// Each parse function consumes the start of `tokens` and returns `null` on a syntax error.

function parsePrimary(tokens: string[]): Fraction | null {
  const token = tokens.shift() ?? '';
  if (token !== '(') return NUMBER_PATTERN.test(token) ? createFraction(token) : null;

  const sum = parseSum(tokens);
  return tokens.shift() === ')' ? sum : null;
}

function parseFactor(tokens: string[]): Operand | null {
  const isNegative = tokens[0] === '−';
  if (isNegative) tokens.shift();
  const magnitude = parsePrimary(tokens);
  if (!magnitude) return null;

  const value = isNegative ? negateFraction(magnitude) : magnitude;
  if (tokens[0] !== '%') return { value, isPercentage: false };
  tokens.shift();
  return { value: multiplyFractions(value, ONE_PERCENT), isPercentage: true };
}

function parseProduct(tokens: string[]): Operand | null {
  let product = parseFactor(tokens);
  while (product && (tokens[0] === '×' || tokens[0] === '÷')) {
    const operator = tokens.shift();
    const factor = parseFactor(tokens);
    if (!factor) return null;

    const multiplier = operator === '×' ? factor.value : invertFraction(factor.value);
    product = { value: multiplyFractions(product.value, multiplier), isPercentage: false };
  }
  return product;
}

function parseSum(tokens: string[]): Fraction | null {
  let sum = parseProduct(tokens)?.value ?? null;
  while (sum && (tokens[0] === '+' || tokens[0] === '−')) {
    const operator = tokens.shift();
    const term = parseProduct(tokens);
    if (!term) return null;

    const addend = operator === '+' ? term.value : negateFraction(term.value);
    sum = term.isPercentage
      ? multiplyFractions(sum, addFractions(ONE, addend))
      : addFractions(sum, addend);
  }
  return sum;
}

/**
 * Evaluates dot-decimal numbers with + − × ÷ % and parentheses. An added or subtracted percentage
 * is a share of the sum before it, so `80+15%` is 92.
 */
export function evaluateExpression(expression: string): Evaluation {
  if (expression.length > MAX_EXPRESSION_LENGTH) return { status: 'invalid' };

  const tokens = tokenizeExpression(expression);
  const sum = parseSum(tokens);
  if (!sum || tokens.length > 0) return { status: 'invalid' };
  if (sum.denominator.eq(0)) return { status: 'divisionByZero' };
  return { status: 'valid', value: sum.numerator.div(sum.denominator) };
}
