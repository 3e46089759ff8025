import { escape } from 'es-toolkit';

import { createIconSvg } from '~/platform/homeWidget/android/createIconSvg';

import { createElementHtml } from './createElementHtml';

const ALIGNMENTS = { leading: 'flex-start', center: 'center', trailing: 'flex-end' };
const ICON_NAMES = {
  globe: 'globe',
  'lock.fill': 'lock',
  viewfinder: 'scan',
  'arrow.up.arrow.down': 'swap',
};

function convertChart({ data, areaStyle, lineStyle }) {
  const points = data.map(({ x, y }) => `${x},${1 - y}`).join(' ');
  const shape = areaStyle
    ? `<polygon points="0,1 ${points} 1,1" fill="${areaStyle.color}"/>`
    : `<polyline points="${points}" fill="none" stroke="${lineStyle.color}" stroke-width="${lineStyle.width}" vector-effect="non-scaling-stroke"/>`;
  return `<svg style="position:absolute" viewBox="0 0 1 1" preserveAspectRatio="none">${shape}</svg>`;
}

function getStackStyle(
  { type, props },
  { frame = {}, padding, background, containerBackground },
  parent
) {
  const isRow = type === 'HStackView';
  const [fillsWidth, fillsHeight] = [frame.maxWidth, frame.maxHeight].map(
    (limit) => type === 'ZStackView' || limit === Infinity || !parent
  );
  const [fillsAlong, fillsAcross] =
    parent?.type === 'HStackView' ? [fillsWidth, fillsHeight] : [fillsHeight, fillsWidth];
  return {
    flexDirection: isRow ? 'row' : 'column',
    alignItems: ALIGNMENTS[props.alignment ?? 'center'],
    justifyContent: isRow ? ALIGNMENTS[frame.alignment] : 'center',
    flex: fillsAlong ? '1 1 0' : undefined,
    alignSelf: fillsAcross ? 'stretch' : undefined,
    width: frame.width,
    height: frame.height,
    padding: padding && `${padding.vertical}px ${padding.horizontal}px`,
    background: (background ?? containerBackground)?.style.color,
    borderRadius: background?.cornerRadius,
  };
}

/** Approximates a SwiftUI tree with flexbox. */
export function convertIosTree(view, parent = undefined, index = 0) {
  const { type, props } = view;
  const modifiers = {};
  for (const modifier of props.modifiers ?? []) {
    modifiers[modifier.$type] = { ...modifiers[modifier.$type], ...modifier };
  }
  const { font, frame, lineLimit, foregroundStyle } = modifiers;
  const color = foregroundStyle?.style.color;
  const gap = {
    [parent?.type === 'HStackView' ? 'marginLeft' : 'marginTop']:
      index > 0 ? parent.props.spacing : 0,
  };

  switch (type) {
    case 'Button':
    case 'LinkView':
      return convertIosTree(props.children, parent, index);
    case 'SpacerView':
      return createElementHtml('', { flex: '1' });
    case 'ChartView':
      return convertChart(props);
    case 'TextView': {
      const style = {
        ...gap,
        color,
        fontSize: font?.size,
        fontWeight: font?.weight === 'semibold' ? '600' : '400',
        lineHeight: '1.2',
      };
      return createElementHtml(
        lineLimit?.limit === 1 ? 'text' : 'text multiline',
        style,
        escape(props.text)
      );
    }
    case 'ImageView': {
      const size = frame?.width ?? font.size;
      const content = props.uiImage
        ? `<img src="${props.uiImage}">`
        : createIconSvg(ICON_NAMES[props.systemName], color);
      return createElementHtml('image', { ...gap, width: size, height: size }, content);
    }
    default: {
      const children = [props.children]
        .flat()
        .map((child, childIndex) => convertIosTree(child, view, childIndex));
      return createElementHtml(
        'stack',
        { ...gap, ...getStackStyle(view, modifiers, parent) },
        children.join('')
      );
    }
  }
}
