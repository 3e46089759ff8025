import { createContext, use } from 'react';

import type { ConvertState } from './getConvertState';

export const ConvertStateContext = createContext<ConvertState | null>(null);

/** The caller renders on every keystroke. */
export function useConvertState(): ConvertState {
  const state = use(ConvertStateContext);
  if (!state) throw new Error('useConvertState requires a ConvertStateProvider ancestor');
  return state;
}
