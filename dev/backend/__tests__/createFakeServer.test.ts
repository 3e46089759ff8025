import { ratesResponseSchema } from '@core/api/rates';
import { scanResponseSchema } from '@core/api/scan';
import { createImage } from '@test/server/createImage';
import { fetchJson } from '@test/server/fetchJson';
import { postScan } from '@test/server/postScan';

import { createFakeServer } from '../createFakeServer';
import { FAKE_SCENARIO_HEADER, type FakeScenario } from '../fakeScenarios';

let server;
let url;

beforeAll(async () => {
  server = await createFakeServer({ logger: { level: 'silent' } });
  url = await server.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(() => server.close());

function postScenario(scenario: FakeScenario) {
  return postScan(url, { headers: { [FAKE_SCENARIO_HEADER]: scenario } });
}

it('serves a fixed snapshot of the whole catalog', async () => {
  const { rates } = ratesResponseSchema.parse((await fetchJson(`${url}/rates`)).body);

  expect(rates).toMatchObject({ USD: 1, EUR: 0.92, JPY: 151.3 });
  expect(Object.keys(rates)).toHaveLength(163);
});

it("ends a pair's history at the snapshot's rate", async () => {
  const { body } = await fetchJson(`${url}/history?pair=USDJPY&range=5Y`);

  expect(body.at(-1).rate).toBe(151.3);
});

it.each([
  ['auto', 'receipt'],
  ['tag', 'tag'],
  ['receipt', 'receipt'],
  ['menu', 'menu'],
])('answers kind=%s with a valid %s', async (kind, expectedKind) => {
  const { body } = await postScan(url, { fields: { kind } });

  expect(scanResponseSchema.parse(body).kind).toBe(expectedKind);
});

it.each([
  ['dailyLimit', 429, { code: 'daily_limit_reached' }],
  ['noPrices', 422, { code: 'no_prices_found' }],
  ['serverError', 500, { code: 'internal_error' }],
  ['unknownCurrency', 200, { sourceCurrency: null }],
  [
    'totalsMismatch',
    200,
    { items: [{ amount: 26 }, { amount: 7.5 }, { amount: 3.5 }], totals: { subtotal: 44 } },
  ],
] as const)('answers scenario=%s with status=%i', async (scenario, status, body) => {
  expect(await postScenario(scenario)).toMatchObject({ status, body });
});

it.each([
  ['malformed', [false, false]],
  ['malformedOnce', [false, true]],
] as const)('answers scenario=%s and its retry with validity %j', async (scenario, expected) => {
  const responses = [await postScenario(scenario), await postScenario(scenario)];

  expect(responses.map(({ body }) => scanResponseSchema.safeParse(body).success)).toEqual(expected);
});

it('recognizes one centred price in any frame', async () => {
  const image = await createImage(200, 100).jpeg().toBuffer();

  const { body } = await fetchJson(`${url}/dev/recognize`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ imageBase64: image.toString('base64') }),
  });

  expect(body).toEqual([{ text: '12.50', box: { x: 70, y: 40, width: 60, height: 20 } }]);
});

it("allows the browser preview's origin", async () => {
  const origin = 'http://localhost:8081';

  const { headers } = await fetchJson(`${url}/health`, { headers: { origin } });

  expect(headers['access-control-allow-origin']).toBe(origin);
});
