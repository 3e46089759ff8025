import { removeItemNumbers } from '../recognition/removeItemNumbers';

const listLabels = (...labels) => [...removeItemNumbers(new Map(labels.entries())).values()];

it('removes consecutive numbers', () => {
  expect(listLabels('12 Bufala', '13 Diavola', '14 Gambas')).toEqual([
    'Bufala',
    'Diavola',
    'Gambas',
  ]);
});

it('keeps counts', () => {
  expect(listLabels('6 oysters', '9 wings', '12 oysters')).toEqual([
    '6 oysters',
    '9 wings',
    '12 oysters',
  ]);
});
