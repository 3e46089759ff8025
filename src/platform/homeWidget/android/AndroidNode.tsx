import type { JSX } from 'react';
import {
  FlexWidget,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type HexColor,
} from 'react-native-android-widget';

import { createTrendSvg } from '@core/widget/createTrendSvg';
import { getGapStyle, getStackStyle } from '@core/widget/layout/flexStyles';
import type {
  Length,
  StackNode,
  WidgetAction,
  WidgetColor,
  WidgetNode,
} from '@core/widget/layout/widgetNode';
import { FLAG_IMAGES } from '~/entity/currency';
import { PALETTE, type ColorScheme } from '~/shared/theme/palette';

import { createIconSvg } from './createIconSvg';

interface AndroidNodeProps {
  node: WidgetNode;
  scheme: ColorScheme;
  parent?: StackNode;
  index?: number;
}

/** Any other `clickAction` than `OPEN_URI` reaches the task handler. */
function getClickProps(action: WidgetAction): ClickActionProps {
  const accessibilityLabel = action.label;
  return 'url' in action
    ? { clickAction: 'OPEN_URI', clickActionData: { uri: action.url }, accessibilityLabel }
    : { clickAction: action.key, accessibilityLabel };
}

function convertLength(length?: Length): FlexWidgetStyle['width'] {
  return length === 'fill' ? 'match_parent' : (length ?? 'wrap_content');
}

/** Along its parent's axis, a LinearLayout child fills through a weight and a length of zero. */
function getSizeStyle(
  { width, height }: Pick<StackNode, 'width' | 'height'>,
  parent?: StackNode
): FlexWidgetStyle {
  const style = { width: convertLength(width), height: convertLength(height) };
  if (parent?.type === 'row' && width === 'fill') return { ...style, width: 0, flex: 1 };
  if (parent?.type === 'column' && height === 'fill') return { ...style, height: 0, flex: 1 };
  return style;
}

/** Draws `node` with Android views. The library calls it as a plain function, so it has no hooks. */
export function AndroidNode({ node, scheme, parent, index = 0 }: AndroidNodeProps): JSX.Element {
  const colors = PALETTE[scheme] as Record<WidgetColor, HexColor>;
  const gapStyle = getGapStyle(parent, index);

  switch (node.type) {
    case 'spacer':
      return <FlexWidget style={{ ...gapStyle, flex: 1 }} />;
    case 'text':
      return (
        <TextWidget
          text={node.text}
          maxLines={node.isMultiline ? 2 : 1}
          allowFontScaling={false}
          style={{
            ...gapStyle,
            color: colors[node.color],
            fontSize: node.size,
            fontWeight: node.isBold ? '600' : '400',
            textAlign: 'center',
            adjustsFontSizeToFit: true,
          }}
        />
      );
    case 'flag': {
      const image = FLAG_IMAGES[node.currencyCode];
      if (!image) throw new Error(`No flag image for currencyCode=${node.currencyCode}`);
      return (
        <ImageWidget
          image={image}
          imageWidth={node.size}
          imageHeight={node.size}
          style={gapStyle}
        />
      );
    }
    case 'icon':
      return (
        <SvgWidget
          svg={createIconSvg(node.name, colors.primary)}
          style={{ ...gapStyle, width: node.size, height: node.size }}
        />
      );
    case 'chart':
      return (
        <SvgWidget
          svg={createTrendSvg(node, colors.primary)}
          style={{ ...gapStyle, width: node.width, height: node.height }}
        />
      );
    default:
      return (
        <FlexWidget
          {...(node.action && getClickProps(node.action))}
          style={{ ...gapStyle, ...getSizeStyle(node, parent), ...getStackStyle(node, colors) }}>
          {node.children.map((child, childIndex) => (
            <AndroidNode
              key={childIndex}
              node={child}
              scheme={scheme}
              parent={node}
              index={childIndex}
            />
          ))}
        </FlexWidget>
      );
  }
}
