import { isEqual, uniqWith } from 'es-toolkit';
import type { Widget } from 'expo-widgets';

import { WIDGETS, type WidgetKind } from '@core/widget/widgetCatalog';
import { getTimelineDates } from '@core/widget/widgetSchedule';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

import { buildIosContent } from './buildIosContent';
import type { IosWidgetProps } from './iosWidgetProps';

export interface RegisteredWidget {
  kind: WidgetKind;
  widget: Pick<Widget<IosWidgetProps>, 'getTimeline' | 'updateTimeline'>;
}

function replaceTimeWithDate(snapshot: WidgetSnapshot): WidgetSnapshot {
  const { update } = snapshot;
  return { ...snapshot, update: update && { ...update, timeText: update.dateText } };
}

/**
 * Schedules `snapshot`, and keeps the state of the buttons. They store it in the current entry
 * only, so a widget with buttons shows the date all day and needs no new entry at midnight.
 */
export async function updateTimeline(
  { kind, widget }: RegisteredWidget,
  snapshot: WidgetSnapshot,
  flagUris: Record<string, string>,
  now: Date
): Promise<void> {
  const pastEntries = (await widget.getTimeline()).filter(({ date }) => date <= now);
  const statesByPairCode = pastEntries.at(-1)?.props.statesByPairCode ?? {};

  const hasButtons = WIDGETS[kind].pageCount > 1;
  const shownSnapshot = hasButtons ? replaceTimeWithDate(snapshot) : snapshot;
  const entries = getTimelineDates(snapshot, now).map((date) => ({
    date,
    props: { content: buildIosContent(kind, shownSnapshot, flagUris, date), statesByPairCode },
  }));
  widget.updateTimeline(uniqWith(entries, (first, second) => isEqual(first.props, second.props)));
}
