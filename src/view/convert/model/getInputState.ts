import type { BaseRates } from '@core/money/getMarketRate';
import type { ConvertInput } from '~/entity/convertInput';

import type { ConvertDraft, TypedInput } from './convertDraft';
import { getInitialExpression, getInitialFieldText } from './editorText';
import { evaluateCalculation, type CalculationStatus } from './evaluateCalculation';
import { rebaseInput } from './rebaseInput';

export interface FieldState {
  code: string;
  text: string;
}

export interface CalculatorState {
  expression: string;
  /** True until the first key press. */
  isSelected: boolean;
}

export interface InputState {
  base: TypedInput;
  /** Unless it is `valid`, `base` holds the last valid amount and the rows show no results. */
  status: CalculationStatus;
  field: FieldState | null;
  calculator: CalculatorState | null;
}

interface StoredState {
  initialInput: ConvertInput;
  favorites: string[];
  rates: BaseRates;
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
export function getInputState(
  draft: ConvertDraft,
  stored: StoredState,
  locale: string
): InputState {
  const { editor } = draft;
  const base = getBase(draft, stored);
  const state: InputState = { base, status: 'valid', field: null, calculator: null };
  if (!editor) return state;

  if (editor.type === 'calculator') {
    const expression = editor.text ?? getInitialExpression(base.amount, base.currencyCode);
    const { status } = evaluateCalculation(expression);
    return { ...state, status, calculator: { expression, isSelected: editor.text === null } };
  }

  const { amount } = rebaseInput(base, editor.code, stored.rates);
  const text = editor.text ?? getInitialFieldText(amount, editor.code, locale);
  return { ...state, field: { code: editor.code, text } };
}
