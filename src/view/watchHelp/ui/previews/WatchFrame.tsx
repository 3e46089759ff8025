import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { ColorSchemeScope, PALETTE } from '~/shared/theme';

export const CLOCK_TEXT = '9:41';

const UPPER_STRAP_PATH = 'M52 0h88q1 17 14 28H38Q51 17 52 0z';
const LOWER_STRAP_PATH = 'M52 244h88q1-17 14-28H38q13 11 14 28z';
const { primary: STRAP_COLOR, border: CASE_COLOR } = PALETTE.light;

/** A drawn watch around its always-dark screen. The straps reach the edges of a `PreviewCard`. */
export function WatchFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View accessible className="-my-4 items-center justify-center">
      <Svg width={192} height={244}>
        <Path d={UPPER_STRAP_PATH} fill={STRAP_COLOR} />
        <Path d={LOWER_STRAP_PATH} fill={STRAP_COLOR} />
        <Rect x={177} y={68} width={13} height={32} rx={5} fill={CASE_COLOR} />
        <Rect x={177} y={120} width={8} height={48} rx={3} fill={CASE_COLOR} />
        <Rect x={10} y={20} width={172} height={204} rx={48} fill={CASE_COLOR} />
        <Rect x={14} y={24} width={164} height={196} rx={44} fill="black" />
      </Svg>
      <ColorSchemeScope scheme="dark" className="absolute h-40 w-[134px] justify-between">
        {children}
      </ColorSchemeScope>
    </View>
  );
}
