import { createBoldText, createCaption, createRoot } from './commonNodes';
import type { WidgetLayout } from './widgetLayout';
import type { IconNode, StackNode } from './widgetNode';
import { WIDGET_SIZES, type WidgetKind, type WidgetSize } from '../widgetCatalog';
import type { WidgetTexts } from '../widgetSnapshot';
import { APP_URL, PAYWALL_URL } from '../widgetUrls';

interface WidgetMessage {
  icon: IconNode['name'];
  title: string;
  subtitle: string;
  url: string;
}

function layOutMessage(
  { icon, title, subtitle, url }: WidgetMessage,
  size: WidgetSize
): WidgetLayout {
  const frame = { type: 'column', align: 'center', paddingX: 8, paddingY: 0 } as const;
  const titleText = { ...createBoldText(title, 14), isMultiline: true };
  const isOnLockScreen = WIDGET_SIZES[size].height < WIDGET_SIZES.small.height;
  if (isOnLockScreen) return { url, root: createRoot({ ...frame, children: [titleText] }) };

  const iconTile: StackNode = {
    type: 'column',
    width: 40,
    height: 40,
    align: 'center',
    background: 'primary-subtle',
    radius: 12,
    children: [{ type: 'icon', name: icon, size: 20 }],
  };
  const children = [iconTile, titleText, createCaption(subtitle, 13)];
  return { url, root: createRoot({ ...frame, gap: 6, children }) };
}

export function layOutLock(
  { unlock, names }: WidgetTexts,
  kind: WidgetKind,
  size: WidgetSize
): WidgetLayout {
  return layOutMessage(
    { icon: 'lock', title: unlock, subtitle: names[kind], url: PAYWALL_URL },
    size
  );
}

export function layOutInvitation(
  { openApp, noRates }: WidgetTexts,
  size: WidgetSize
): WidgetLayout {
  return layOutMessage({ icon: 'scan', title: openApp, subtitle: noRates, url: APP_URL }, size);
}
