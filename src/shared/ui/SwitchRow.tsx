import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
