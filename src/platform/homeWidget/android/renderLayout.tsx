import type { JSX } from 'react';

import { describeNodes } from '@core/widget/layout/describeNodes';
import { WIDGET_RADIUS, type WidgetLayout } from '@core/widget/layout/widgetLayout';
import type { StackNode } from '@core/widget/layout/widgetNode';
import type { ColorScheme } from '~/shared/theme';

import { AndroidNode } from './AndroidNode';

/** Renders both schemes, between which the launcher switches by itself. */
export function renderLayout({ root, url }: WidgetLayout): Record<ColorScheme, JSX.Element> {
  // The launcher shows a bitmap, so a screen reader gets the text only through this label.
  const action = { url, label: describeNodes([root]) };
  const card: StackNode = { ...root, background: 'surface', radius: WIDGET_RADIUS, action };
  return {
    light: <AndroidNode node={card} scheme="light" />,
    dark: <AndroidNode node={card} scheme="dark" />,
  };
}
