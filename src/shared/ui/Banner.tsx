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

export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-2 rounded-[14px] px-3.5 ${background}`}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <PressableScale
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] justify-center">
          <Text variant="label" color={color} className="text-right underline">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}
