import { z } from 'zod';

export const widgetStateSchema = z.object({
  /** The typed amount, with a dot as its decimal mark. */
  input: z.string(),
  pageIndex: z.int(),
});

/** What the buttons of a widget change. */
export type WidgetState = z.infer<typeof widgetStateSchema>;

export const INITIAL_WIDGET_STATE: WidgetState = { input: '0', pageIndex: 0 };

/** A longer amount would be illegible in a widget. */
export const WIDGET_INPUT_PATTERN = /^\d{1,10}(\.\d{0,3})?$/;

/** Applies a digit, `.`, `clear` or `nextPage`. A key that would make the amount invalid is ignored. */
export function applyWidgetKey(state: WidgetState, key: string): WidgetState {
  if (key === 'nextPage') return { ...state, pageIndex: state.pageIndex + 1 };
  if (key === 'clear') return { ...state, input: INITIAL_WIDGET_STATE.input };

  const input = (state.input + key).replace(/^0(?=\d)/, '');
  return WIDGET_INPUT_PATTERN.test(input) ? { ...state, input } : state;
}
