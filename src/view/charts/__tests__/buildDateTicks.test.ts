import { scaleUtc } from 'd3-scale';

import { buildDateTicks } from '../model/buildDateTicks';

function getLabels(startDate, width = 300) {
  const dateScale = scaleUtc([new Date(startDate), new Date('2027-01-09')], [0, width]);
  return buildDateTicks(dateScale, 56, 'en-US').map(({ label }) => label);
}

it.each([
  ['one date', '2027-01-09', ['Jan 9']],
  ['two dates', '2027-01-08', ['Jan 8', 'Jan 9']],
  ['a month', '2026-12-10', ['Dec 13', 'Dec 20', 'Dec 27', 'Jan 3']],
  ['three months', '2026-10-09', ['Nov', 'Dec', '2027']],
  ['five years', '2022-01-09', ['2023', '2024', '2025', '2026', '2027']],
])('labels %s without a time zone shift', (_title, startDate, expected) => {
  expect(getLabels(startDate)).toEqual(expected);
});

it('skips labels that would overlap', () => {
  expect(getLabels('2022-01-09', 200)).toEqual(['2023', '2025', '2027']);
});
