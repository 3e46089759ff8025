import { scaleLinear } from 'd3-scale';

const TICK_COUNT = 4;
/** Relative to the rate. On a narrower axis, the rounding noise of a pegged pair looks like moves. */
const MIN_SPAN_RATIO = 0.005;

export interface RateAxis {
  /** The lowest and the highest tick. */
  domain: number[];
  /** Evenly spaced, ascending decimal texts, all with the same number of decimals. */
  ticks: string[];
}

export function buildRateAxis(minRate: number, maxRate: number): RateAxis {
  const padding = Math.max(0, maxRate * MIN_SPAN_RATIO - (maxRate - minRate)) / 2;
  const scale = scaleLinear()
    .domain([minRate - padding, maxRate + padding])
    .nice(TICK_COUNT);
  return {
    domain: scale.domain(),
    ticks: scale.ticks(TICK_COUNT).map(scale.tickFormat(TICK_COUNT, 'f')),
  };
}
