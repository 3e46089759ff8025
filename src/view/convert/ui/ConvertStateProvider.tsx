import { keyBy } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useFavorites } from '~/entity/currency';
import { useRateSnapshot } from '~/entity/rate';
import { useCurrentAmount, useQuoteLookup } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';

import { resetDraft, useConvertDraft } from '../model/convertDraft';
import { ConvertStateContext } from '../model/ConvertStateContext';
import { getInputState } from '../model/getInputState';
import { usePersistInput } from '../model/usePersistInput';

/** Derives the screen's state once per keystroke, which then renders only the state's readers. */
export function ConvertStateProvider({ children }: { children: ReactNode }): ReactNode {
  const locale = useLocale();
  const draft = useConvertDraft();
  const favorites = useFavorites();
  const snapshot = useRateSnapshot();
  const getQuote = useQuoteLookup();
  // Read once: the default amount follows the order of the favourites until one is stored.
  const [initialInput] = useState(useCurrentAmount());

  const inputState = useMemo(
    () => getInputState(draft, { initialInput, favorites, rates: snapshot?.rates ?? {} }, locale),
    [draft, initialInput, favorites, snapshot, locale]
  );
  const from = inputState.base.currencyCode;
  const quotesByCode = useMemo(() => {
    const quotes = favorites.flatMap((to) => getQuote({ from, to }) ?? []);
    return keyBy(quotes, ({ pair }) => pair.to);
  }, [favorites, getQuote, from]);
  const state = useMemo(() => ({ ...inputState, quotesByCode }), [inputState, quotesByCode]);

  usePersistInput(inputState.base);
  useEffect(() => resetDraft, []);

  return <ConvertStateContext value={state}>{children}</ConvertStateContext>;
}
