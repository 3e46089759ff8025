import type { ReactNode } from 'react';

import { IconButton } from '~/shared/ui';

interface CameraSwitchProps {
  icon: 'flash' | 'search';
  label: string;
  isOn: boolean;
  onPress(): void;
}

export function CameraSwitch({ icon, label, isOn, onPress }: CameraSwitchProps): ReactNode {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? icon : `${icon}-outline`}
      tone={isOn ? 'primary' : 'surface'}
      label={label}
      onPress={onPress}
    />
  );
}
