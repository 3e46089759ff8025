import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createTrendSvg } from '@core/widget/createTrendSvg';
import { getGapStyle, getStackStyle } from '@core/widget/layout/flexStyles';
import type { StackNode, WidgetNode } from '@core/widget/layout/widgetNode';
import { Flag } from '~/entity/currency';
import { useThemeColors } from '~/shared/theme';
import { Icon, PressableScale } from '~/shared/ui';
import { PreviewText } from '~/widget/previewGallery';

const ICONS = {
  globe: 'globe-outline',
  lock: 'lock-closed',
  scan: 'scan',
  swap: 'swap-vertical',
} as const;

interface PreviewNodeProps {
  node: WidgetNode;
  parent?: StackNode;
  index?: number;
  onKeyPress(key: string): void;
}

function getSizeStyle({ width, height }: StackNode, parent?: StackNode): ViewStyle {
  const [mainLength, crossLength] = parent?.type === 'row' ? [width, height] : [height, width];
  return {
    width: width === 'fill' ? undefined : width,
    height: height === 'fill' ? undefined : height,
    maxWidth: '100%',
    flex: mainLength === 'fill' ? 1 : undefined,
    alignSelf: crossLength === 'fill' ? 'stretch' : undefined,
  };
}

/** Draws a widget's layout with React Native views. */
export function PreviewNode({ node, parent, index = 0, onKeyPress }: PreviewNodeProps): ReactNode {
  const colors = useThemeColors();
  const gapStyle = getGapStyle(parent, index);

  if (node.type === 'text') return <PreviewText {...node} style={gapStyle} />;
  if (!('children' in node)) {
    return (
      <View style={[gapStyle, node.type === 'spacer' && { flex: 1 }]}>
        {node.type === 'flag' && <Flag code={node.currencyCode} size={node.size} />}
        {node.type === 'icon' && <Icon name={ICONS[node.name]} size={node.size} color="primary" />}
        {node.type === 'chart' && <SvgXml xml={createTrendSvg(node, colors.primary)} />}
      </View>
    );
  }

  const { action } = node;
  const style = [gapStyle, getSizeStyle(node, parent), getStackStyle(node, colors)];
  const children = node.children.map((child, childIndex) => (
    <PreviewNode
      key={childIndex}
      node={child}
      parent={node}
      index={childIndex}
      onKeyPress={onKeyPress}
    />
  ));
  if (!action || 'url' in action) return <View style={style}>{children}</View>;

  return (
    <PressableScale aria-label={action.label} style={style} onPress={() => onKeyPress(action.key)}>
      {children}
    </PressableScale>
  );
}
