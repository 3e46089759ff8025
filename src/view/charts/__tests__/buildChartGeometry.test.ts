import { summarizeSeries } from '@core/rate/summarizeSeries';

import { buildChartGeometry } from '../model/buildChartGeometry';
import { buildRateAxis } from '../model/buildRateAxis';

function buildGeometry(ratesByDate) {
  const points = Object.entries(ratesByDate).map(([date, rate]) => ({ date, rate }));
  const summary = summarizeSeries(points);
  const rateAxis = buildRateAxis(summary.min.rate, summary.max.rate);
  return buildChartGeometry(summary, rateAxis, { width: 300, height: 124 });
}

const GAPPED_RATES = { '2027-01-01': 1, '2027-01-02': 5, '2027-01-30': 3, '2027-01-31': 1 };

it('spaces points by calendar days, also across a daylight saving change', () => {
  const { linePath } = buildGeometry({ '2026-03-06': 1, '2026-03-09': 5, '2026-03-10': 3 });

  expect(linePath).toBe('M0,112L225,12L300,62');
});

it('draws a flat series through the middle', () => {
  expect(buildGeometry({ '2027-01-01': 2, '2027-01-02': 2 }).linePath).toBe('M0,62L300,62');
});

it('draws the rounding noise of a pegged pair within one pixel', () => {
  const { points } = buildGeometry({ '2027-01-01': 655.95, '2027-01-02': 655.965 });

  expect(points[0].y - points[1].y).toBeLessThan(1);
});

it('centres a single point', () => {
  expect(buildGeometry({ '2027-01-01': 2 }).latestPoint).toMatchObject({
    x: 150,
    y: expect.closeTo(62),
  });
});

it('interrupts the line at a gap of weeks', () => {
  expect(buildGeometry(GAPPED_RATES).linePath).toBe('M0,112L10,12M290,62L300,112');
});

it('connects the ends of a gap in a separate path', () => {
  expect(buildGeometry(GAPPED_RATES).gapPath).toBe('M10,12L290,62');
});
