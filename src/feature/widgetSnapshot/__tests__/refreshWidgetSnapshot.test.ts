import { http, HttpResponse } from 'msw';

import { createTestServices } from '@test/app/createTestServices';
import { API_URL, createRatesHandler, createRatesResponse, mockServer } from '@test/app/mockServer';

import { refreshWidgetSnapshot } from '..';

const NEW_RATES = createRatesResponse({
  rates: { USD: 1, EUR: 0.5 },
  fetchedAt: '2027-01-08T12:00:00Z',
});

function getPublishedSnapshot({ publishWidgetSnapshot }) {
  return publishWidgetSnapshot.mock.lastCall[0];
}

beforeEach(() => {
  mockServer.use(
    createRatesHandler(() => HttpResponse.json(NEW_RATES)),
    http.get(`${API_URL}/history`, () =>
      HttpResponse.json([{ pair: 'USDEUR', date: '2027-01-07', rate: 0.505 }])
    )
  );
});

it('publishes the new rates with their daily change', async () => {
  const services = await createTestServices();

  await refreshWidgetSnapshot(services);

  expect(getPublishedSnapshot(services).pairs).toMatchObject([
    { rateText: '2.0000', change: { text: '▲ 1.00%' } },
  ]);
});

it('publishes a subscription that began while the app was closed', async () => {
  const services = await createTestServices();
  await services.billing.purchase('monthly');

  await refreshWidgetSnapshot(services);

  expect(getPublishedSnapshot(services).isPro).toBe(true);
});

it.each([
  ['/rates', '1.2500'],
  ['/history', '2.0000'],
])('publishes the best known rate and rejects when %s fails', async (path, expectedRateText) => {
  const services = await createTestServices();
  mockServer.use(http.get(API_URL + path, () => new HttpResponse(null, { status: 503 })));

  await expect(refreshWidgetSnapshot(services)).rejects.toThrow('503');

  expect(getPublishedSnapshot(services).pairs[0].rateText).toBe(expectedRateText);
});
