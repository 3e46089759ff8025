import Big from 'big.js';

import {
  createBoldText,
  createCaption,
  createFlexibleCell,
  createNextPageButton,
  createRoot,
} from './commonNodes';
import { createKeypad } from './createKeypad';
import { createPairHeading } from './pairNodes';
import type { LayoutContext, WidgetLayout } from './widgetLayout';
import { SPACER, type StackNode, type TextNode, type WidgetNode } from './widgetNode';
import { formatAmount, formatTypedAmount } from '../../money/formatAmount';
import type { WidgetConversion } from '../widgetSnapshot';
import { getConvertUrl } from '../widgetUrls';

const TEXT_SIZES = {
  medium: { source: 16, target: 26, paid: 12 },
  large: { source: 20, target: 36, paid: 14 },
};

function createAmounts(
  { from, to, rate, rule }: WidgetConversion,
  { snapshot: { locale, texts }, input, size }: LayoutContext
): StackNode {
  const sizes = size === 'large' ? TEXT_SIZES.large : TEXT_SIZES.medium;
  const amount = new Big(input);
  const sourceText = formatTypedAmount(input, from.code, locale);
  const targetText = formatAmount(amount.times(rate), to.code, locale);
  const children: TextNode[] = [
    { ...createCaption(sourceText, sizes.source), binding: 'source' },
    { ...createBoldText(targetText, sizes.target), binding: 'target' },
  ];
  if (rule) {
    const paidAmount = amount.eq(0) ? amount : amount.times(rule.factor).plus(rule.offset);
    const paidText = texts.youPay.replace('{amount}', () =>
      formatAmount(paidAmount, to.code, locale)
    );
    children.push({ ...createBoldText(paidText, sizes.paid, 'warning'), binding: 'paid' });
  }
  return { type: 'column', children };
}

function createRow(children: WidgetNode[]): StackNode {
  return { type: 'row', width: 'fill', gap: 4, children };
}

export function layOutQuickConvert(context: LayoutContext): WidgetLayout {
  const { snapshot, size, input, pageIndex, updateText } = context;
  const conversion = pageIndex === 0 ? context.pair.conversion : context.pair.swappedConversion;
  const pair = { from: conversion.from.code, to: conversion.to.code };
  const url = getConvertUrl(pair) + (Number(input) > 0 ? `&amount=${Number(input)}` : '');

  const heading = { ...createPairHeading(pair), height: 30 };
  const amounts = createAmounts(conversion, context);
  const update = createCaption(updateText);
  const swapButton = createNextPageButton(
    { type: 'icon', name: 'swap', size: 14 },
    snapshot.texts.swap
  );
  const keypad = createKeypad(context);

  if (size === 'large') {
    const header = createRow([heading, createFlexibleCell(update, 'end'), swapButton]);
    const root = createRoot({ type: 'column', gap: 6, children: [header, amounts, keypad] });
    return { url, conversion, root };
  }

  const display: StackNode = {
    type: 'column',
    width: 'fill',
    height: 'fill',
    paddingX: 9,
    paddingY: 2,
    children: [
      heading,
      SPACER,
      amounts,
      SPACER,
      createRow([createFlexibleCell(update), swapButton]),
    ],
  };
  const root = createRoot({ type: 'row', paddingX: 7, paddingY: 7, children: [display, keypad] });
  return { url, conversion, root };
}
