import Big from 'big.js';

import type { DatedRate } from './dailyRate';
import { findRedenominations, type Redenomination } from './findRedenominations';

export interface SeriesSummary {
  /** Oldest first, all in the unit of `latest`. */
  points: DatedRate[];
  first: DatedRate;
  latest: DatedRate;
  /** Of equal rates, `min` and `max` are the most recent. */
  min: DatedRate;
  max: DatedRate;
  /** From `first` to `latest`. */
  changePercent: Big;
  /** The date of the last redenomination in the series. */
  redenominationDate: string | null;
}

function restatePoints(points: DatedRate[], { date, factor }: Redenomination): DatedRate[] {
  return points.map((point) =>
    point.date < date ? { date: point.date, rate: point.rate * factor } : point
  );
}

/** Returns the statistics of `publishedPoints`, oldest first, or `null` when there are none. */
export function summarizeSeries(publishedPoints: DatedRate[]): SeriesSummary | null {
  const redenominations = findRedenominations(publishedPoints);
  const points = redenominations.reduce(restatePoints, publishedPoints);
  const first = points[0];
  const latest = points.at(-1);
  if (!first || !latest) return null;

  return {
    points,
    first,
    latest,
    min: points.reduce((min, point) => (point.rate <= min.rate ? point : min)),
    max: points.reduce((max, point) => (point.rate >= max.rate ? point : max)),
    changePercent: new Big(latest.rate).div(first.rate).minus(1).times(100),
    redenominationDate: redenominations.at(-1)?.date ?? null,
  };
}
