import { without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import {
  formatPairCode,
  formatPairTitle,
  parsePairCode,
  swapPair,
} from '@core/currency/currencyPair';
import { updateSettings, useSettings } from '~/entity/settings';
import { useWidgetPairs } from '~/feature/widgetSnapshot';
import { moveToIndex } from '~/shared/lib/moveToIndex';
import { useStorageMutation } from '~/shared/services';
import { showToast } from '~/shared/ui';

export interface PairList {
  pairCodes: string[];
  /** True while the list follows the favourites. */
  isDefault: boolean;
  savePairs(pairCodes: string[]): void;
  movePair(pairCode: string, offset: number): void;
  reversePair(pairCode: string): void;
  removePair(pairCode: string): void;
  resetPairs(): void;
}

export function usePairList(): PairList {
  const { t } = useTranslation();
  const { widgetPairs } = useSettings();
  const { mutate: saveSettings } = useStorageMutation(updateSettings);
  const pairCodes = useWidgetPairs().map(formatPairCode);

  function savePairs(nextCodes: string[]): void {
    saveSettings({ widgetPairs: nextCodes });
  }

  function saveWithUndo(nextCodes: string[] | null, message: string): void {
    const action = { label: t('common.undo'), onPress: () => saveSettings({ widgetPairs }) };
    saveSettings({ widgetPairs: nextCodes }, { onSuccess: () => showToast({ message, action }) });
  }

  function movePair(pairCode: string, offset: number): void {
    savePairs(moveToIndex(pairCodes, pairCode, Math.max(0, pairCodes.indexOf(pairCode) + offset)));
  }

  /** When the reverse is listed too, the two exchange positions. */
  function reversePair(pairCode: string): void {
    const reversedCode = formatPairCode(swapPair(parsePairCode(pairCode)));
    const replacements = { [pairCode]: reversedCode, [reversedCode]: pairCode };
    savePairs(pairCodes.map((code) => replacements[code] ?? code));
  }

  function removePair(pairCode: string): void {
    const pair = formatPairTitle(parsePairCode(pairCode));
    saveWithUndo(without(pairCodes, pairCode), t('widgets.pairRemoved', { pair }));
  }

  return {
    pairCodes,
    isDefault: widgetPairs === null,
    savePairs,
    movePair,
    reversePair,
    removePair,
    resetPairs: () => saveWithUndo(null, t('widgets.pairsReset')),
  };
}
