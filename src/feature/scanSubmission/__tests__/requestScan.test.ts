import { AxiosError } from 'axios';
import { HttpResponse } from 'msw';

import { API_URL } from '@test/app/mockServer';
import {
  createErrorReply,
  createMalformedReply,
  createScanReply,
  mockScanReplies,
} from '@test/app/photoScan';
import { createApiClient } from '~/shared/services';

import { requestScan } from '../api/requestScan';
import { getScanFailure } from '../model/getScanFailure';

function sendRequest() {
  return requestScan(createApiClient(API_URL), {
    installationId: 'installation-1',
    body: { imageBase64: 'AAAA', kind: 'auto', targetCurrency: 'USD', language: 'en' },
  });
}

it('identifies the installation', async () => {
  const requests = mockScanReplies(createScanReply('tag'));

  await sendRequest();

  expect(requests[0].headers['x-installation-id']).toBe('installation-1');
});

it('returns the second response when the first is malformed', async () => {
  mockScanReplies(createMalformedReply(), createScanReply('tag'));

  expect(await sendRequest()).toMatchObject({ kind: 'tag' });
});

it.each([
  ['a malformed 200', 'invalidOutput', 2, createMalformedReply()],
  ['invalid_model_output', 'invalidOutput', 2, createErrorReply(422, 'invalid_model_output')],
  ['invalid_request', 'photoRejected', 1, createErrorReply(400, 'invalid_request')],
  ['image_too_large', 'photoRejected', 1, createErrorReply(413, 'image_too_large')],
  ['unsupported_image', 'photoRejected', 1, createErrorReply(415, 'unsupported_image')],
  ['no_prices_found', 'noPrices', 1, createErrorReply(422, 'no_prices_found')],
  ['a 200 without prices', 'noPrices', 1, createScanReply('tag', { items: [] })],
  ['daily_limit_reached', 'dailyLimit', 1, createErrorReply(429, 'daily_limit_reached')],
  ['rate_limited', 'rateLimited', 1, createErrorReply(429, 'rate_limited')],
  ['server_busy', 'serverBusy', 1, createErrorReply(503, 'server_busy')],
  ['internal_error', 'serverError', 1, createErrorReply(500, 'internal_error')],
  ["a proxy's 502 page", 'serverError', 1, () => HttpResponse.html('<p>', { status: 502 })],
  ['an HTML 200', 'network', 1, () => HttpResponse.html('<p>')],
  ['a dropped connection', 'network', 1, HttpResponse.error],
])('reports %s as %s after %i request(s)', async (_, expected, requestCount, reply) => {
  const requests = mockScanReplies(reply);

  const failure = await sendRequest().catch(getScanFailure);

  expect(failure).toBe(expected);
  expect(requests).toHaveLength(requestCount);
});

it('reports an elapsed request timeout as timeout', () => {
  expect(getScanFailure(new AxiosError('timeout', AxiosError.ETIMEDOUT))).toBe('timeout');
});
