import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from './SectionTitle';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  /** Drawn above the first row. */
  sectionTitle?: string | null;
  children: ReactNode;
}

/** One row of a card. A virtualized list cannot wrap its rows, so each draws its part of the card. */
export function GroupedRow({
  isFirst,
  isLast,
  sectionTitle,
  children,
}: GroupedRowProps): ReactNode {
  const topEdge = isFirst ? 'rounded-t-card' : 'border-t border-border';
  const bottomEdge = isLast ? 'rounded-b-card' : '';
  return (
    <View>
      {isFirst && sectionTitle ? <SectionTitle>{sectionTitle}</SectionTitle> : null}
      <View className={`overflow-hidden bg-surface ${topEdge} ${bottomEdge}`}>{children}</View>
    </View>
  );
}
