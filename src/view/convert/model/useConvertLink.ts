import { difference } from 'es-toolkit';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useUpdateFavorites } from '~/entity/currency';
import { showToast } from '~/shared/ui';

import { setBaseCode, setEditor, setInput } from './convertDraft';
import { parseConvertLink, type ConvertLink } from './parseConvertLink';

function loadLinkedAmount({ pair, amount }: ConvertLink): void {
  Keyboard.dismiss();
  setEditor(null);
  if (amount) setInput({ currencyCode: pair.from, amount });
  else setBaseCode(pair.from);
}

/** Applies the route's `pair` and `amount`, and adds missing favourites at the top. */
export function useConvertLink(): void {
  const { pair, amount } = useLocalSearchParams();
  const navigation = useNavigation<{ replaceParams(parameters: object): void }>();
  const updateFavorites = useUpdateFavorites();

  useEffect(() => {
    if (pair === undefined && amount === undefined) return;
    // Cleared so that the same link applies again when it is opened a second time.
    navigation.replaceParams({});

    const link = parseConvertLink({ pair, amount });
    if (!link) {
      showToast({ message: t('convert.invalidLink'), isError: true });
      return;
    }
    const linkedCodes = [link.pair.from, link.pair.to];
    updateFavorites((codes) => [...difference(linkedCodes, codes), ...codes]);
    loadLinkedAmount(link);
  }, [pair, amount, navigation, updateFavorites]);
}
