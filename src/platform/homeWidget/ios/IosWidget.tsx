import {
  Button,
  Chart,
  HStack,
  Image,
  Link,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  background,
  buttonStyle,
  containerBackground,
  contentShape,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  resizable,
  shapes,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetLayout } from '@core/widget/layout/widgetLayout';
import type { ChartNode, StackNode, TextNode, WidgetNode } from '@core/widget/layout/widgetNode';
import type { WidgetConversion } from '@core/widget/widgetSnapshot';

import type { IosWidgetConfiguration, IosWidgetProps } from './iosWidgetProps';

/**
 * Draws any widget with SwiftUI. The extension evaluates this function's source text on its own, so
 * it can use nothing from outside its body but `@expo/ui`, and repeats the keypad logic of core/.
 * Babel drops every backslash from that text, so the body contains none.
 */
export function IosWidget(
  { content, statesByPairCode }: IosWidgetProps,
  environment: WidgetEnvironment<IosWidgetConfiguration | undefined>
): JSX.Element {
  'widget';
  const pairIndex = Number(environment.configuration?.pair.replace('pair', '')) - 1;
  const pair = content?.pairs[pairIndex] ?? content?.pairs[0];
  const pairCode = pair?.pairCode ?? '';
  const pages: WidgetLayout[] = JSON.parse(pair?.pagesByFamily[environment.widgetFamily] ?? '[]');
  const { input, pageIndex } = statesByPairCode?.[pairCode] ?? { input: '0', pageIndex: 0 };
  const layout = pages[pageIndex % pages.length];
  if (!content || !layout) {
    // `markdownEnabled` makes SwiftUI look the text up in the extension's string catalog.
    return (
      <VStack spacing={6} modifiers={[containerBackground('#0B3B2C', 'widget')]}>
        <Image systemName="viewfinder" color="#FFD43B" />
        <Text markdownEnabled modifiers={[foregroundStyle('white'), minimumScaleFactor(0.5)]}>
          Open Pennyglass
        </Text>
      </VStack>
    );
  }

  const { palettes, symbolNames, flagUris, numberFormat, youPayText, inputPattern } = content;
  const isTinted = environment.widgetRenderingMode !== 'fullColor';
  const colors = palettes[isTinted ? 'tinted' : (environment.colorScheme ?? 'light')];

  function pressKey(key: string): IosWidgetProps {
    const editedInput = key === 'clear' ? '0' : (input + key).replace(/^0(?=[0-9])/, '');
    const state = {
      input: new RegExp(inputPattern).test(editedInput) ? editedInput : input,
      pageIndex: key === 'nextPage' ? pageIndex + 1 : pageIndex,
    };
    return { statesByPairCode: { ...statesByPairCode, [pairCode]: state } };
  }

  /** Returns `input * factor + offset` as `roundAmount` does. Integers keep it exact. */
  function calculateAmount(factor: string, offset: string, decimals: number): string {
    const scale = 40;
    function parseScaled(decimalText: string): bigint {
      const [integerDigits, fractionDigits = ''] = decimalText.split('.');
      return BigInt(integerDigits + fractionDigits.padEnd(scale, '0').slice(0, scale));
    }
    const product = parseScaled(input) * parseScaled(factor);
    const total = product === 0n ? 0n : product + parseScaled(offset) * parseScaled('1');

    function roundTotal(places: number): string {
      const unit = BigInt('1'.padEnd(2 * scale - places + 1, '0'));
      const digits = String((total + unit / 2n) / unit).padStart(places + 1, '0');
      return places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
    }
    const roundsToZero = total > 0n && Number(roundTotal(decimals)) === 0;
    if (!roundsToZero) return roundTotal(decimals);
    const leadingZeroCount = 2 * scale - String(total).length;
    return roundTotal(leadingZeroCount + 2).replace(/0+$/, '');
  }

  function formatAmount(decimalText: string, currency: WidgetConversion['to']): string {
    const [integerDigits = '', ...fractionParts] = decimalText.split('.');
    const boundary = new RegExp(`(?!^)(?=(.{${numberFormat.upperGroupSize}})*.{3}$)`, 'g');
    const parts = [integerDigits.replace(boundary, numberFormat.groupSeparator), ...fractionParts];
    return currency.prefix + parts.join(numberFormat.decimalMark) + currency.suffix;
  }

  function getText({ text, binding }: TextNode): string {
    if (!binding || !layout?.conversion) return text;
    const { from, to, rate, rule } = layout.conversion;
    if (binding === 'source') return formatAmount(input, from);
    if (binding === 'target' || !rule)
      return formatAmount(calculateAmount(rate, '0', to.decimals), to);
    const paidText = formatAmount(calculateAmount(rule.factor, rule.offset, to.decimals), to);
    return youPayText.replace('{amount}', () => paidText);
  }

  function renderText(node: TextNode): JSX.Element {
    const modifiers = [
      font({ size: node.size, weight: node.isBold ? 'semibold' : 'regular' }),
      foregroundStyle(colors[node.color]),
      monospacedDigit(),
      lineLimit(node.isMultiline ? 2 : 1),
      multilineTextAlignment('center'),
      minimumScaleFactor(0.3),
    ];
    return <Text modifiers={modifiers}>{getText(node)}</Text>;
  }

  function renderChart({ line }: ChartNode): JSX.Element {
    const data = line.map((y, index) => ({ x: index / (line.length - 1), y }));
    const chart = { data, showGrid: false, animate: false };
    return (
      <ZStack modifiers={[accessibilityHidden()]}>
        <Chart {...chart} type="area" areaStyle={{ color: colors['primary-subtle'] }} />
        <Chart {...chart} lineStyle={{ color: colors.primary, width: 2, pointSize: 0 }} />
      </ZStack>
    );
  }

  function renderStack(node: StackNode, parent?: StackNode): JSX.Element {
    const { width, height, action } = node;
    const alignment = ({ start: 'leading', center: 'center', end: 'trailing' } as const)[
      node.align ?? 'start'
    ];
    const shape = shapes.roundedRectangle({ cornerRadius: node.radius ?? 0 });
    const modifiers = [padding({ horizontal: node.paddingX ?? 0, vertical: node.paddingY ?? 0 })];
    if (width === 'fill') modifiers.push(frame({ minWidth: 0, maxWidth: Infinity, alignment }));
    else if (width) modifiers.push(frame({ width, alignment }));
    if (height === 'fill') modifiers.push(frame({ minHeight: 0, maxHeight: Infinity }));
    else if (height) modifiers.push(frame({ height }));
    if (node.background) modifiers.push(background(colors[node.background], shape));

    // A lower priority makes a filling stack take only the space that its siblings leave.
    const fillsParent = (parent?.type === 'row' ? width : height) === 'fill';
    const priority = layoutPriority(fillsParent ? -1 : 0);
    const children = node.children.map((child) => renderNode(child, node));
    const props = {
      spacing: node.gap ?? 0,
      modifiers: [...modifiers, contentShape(shape), priority],
      children,
    };
    const stack =
      node.type === 'row' ? <HStack {...props} /> : <VStack {...props} alignment={alignment} />;
    if (!action) return stack;

    const control = {
      modifiers: [buttonStyle('plain'), accessibilityLabel(action.label), priority],
      children: stack,
    };
    if ('url' in action) return <Link {...control} destination={action.url} />;
    return <Button {...control} target={action.key} onPress={() => pressKey(action.key)} />;
  }

  function renderNode(node: WidgetNode, parent: StackNode): JSX.Element {
    if ('children' in node) return renderStack(node, parent);
    if (node.type === 'text') return renderText(node);
    if (node.type === 'chart') return renderChart(node);
    if (node.type === 'spacer') return <Spacer minLength={0} />;
    if (node.type === 'icon') {
      return <Image systemName={symbolNames[node.name]} size={node.size} color={colors.primary} />;
    }
    const flagFrame = frame({ width: node.size, height: node.size });
    const modifiers = [resizable(), widgetAccentedRenderingMode('fullColor'), flagFrame];
    return <Image uiImage={flagUris[node.currencyCode]} modifiers={modifiers} />;
  }

  const amountParameter = layout.conversion && Number(input) > 0 ? `&amount=${Number(input)}` : '';
  const link = widgetURL(layout.url + amountParameter);
  const modifiers = [containerBackground(colors.surface, 'widget'), link];
  return <ZStack modifiers={modifiers}>{renderStack(layout.root)}</ZStack>;
}
