import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { formatPairCode, type CurrencyPair } from '@core/currency/currencyPair';
import { useTravelPair } from '~/feature/quote';
import { playHaptic } from '~/shared/lib/playHaptic';

import { isCalculatorOpen, setBaseCode, setEditor } from './convertDraft';
import { currencyMenu, type MenuAction } from './currencyMenu';
import { openField } from './fieldActions';
import { useFavoriteActions } from './useFavoriteActions';

export interface RowActions {
  selectRow(code: string): void;
  openMenu(code: string): Promise<void>;
  runMenuAction(code: string, action: MenuAction): void;
  moveFavorite(code: string, offset: number): void;
}

function selectRow(code: string): void {
  if (isCalculatorOpen()) setBaseCode(code);
  else openField(code);
}

export function useRowActions(selectedCode: string): RowActions {
  const travelPair = useTravelPair();
  const { moveFavorite, removeFavorite } = useFavoriteActions();

  /** Pairs the row with the home currency. The home row takes the base, or the travel currency. */
  function getRowPair(code: string): CurrencyPair {
    const from = [code, selectedCode].find((candidate) => candidate !== travelPair.to);
    return from ? { ...travelPair, from } : travelPair;
  }

  function runMenuAction(code: string, action: MenuAction): void {
    const pairCode = formatPairCode(getRowPair(code));
    switch (action) {
      case 'setBase':
        return setBaseCode(code);
      case 'editRule':
        return router.navigate(`/rule-editor?pair=${pairCode}`);
      case 'showChart':
        return router.navigate(`/charts?pair=${pairCode}`);
      case 'remove':
        // An open expression must not pass to the currency that becomes the base.
        if (code === selectedCode) setEditor(null);
        return removeFavorite(code);
    }
  }

  async function openMenu(code: string): Promise<void> {
    playHaptic();
    Keyboard.dismiss();
    const input = { code, isBase: code === selectedCode, pair: getRowPair(code) };
    const action = await currencyMenu.openModal(input);
    if (action) runMenuAction(code, action);
  }

  return { selectRow, openMenu, runMenuAction, moveFavorite };
}
