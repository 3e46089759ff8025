import type { ReactNode } from 'react';
import { View } from 'react-native';

const CORNERS = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

/** Draws a bracket in each corner of its parent. */
export function ScanBrackets(): ReactNode {
  return CORNERS.map((corner) => (
    <View key={corner} className={`absolute size-11 border-white ${corner}`} />
  ));
}
