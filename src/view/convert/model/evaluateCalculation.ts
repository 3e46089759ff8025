import { evaluateExpression, type Evaluation } from '@core/calculator/evaluateExpression';
import { MAX_INTEGER_DIGITS } from '@core/money/amountLimits';

type Calculation = Evaluation | { status: 'tooLarge' };

export type CalculationStatus = Calculation['status'];

/** Evaluates `expression` as an amount, which has limited digits. A cleared calculator is zero. */
export function evaluateCalculation(expression: string): Calculation {
  const evaluation = evaluateExpression(expression || '0');
  const isTooLarge = evaluation.status === 'valid' && evaluation.value.e >= MAX_INTEGER_DIGITS;
  return isTooLarge ? { status: 'tooLarge' } : evaluation;
}
