import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CalculatorKey } from './CalculatorKey';

const KEY_ROWS = [
  ['clear', '(', ')', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['.', '0', 'backspace', '%'],
];

/** Below this window height, full-size keys leave no room for the base row and one result. */
const COMPACT_WINDOW_HEIGHT = 740;

export function Keypad({ onKeyPress }: { onKeyPress(key: string): void }): ReactNode {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View className="gap-1.5">
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} className={`flex-row gap-1.5 ${isCompact ? 'h-10' : 'h-[50px]'}`}>
          {keys.map((key) => (
            <CalculatorKey key={key} keyName={key} onPress={() => onKeyPress(key)} />
          ))}
        </View>
      ))}
    </View>
  );
}
