import type { StackNode, WidgetColor } from './widgetNode';

const FLEX_ALIGNMENTS = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;

type FlexAlignment = (typeof FLEX_ALIGNMENTS)[keyof typeof FLEX_ALIGNMENTS];

interface StackStyle<Color> {
  flexDirection: StackNode['type'];
  alignItems: FlexAlignment;
  justifyContent: FlexAlignment;
  paddingHorizontal: number;
  paddingVertical: number;
  borderRadius: number;
  backgroundColor?: Color;
}

/** Returns the style properties that React Native and the Android widget library have in common. */
export function getStackStyle<Color>(
  { type, align = 'start', paddingX = 0, paddingY = 0, radius = 0, background }: StackNode,
  colors: Record<WidgetColor, Color>
): StackStyle<Color> {
  return {
    flexDirection: type,
    alignItems: type === 'row' ? 'center' : FLEX_ALIGNMENTS[align],
    justifyContent: type === 'row' ? FLEX_ALIGNMENTS[align] : 'center',
    paddingHorizontal: paddingX,
    paddingVertical: paddingY,
    borderRadius: radius,
    backgroundColor: background && colors[background],
  };
}

/** Returns the gap before the child at `index` as a margin, which may be negative. */
export function getGapStyle(
  parent: StackNode | undefined,
  index: number
): { marginLeft?: number; marginTop?: number } {
  if (!parent?.gap || index === 0) return {};
  return parent.type === 'row' ? { marginLeft: parent.gap } : { marginTop: parent.gap };
}
