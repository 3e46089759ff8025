import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '~/shared/lib/useIsShortWindow';

import { CalculatorKey } from './CalculatorKey';

const KEY_ROWS = [
  ['clear', '(', ')', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['.', '0', 'backspace', '%'],
];

/** In a short window the keys shrink, to leave room for the base row and one result. */
export function Keypad({ onKeyPress }: { onKeyPress(key: string): void }): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="gap-1.5">
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} className={`flex-row gap-1.5 ${isShortWindow ? 'h-10' : 'h-[50px]'}`}>
          {keys.map((key) => (
            <CalculatorKey key={key} keyName={key} onPress={() => onKeyPress(key)} />
          ))}
        </View>
      ))}
    </View>
  );
}
