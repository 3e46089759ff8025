import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** The action moves to a second line when it would leave the message too little width. */
export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end gap-x-2 rounded-[14px] px-3.5 ${background}`}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} className="grow basis-[54%] py-2.5">
        {message}
      </Text>
      {action && (
        <PressableScale
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-full justify-center">
          <Text variant="label" color={color} className="text-right underline">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}
