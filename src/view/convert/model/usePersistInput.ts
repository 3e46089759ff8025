import { useEffect } from 'react';

import { saveConvertInput, type ConvertInput } from '~/entity/convertInput';
import { useCurrentAmount } from '~/feature/quote';
import { useStorageMutation } from '~/shared/services';

/** Keeps SQLite's synchronous write out of the frame of a keystroke. */
const WRITE_DELAY_MS = 100;

/** Stores the input for the next launch and for the other screens that use the current amount. */
export function usePersistInput({ currencyCode, amount }: ConvertInput): void {
  const storedInput = useCurrentAmount();
  const { mutate: saveInput } = useStorageMutation(saveConvertInput);
  const isStored = storedInput.currencyCode === currencyCode && storedInput.amount.eq(amount);

  useEffect(() => {
    if (isStored) return;
    const timer = setTimeout(() => saveInput({ currencyCode, amount }), WRITE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isStored, saveInput, currencyCode, amount]);
}
