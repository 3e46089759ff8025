import { tokenizeExpression } from '@core/calculator/expressionSyntax';
import { formatEditableDecimal } from '@core/money/formatDecimal';
import type { BaseRates } from '@core/money/getMarketRate';
import { roundAmount } from '@core/money/roundAmount';
import type { ConvertInput } from '~/entity/convertInput';

import type { ConvertDraft, TypedInput } from './convertDraft';
import { evaluateCalculation, type CalculationStatus } from './evaluateCalculation';
import { rebaseInput } from './rebaseInput';

const ZERO_FRACTION_PATTERN = /\.0+$/;

export interface FieldState {
  code: string;
  text: string;
}

export interface CalculatorState {
  expression: string;
  /** True until the first key press. */
  isSelected: boolean;
  status: CalculationStatus;
}

export interface ConvertState {
  base: TypedInput;
  field: FieldState | null;
  calculator: CalculatorState | null;
}

interface StoredState {
  initialInput: ConvertInput;
  favorites: string[];
  rates: BaseRates;
}

function roundForEditing({ amount, currencyCode }: ConvertInput): string {
  return roundAmount(amount, currencyCode).replace(ZERO_FRACTION_PATTERN, '');
}

/** A base that was removed or has no rate gives way to the first favourite with a rate. */
function getBase(draft: ConvertDraft, { initialInput, favorites, rates }: StoredState): TypedInput {
  const input = draft.input ?? initialInput;
  const baseCode = [draft.baseCode ?? input.currencyCode, ...favorites].find(
    (code) => favorites.includes(code) && code in rates
  );
  return baseCode ? rebaseInput(input, baseCode, rates) : input;
}

/** Returns what the Convert screen shows for `draft`. */
export function getConvertState(
  draft: ConvertDraft,
  stored: StoredState,
  locale: string
): ConvertState {
  const { editor } = draft;
  const base = getBase(draft, stored);
  const state = { base, field: null, calculator: null };
  if (!editor) return state;

  if (editor.type === 'calculator') {
    const expression = editor.text ?? tokenizeExpression(roundForEditing(base)).join('');
    const { status } = evaluateCalculation(expression);
    return { ...state, calculator: { expression, status, isSelected: editor.text === null } };
  }

  // A decimal pad has no minus key, so a negative result is edited without its sign.
  const rowInput = rebaseInput({ ...base, amount: base.amount.abs() }, editor.code, stored.rates);
  const text = editor.text ?? formatEditableDecimal(roundForEditing(rowInput), locale);
  return { ...state, field: { code: editor.code, text } };
}
