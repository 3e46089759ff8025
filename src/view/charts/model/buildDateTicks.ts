import type { ScaleTime } from 'd3-scale';

import { formatDate, type DateFormat } from '~/shared/lib/formatDate';

const TICK_COUNT = 5;

interface DateTick {
  x: number;
  label: string;
}

function selectDateFormat(tick: Date, ticks: Date[]): DateFormat {
  const areMonthStarts = ticks.length > 1 && ticks.every((date) => date.getUTCDate() === 1);
  if (!areMonthStarts) return 'dayMonth';
  return tick.getUTCMonth() === 0 ? 'year' : 'month';
}

/** Returns labelled calendar dates of `dateScale` that are at least `minSpacing` apart. */
export function buildDateTicks(
  dateScale: ScaleTime<number, number>,
  minSpacing: number,
  locale: string
): DateTick[] {
  // Over a few days, the scale also proposes hours.
  const ticks = dateScale.ticks(TICK_COUNT).filter((tick) => tick.getUTCHours() === 0);
  const [firstX = 0, secondX = Infinity] = ticks.map(dateScale);
  const stride = Math.max(1, Math.ceil(minSpacing / (secondX - firstX)));
  return ticks
    .filter((_tick, index) => index % stride === 0)
    .map((tick) => {
      const calendarDate = tick.toISOString().slice(0, 'YYYY-MM-DD'.length);
      const label = formatDate(calendarDate, selectDateFormat(tick, ticks), locale);
      return { x: dateScale(tick), label };
    });
}
