import { scaleLinear, scaleUtc, type ScaleTime } from 'd3-scale';
import { line } from 'd3-shape';

import type { DatedRate } from '@core/rate/dailyRate';
import type { SeriesSummary } from '@core/rate/summarizeSeries';

import type { RateAxis } from './buildRateAxis';

/** Half the height of a rate label, so that the outer grid lines meet the centres of their labels. */
export const PLOT_INSET = 12;
/** Longer than any run of weekends and bank holidays. */
const MIN_GAP_MS = 14 * 24 * 60 * 60 * 1000;

export interface PlotSize {
  width: number;
  height: number;
}

export interface PlotPoint extends DatedRate {
  /** Midnight UTC of `date`, so that no position depends on the time zone. */
  timestamp: number;
  x: number;
  y: number;
}

export interface ChartGeometry extends PlotSize {
  dateScale: ScaleTime<number, number>;
  points: PlotPoint[];
  latestPoint: PlotPoint;
  /** The line, interrupted at each gap in the series. */
  linePath: string;
  /** The straight connections across those gaps. */
  gapPath: string;
  areaPath: string;
  gridPath: string;
}

const createLinePath = line<PlotPoint>(
  ({ x }) => x,
  ({ y }) => y
).digits(1);

/** Returns the index of each point that follows a gap. */
function findGapIndexes(points: PlotPoint[]): number[] {
  return points.flatMap(({ timestamp }, index) =>
    timestamp - (points[index - 1]?.timestamp ?? timestamp) >= MIN_GAP_MS ? index : []
  );
}

export function buildChartGeometry(
  summary: SeriesSummary,
  rateAxis: RateAxis,
  { width, height }: PlotSize
): ChartGeometry {
  const bottom = height - PLOT_INSET;
  const dateDomain = [Date.parse(summary.first.date), Date.parse(summary.latest.date)];
  const dateScale = scaleUtc(dateDomain, [0, width]);
  const rateScale = scaleLinear(rateAxis.domain, [bottom, PLOT_INSET]);

  function projectPoint({ date, rate }: DatedRate): PlotPoint {
    const timestamp = Date.parse(date);
    return { date, rate, timestamp, x: dateScale(timestamp), y: rateScale(rate) };
  }

  const points = summary.points.map(projectPoint);
  const gapIndexes = findGapIndexes(points);
  const segments = [0, ...gapIndexes].map((start, index) => points.slice(start, gapIndexes[index]));
  const fullPath = createLinePath(points);
  const segmentPaths = segments.length > 1 ? segments.map(createLinePath) : [fullPath];
  return {
    width,
    height,
    dateScale,
    points,
    latestPoint: projectPoint(summary.latest),
    linePath: segmentPaths.join(''),
    gapPath: gapIndexes.map((index) => createLinePath(points.slice(index - 1, index + 1))).join(''),
    areaPath: points.length > 1 ? `${fullPath}V${bottom}H0Z` : '',
    gridPath: rateAxis.ticks.map((tick) => `M0,${rateScale(Number(tick))}H${width}`).join(''),
  };
}
