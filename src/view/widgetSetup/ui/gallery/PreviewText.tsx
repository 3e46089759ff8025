import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import type { TextNode } from '@core/widget/layout/widgetNode';

/** A widget has fixed text sizes of its own, so this is not the design system's `Text`. */
export function PreviewText({ node, style }: { node: TextNode; style: TextStyle }): ReactNode {
  return (
    <Text
      adjustsFontSizeToFit
      allowFontScaling={false}
      numberOfLines={node.isMultiline ? 2 : 1}
      className={`shrink text-center font-sans text-${node.color}`}
      style={[style, { fontSize: node.size, fontWeight: node.isBold ? '600' : '400' }]}>
      {node.text}
    </Text>
  );
}
