import Big from 'big.js';

import { parseAmountInput } from '@core/money/parseAmountInput';

import { setEditor, setInput, useConvertDraft } from './convertDraft';

function isFieldOpen(code: string): boolean {
  const { editor } = useConvertDraft.getState();
  return editor?.type === 'field' && editor.code === code;
}

export function openField(code: string): void {
  if (!isFieldOpen(code)) setEditor({ type: 'field', code, text: null });
}

export function setFieldText(code: string, text: string, locale: string): void {
  setEditor({ type: 'field', code, text });
  setInput({ currencyCode: code, amount: parseAmountInput(text, locale) ?? new Big(0) });
}

/** Does nothing once another editor has replaced the field of `code`. */
export function closeField(code: string): void {
  if (isFieldOpen(code)) setEditor(null);
}
