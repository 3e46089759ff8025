import { omit } from 'es-toolkit';
import { z } from 'zod';

import { INITIAL_WIDGET_STATE, widgetStateSchema } from '@core/widget/applyWidgetKey';

import { readJsonFile, writeJsonFile } from '../jsonFiles';

const FILE_NAME = 'placedWidgets.json';

const placedWidgetSchema = widgetStateSchema.extend({ pairCode: z.string().optional() });
const placedWidgetsSchema = z.record(z.string(), placedWidgetSchema);

type PlacedWidget = z.infer<typeof placedWidgetSchema>;

function readPlacedWidgets(): Record<string, PlacedWidget> {
  return readJsonFile(FILE_NAME, placedWidgetsSchema) ?? {};
}

/** Returns the chosen pair and the button state of one widget on the home screen. */
export function getPlacedWidget(widgetId: number): PlacedWidget {
  return readPlacedWidgets()[widgetId] ?? INITIAL_WIDGET_STATE;
}

export function savePlacedWidget(widgetId: number, placedWidget: PlacedWidget): void {
  writeJsonFile(FILE_NAME, { ...readPlacedWidgets(), [widgetId]: placedWidget });
}

export function deletePlacedWidget(widgetId: number): void {
  writeJsonFile(FILE_NAME, omit(readPlacedWidgets(), [String(widgetId)]));
}
