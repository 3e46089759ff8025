import { create } from 'zustand';

import type { ConvertInput } from '~/entity/convertInput';

export interface TypedInput extends ConvertInput {
  /** The calculator expression whose value is `amount`. */
  expression?: string;
}

/**
 * An open amount field or calculator. `text` is `null` until the first keystroke: the editor then
 * shows the rounded amount while the rows keep using the exact one.
 */
type EditorDraft =
  | { type: 'field'; code: string; text: string | null }
  | { type: 'calculator'; text: string | null };

/** What the user has changed on the Convert screen since the launch. */
export interface ConvertDraft {
  input: TypedInput | null;
  /** Differs from the currency of `input` after "Set as base". */
  baseCode: string | null;
  editor: EditorDraft | null;
}

export const useConvertDraft = create<ConvertDraft>(() => ({
  input: null,
  baseCode: null,
  editor: null,
}));

export function resetDraft(): void {
  useConvertDraft.setState(useConvertDraft.getInitialState());
}

export function setInput(input: TypedInput): void {
  useConvertDraft.setState({ input, baseCode: input.currencyCode });
}

export function setEditor(editor: EditorDraft | null): void {
  useConvertDraft.setState({ editor });
}

export function isCalculatorOpen(): boolean {
  return useConvertDraft.getState().editor?.type === 'calculator';
}

/** Every row keeps its amount, except that a calculation in progress moves to the new base. */
export function setBaseCode(baseCode: string): void {
  const { input, editor } = useConvertDraft.getState();
  const isCalculating = editor?.type === 'calculator' && editor.text !== null;
  if (input && isCalculating) setInput({ ...input, currencyCode: baseCode });
  else useConvertDraft.setState({ baseCode });
}
