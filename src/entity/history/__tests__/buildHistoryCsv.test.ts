import Big from 'big.js';
import Papa from 'papaparse';

import { buildHistoryCsv } from '../model/buildHistoryCsv';

const entry = {
  createdAt: new Date('2027-01-09T23:30:00'),
  type: 'tag',
  label: null,
  from: 'EUR',
  to: 'USD',
  amount: new Big('1000'),
  result: new Big('1250'),
  quote: { marketRate: new Big('1.25'), rule: null },
};

function exportRow(overrides) {
  return Papa.parse(buildHistoryCsv([{ ...entry, ...overrides }]), { header: true }).data[0];
}

it('starts with a byte order mark', () => {
  expect(buildHistoryCsv([entry])[0]).toBe('\ufeff');
});

it('writes the local calendar date', () => {
  expect(exportRow({}).date).toBe('2027-01-09');
});

it.each(['=SUM(A1)', '+1', '-5', '@home'])('keeps the label "%s" as text', (label) => {
  expect(exportRow({ label }).label).toBe(`'${label}`);
});

it('keeps commas, quotes and line breaks inside a label', () => {
  expect(exportRow({ label: '寿司, "Tokyo"\nnight' }).label).toBe('寿司, "Tokyo"\nnight');
});

it('keeps a negative amount as a number', () => {
  expect(exportRow({ amount: new Big('-4.5') }).amount).toBe('-4.5');
});

it('writes a very small rate without an exponent', () => {
  expect(exportRow({ quote: { marketRate: new Big('5.9e-10'), rule: null } }).rateUsed).toBe(
    '0.00000000059'
  );
});

it('writes the effective rate where a rule applied', () => {
  expect(exportRow({ result: new Big('1300'), quote: { ...entry.quote, rule: {} } }).rateUsed).toBe(
    '1.3'
  );
});

it('leaves the amounts of a menu without an order empty', () => {
  expect(exportRow({ type: 'menu', amount: null, result: null })).toMatchObject({
    amount: '',
    result: '',
  });
});
