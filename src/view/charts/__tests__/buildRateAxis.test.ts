import fc from 'fast-check';

import { buildRateAxis } from '../model/buildRateAxis';

it.each([
  ['ordinary', 146.3, 152.18, ['146', '148', '150', '152', '154']],
  ['flat', 3.6725, 3.6725, ['3.660', '3.665', '3.670', '3.675', '3.680', '3.685']],
  ['tiny', 0.0000281, 0.0000312, ['0.000028', '0.000029', '0.000030', '0.000031', '0.000032']],
  ['huge', 1410000, 1700000, ['1400000', '1500000', '1600000', '1700000']],
])('has round ticks around %s rates', (_title, minRate, maxRate, expected) => {
  expect(buildRateAxis(minRate, maxRate).ticks).toEqual(expected);
});

it('has a tick at each end of the domain for any rates', () => {
  const rates = fc.double({ min: 1e-10, max: 1e10, noNaN: true });
  const ratios = fc.double({ min: 1, max: 50, noNaN: true });

  fc.assert(
    fc.property(rates, ratios, (minRate, ratio) => {
      const { domain, ticks } = buildRateAxis(minRate, minRate * ratio);

      expect([Number(ticks[0]), Number(ticks.at(-1))]).toEqual(domain);
    }),
    { seed: 1, numRuns: 2000 }
  );
});
