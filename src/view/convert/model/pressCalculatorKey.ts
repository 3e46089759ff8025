import { t } from 'i18next';

import { applyCalculatorKey } from '@core/calculator/applyCalculatorKey';
import {
  MAX_EXPRESSION_LENGTH,
  OPERATORS,
  tokenizeExpression,
} from '@core/calculator/expressionSyntax';
import { showToast } from '~/shared/ui';

import { setEditor, setInput } from './convertDraft';
import { evaluateCalculation } from './evaluateCalculation';
import type { CalculatorState } from './getInputState';

/** These keys continue from the selected amount. All others replace it. */
export const OPERATOR_KEYS = [...OPERATORS, '%'];

/** Edits the expression. The amount of `baseCode` follows each valid one. */
export function pressCalculatorKey(
  key: string,
  calculator: CalculatorState,
  baseCode: string
): void {
  const isReplaced = calculator.isSelected && !OPERATOR_KEYS.includes(key);
  const text = applyCalculatorKey(isReplaced ? '' : calculator.expression, key);
  if (text === null) {
    const message = t('convert.calculator.tooLong', { limit: MAX_EXPRESSION_LENGTH });
    showToast({ message, isError: true });
    return;
  }

  setEditor({ type: 'calculator', text });
  const calculation = evaluateCalculation(text);
  if (calculation.status !== 'valid') return;

  const expression = tokenizeExpression(text).length > 1 ? text : undefined;
  setInput({ currencyCode: baseCode, amount: calculation.value, expression });
}
