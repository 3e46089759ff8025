import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';
import { createWidget } from 'expo-widgets';

import { WIDGET_KINDS, WIDGETS } from '@core/widget/widgetCatalog';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';

import { IosWidget } from './IosWidget';
import { shareFlags } from './shareFlags';
import { updateTimeline, type RegisteredWidget } from './updateTimeline';

let registeredWidgets: RegisteredWidget[] = [];
let scheduledSnapshot: WidgetSnapshot | undefined;

/** Keeps an update that waits for a flag from overwriting a later one. */
const updateMutex = new Mutex();

/** Stores the layout function where the widget extension reads it. */
export function registerIosWidgets(): void {
  registeredWidgets = WIDGET_KINDS.map((kind) => ({
    kind,
    widget: createWidget(WIDGETS[kind].nativeName, IosWidget),
  }));
}

export function updateIosWidgets(snapshot: WidgetSnapshot): Promise<void> {
  return updateMutex.runExclusive(async () => {
    if (isEqual(snapshot, scheduledSnapshot)) return;

    const flagUris = await shareFlags(snapshot.pairs);
    for (const registeredWidget of registeredWidgets) {
      await updateTimeline(registeredWidget, snapshot, flagUris, new Date());
    }
    scheduledSnapshot = snapshot;
  });
}
