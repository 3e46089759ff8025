import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useFavorites } from '~/entity/currency';
import { useRateSnapshot } from '~/entity/rate';
import { useCurrentAmount } from '~/feature/quote';
import { useLocale } from '~/shared/i18n';

import { resetDraft, useConvertDraft } from '../model/convertDraft';
import { ConvertStateContext } from '../model/ConvertStateContext';
import { getConvertState } from '../model/getConvertState';
import { usePersistInput } from '../model/usePersistInput';

/** Derives the screen's state once per keystroke, which then renders only the state's readers. */
export function ConvertStateProvider({ children }: { children: ReactNode }): ReactNode {
  const locale = useLocale();
  const draft = useConvertDraft();
  const favorites = useFavorites();
  const snapshot = useRateSnapshot();
  const [initialInput] = useState(useCurrentAmount());

  const state = useMemo(
    () => getConvertState(draft, { initialInput, favorites, rates: snapshot?.rates ?? {} }, locale),
    [draft, initialInput, favorites, snapshot, locale]
  );
  usePersistInput(state.base);
  useEffect(() => resetDraft, []);

  return <ConvertStateContext value={state}>{children}</ConvertStateContext>;
}
