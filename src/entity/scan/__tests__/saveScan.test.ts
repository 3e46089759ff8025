import Big from 'big.js';

import { createTestServices } from '@test/app/createTestServices';
import { historyEntriesTable } from '~/shared/database';

import { getSavedScan } from '../api/getSavedScan';
import { saveScan } from '../api/saveScan';
import { createScan, createScanItem } from '../model/createScan';

const pair = { from: 'EUR', to: 'USD' };
const quote = {
  pair,
  marketRate: new Big('1.1'),
  fetchedAt: '2027-01-05T10:00:00Z',
  rateDate: null,
  rule: null,
};

function createItem(amount, fields = {}) {
  return createScanItem({ label: 'Pasta', amount: new Big(amount), ...fields });
}

function createPhotoScan(fields = {}) {
  const photo = { uri: 'file:///cache/photo.jpg', aspectRatio: 0.75, isTemporary: true };
  return createScan({ kind: 'tag', mode: 'ai', pair, photo, items: [createItem(10)], ...fields });
}

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function getEntries() {
  return services.database.select().from(historyEntriesTable).all();
}

it('restores everything that the screen shows', async () => {
  const box = { x: 0.1, y: 0.2, width: 0.3, height: 0.04 };
  const dish = createItem('12.5', { section: 'Primi', orderQuantity: 2, labelBoundingBox: box });
  const scan = createPhotoScan({ kind: 'menu', title: 'Lunch', items: [dish, createItem(3)] });

  await saveScan(services, { scan, quote });

  expect(getSavedScan(services, scan.id)).toEqual({
    quote,
    scan: { ...scan, photo: { ...scan.photo, isTemporary: false } },
  });
});

it.each([
  ["a tag's first price", { items: [createItem(10), createItem(8)] }, '10'],
  ["a receipt's total", { kind: 'receipt', totals: { total: new Big(12) } }, '12'],
  [
    'the item sum of a receipt without a total',
    { kind: 'receipt', items: [createItem(10), createItem(-2)] },
    '8',
  ],
  [
    "a menu's order total",
    { kind: 'menu', items: [createItem(4, { orderQuantity: 3 }), createItem(9)] },
    '12',
  ],
  ['no amount for a menu without an order', { kind: 'menu' }, undefined],
])('lists %s in History', async (_, fields, expected) => {
  await saveScan(services, { scan: createPhotoScan(fields), quote });

  expect(getEntries()[0].amount?.toFixed()).toBe(expected);
});

it('charges the flat fee once for an order of several dishes', async () => {
  const rule = { id: 'card', name: null, fixedRate: null, feePct: new Big(0), flatFee: new Big(2) };
  const items = [createItem(4, { orderQuantity: 1 }), createItem(2, { orderQuantity: 2 })];

  await saveScan(services, {
    scan: createPhotoScan({ kind: 'menu', items }),
    quote: { ...quote, rule },
  });

  expect(getEntries()[0].result.toFixed()).toBe('11');
});

it('keeps one record and one photo when two saves overlap', async () => {
  const scan = createPhotoScan();

  await Promise.all([saveScan(services, { scan, quote }), saveScan(services, { scan, quote })]);

  expect(getEntries()).toHaveLength(1);
  expect(services.photoStore.listPhotoNames()).toEqual(['photo-1.jpg']);
});

it('keeps the photo when an edited record is saved again', async () => {
  const { id } = createPhotoScan();
  await saveScan(services, { scan: createPhotoScan({ id }), quote });

  await saveScan(services, { scan: { ...getSavedScan(services, id).scan, title: 'Tea' }, quote });

  expect(getSavedScan(services, id).scan).toMatchObject({
    title: 'Tea',
    photo: { aspectRatio: 0.75 },
  });
});

it('leaves no record and no photo when an insert fails', async () => {
  const duplicatedItem = createItem(1);
  const scan = createPhotoScan({ items: [duplicatedItem, duplicatedItem] });

  await expect(saveScan(services, { scan, quote })).rejects.toThrow();

  expect(getEntries()).toEqual([]);
  expect(services.photoStore.listPhotoNames()).toEqual([]);
});

it('leaves no record when the photo cannot be copied', async () => {
  services.photoStore.savePhoto = () => Promise.reject(new Error('ENOSPC'));

  await expect(saveScan(services, { scan: createPhotoScan(), quote })).rejects.toThrow('ENOSPC');

  expect(getEntries()).toEqual([]);
});

it('saves a Live scan, which has no photo', async () => {
  const scan = createScan({ kind: 'tag', mode: 'live', pair, items: [createItem(5)] });

  await saveScan(services, { scan, quote });

  expect(getSavedScan(services, scan.id).scan).toEqual(scan);
});
