import type { Widget } from 'expo-widgets';

import type { WidgetKind } from '@core/widget/widgetCatalog';
import { getTimelineDates } from '@core/widget/widgetSchedule';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

import { buildIosContent } from './buildIosContent';
import type { IosWidgetProps } from './iosWidgetProps';

export interface RegisteredWidget {
  kind: WidgetKind;
  widget: Pick<Widget<IosWidgetProps>, 'getTimeline' | 'updateTimeline'>;
}

/** Schedules `snapshot`, and keeps the state that the buttons stored in the current entry. */
export async function updateTimeline(
  { kind, widget }: RegisteredWidget,
  snapshot: WidgetSnapshot,
  flagUris: Record<string, string>,
  now: Date
): Promise<void> {
  const pastEntries = (await widget.getTimeline()).filter(({ date }) => date <= now);
  const statesByPairCode = pastEntries.at(-1)?.props.statesByPairCode ?? {};
  widget.updateTimeline(
    getTimelineDates(snapshot, now).map((date) => ({
      date,
      props: { content: buildIosContent(kind, snapshot, flagUris, date), statesByPairCode },
    }))
  );
}
