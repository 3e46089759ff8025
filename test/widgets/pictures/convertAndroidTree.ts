import { escape } from 'es-toolkit';

import { createElementHtml } from './createElementHtml';

/** android.view.Gravity keeps each axis in three bits. */
const ALIGNMENTS = { 0: 'flex-start', 1: 'center', 3: 'flex-start', 5: 'flex-end' };
const LENGTHS = { match_parent: '100%', wrap_content: 'auto' };

function formatEdges(edges) {
  return edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;
}

function getLinearLayoutStyle({ orientation, gravity, weight }) {
  const horizontal = ALIGNMENTS[gravity & 7];
  const vertical = ALIGNMENTS[(gravity >> 4) & 7];
  const flex = weight && `${weight} 1 0`;
  return orientation === 'HORIZONTAL'
    ? { flex, flexDirection: 'row', justifyContent: horizontal, alignItems: vertical }
    : { flex, flexDirection: 'column', justifyContent: vertical, alignItems: horizontal };
}

/** Approximates the Android views of a widget with flexbox. */
export function convertAndroidTree({ type, props, children }) {
  const style = {
    width: LENGTHS[props.width] ?? props.width ?? props.imageWidth,
    height: LENGTHS[props.height] ?? props.height ?? props.imageHeight,
    margin: formatEdges(props.margin),
    padding: formatEdges(props.padding),
    background: props.backgroundColor,
    borderRadius: props.borderRadius?.topLeft,
  };
  switch (type) {
    case 'TextWidget': {
      const { text, maxLines, color, fontSize, fontWeight } = props;
      // A TextView includes Roboto's font padding.
      const textStyle = { ...style, color, fontSize, fontWeight, lineHeight: '1.33' };
      return createElementHtml(maxLines === 1 ? 'text' : 'text multiline', textStyle, escape(text));
    }
    case 'ImageWidget':
      return createElementHtml('image', style, `<img src="${props.image.uri}">`);
    case 'SvgWidget':
      return createElementHtml(
        'image',
        style,
        `<img src="data:image/svg+xml,${encodeURIComponent(props.svgString)}">`
      );
    default:
      return createElementHtml(
        'stack',
        { ...style, ...getLinearLayoutStyle(props) },
        children.map(convertAndroidTree).join('')
      );
  }
}
