import dayjs from 'dayjs';

import type { WidgetSnapshot, WidgetUpdate } from './widgetSnapshot';

export interface UpdateTexts {
  updateText: string;
  shortUpdateText: string;
}

export function isProAt({ isPro, proExpiresAt = Infinity }: WidgetSnapshot, now: Date): boolean {
  return isPro && now.getTime() < proExpiresAt;
}

export function getUpdateTexts(update: WidgetUpdate, now: Date): UpdateTexts {
  return dayjs(update.fetchedAt).isSame(now, 'day')
    ? { updateText: update.timeText, shortUpdateText: update.shortTimeText }
    : { updateText: update.dateText, shortUpdateText: update.shortDateText };
}

/** Returns `now` and each later time at which the widgets change without a new snapshot. */
export function getTimelineDates({ update, proExpiresAt }: WidgetSnapshot, now: Date): Date[] {
  const nextMidnight = update && dayjs(update.fetchedAt).add(1, 'day').startOf('day').valueOf();
  const laterTimes = [nextMidnight ?? 0, proExpiresAt ?? 0]
    .filter((time) => time > now.getTime())
    .sort((first, second) => first - second);
  return [now, ...laterTimes.map((time) => new Date(time))];
}
