import { createContext, use } from 'react';

import type { Quote } from '@core/money/quote';

import type { InputState } from './getInputState';

interface ConvertState extends InputState {
  /** From the base to each favourite that has a rate, in the order of the favourites. */
  quotesByCode: Record<string, Quote>;
}

export const ConvertStateContext = createContext<ConvertState | null>(null);

/** The caller renders on every keystroke. */
export function useConvertState(): ConvertState {
  const state = use(ConvertStateContext);
  if (!state) throw new Error('useConvertState requires a ConvertStateProvider ancestor');
  return state;
}
