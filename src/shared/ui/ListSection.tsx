import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { GroupedRow } from './GroupedRow';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A card with a divider between its children. */
export function ListSection({ title, children }: ListSectionProps): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupedRow sectionTitle={title} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
