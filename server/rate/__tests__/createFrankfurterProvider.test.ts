import { startStubServer } from '@test/server/startStubServer';

import { createFrankfurterProvider } from '../createFrankfurterProvider';

const { signal } = new AbortController();
const EUR_ROW = { date: '2026-01-05', base: 'USD', quote: 'EUR', rate: 0.89057 };

it('requests the latest rates with a USD base', async () => {
  const { url, requests } = await startStubServer(({ response }) => response.end('[]'));

  await createFrankfurterProvider(`${url}/v2/`).fetchLatestRates(signal);

  expect(requests[0].url).toBe('/v2/rates?base=USD');
});

it('requests a range with from and to', async () => {
  const { url, requests } = await startStubServer(({ response }) => response.end('[]'));
  const range = { startDate: '2025-01-01', endDate: '2025-03-31' };

  await createFrankfurterProvider(`${url}/v2`).fetchRateRange(range, signal);

  expect(requests[0].url).toBe('/v2/rates?base=USD&from=2025-01-01&to=2025-03-31');
});

it.each([
  ['a cryptocurrency', { quote: 'USDT' }],
  ['a withdrawn currency', { quote: 'HRK' }],
  ['a zero rate', { rate: 0 }],
  ['a null rate', { rate: null }],
  ['another base', { base: 'EUR' }],
  ['a date after tomorrow', { date: '2999-01-01' }],
])('skips a row with %s and keeps the others', async (_name, overrides) => {
  const body = JSON.stringify([{ ...EUR_ROW, quote: 'JPY', ...overrides }, EUR_ROW]);
  const { url } = await startStubServer(({ response }) => response.end(body));

  const rates = await createFrankfurterProvider(url).fetchLatestRates(signal);

  expect(rates).toEqual([{ code: 'EUR', date: '2026-01-05', rate: 0.89057 }]);
});

it.each([
  ['a truncated body', 200, `[${JSON.stringify(EUR_ROW)},`, /JSON/],
  ['an object body', 200, '{"rates":{"EUR":0.9}}', /expected array/],
  ['a refused parameter', 422, '{"status":422,"message":"invalid"}', /status=422/],
  ["a proxy's HTML page", 502, '<h1>Bad Gateway</h1>', /status=502/],
])('rejects on %s', async (_name, status, body, expectedMessage) => {
  const { url } = await startStubServer(({ response }) => response.writeHead(status).end(body));

  await expect(createFrankfurterProvider(url).fetchLatestRates(signal)).rejects.toThrow(
    expectedMessage
  );
});

it('reports the Retry-After of an overloaded provider', async () => {
  const { url } = await startStubServer(({ response }) =>
    response.writeHead(503, { 'retry-after': '30' }).end()
  );

  await expect(createFrankfurterProvider(url).fetchLatestRates(signal)).rejects.toMatchObject({
    retryAfterMs: 30_000,
  });
});

it('times out when the body stalls', async () => {
  const { url } = await startStubServer(({ response }) => response.write('['));

  await expect(createFrankfurterProvider(url, 100).fetchLatestRates(signal)).rejects.toThrow(
    'timeoutMs=100'
  );
});
