import { widgetSnapshotSchema } from '@core/widget/widgetSnapshot';
import { createTestServices } from '@test/app/createTestServices';

import { createWidgetSnapshot } from '..';

async function createSnapshot(widgetPairs, options = {}) {
  const { database } = await createTestServices({ settings: { widgetPairs }, ...options });
  return createWidgetSnapshot(database);
}

it('survives JSON and its schema unchanged', async () => {
  const rules = [{ from: 'VND', to: 'USD', feePct: '2' }];
  const snapshot = await createSnapshot(['VNDUSD'], { rules, billing: { subscription: 'yearly' } });

  expect(widgetSnapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toStrictEqual(snapshot);
});

it('leaves out a pair without a rate', async () => {
  const { pairs } = await createSnapshot(['CHFUSD', 'EURUSD']);

  expect(pairs).toMatchObject([{ from: 'EUR', to: 'USD' }]);
});

it('reduces a rule to a factor and an offset', async () => {
  const rules = [{ from: 'EUR', to: 'USD', fixedRate: '1.3', feePct: '2', flatFee: '5' }];

  const { pairs } = await createSnapshot(['EURUSD'], { rules });

  expect(pairs[0].conversion.rule).toEqual({ factor: '1.326', offset: '6.5' });
});

it('applies one rule only on the free tier', async () => {
  const rules = ['EUR', 'GBP'].map((from) => ({ from, to: 'USD', feePct: '2' }));

  const { pairs } = await createSnapshot(['EURUSD', 'GBPUSD'], { rules });

  expect(pairs.filter(({ conversion }) => conversion.rule)).toHaveLength(1);
});

it.each([
  ['EURUSD', 'EUR'],
  ['USDJPY', 'JPY'],
  ['EURJPY', 'EUR'],
])('builds the cheat sheet of %s from %s to the home currency', async (pairCode, from) => {
  const { pairs } = await createSnapshot([pairCode]);

  expect(pairs[0].cheatSheet).toMatchObject({ from, to: 'USD' });
});
