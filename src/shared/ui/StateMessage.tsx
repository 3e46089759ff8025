import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from '../lib/useAnnouncement';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** `warning` marks a failure, which is also announced. */
  tone?: 'subtle' | 'warning';
  /** Pass `false` while the screen is mounted but not focused. */
  isAnnounced?: boolean;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An empty or failed state. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'subtle',
  isAnnounced = tone === 'warning',
  action,
  children,
}: StateMessageProps): ReactNode {
  useAnnouncement(isAnnounced ? title : undefined);
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-6">
      <IconTile icon={icon} size="large" tone={tone} />
      <View className="w-full max-w-[340px] gap-1.5">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="foreground-secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
      {action && <Button className="min-w-44 max-w-full" {...action} />}
    </View>
  );
}
