import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="caption-strong"
      color="foreground-secondary"
      className="px-1 pb-1.5 pt-4">
      {children}
    </Text>
  );
}
