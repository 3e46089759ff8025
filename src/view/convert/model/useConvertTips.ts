import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { useRateSnapshot } from '~/entity/rate';
import { useSettings } from '~/entity/settings';
import { useAllowTips } from '~/feature/tips';

import { setEditor } from './convertDraft';

/** Allows the first-run tips while their controls show, except during a visit that a link began. */
export function useConvertTips(): void {
  const { tipsSeen } = useSettings();
  const isFocused = useIsFocused();
  const hasRates = useRateSnapshot() !== null;
  const hasLink = useLocalSearchParams().pair !== undefined;

  const [wasLinked, setWasLinked] = useState(false);
  const isLinkedVisit = isFocused && (hasLink || wasLinked);
  if (isLinkedVisit !== wasLinked) setWasLinked(isLinkedVisit);

  useAllowTips(isFocused && hasRates && !isLinkedVisit);

  // After Reset tips, an open calculator would hide the Add currency button.
  useEffect(() => {
    if (!tipsSeen) setEditor(null);
  }, [tipsSeen]);
}
