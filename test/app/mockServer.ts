import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

export const API_URL = 'http://localhost';

export const TEST_RATES = { USD: 1, EUR: 0.8, GBP: 0.75, JPY: 150, THB: 32, VND: 25000 };

export function createRatesResponse(overrides = {}) {
  return {
    base: 'USD',
    rates: TEST_RATES,
    rateDates: {},
    fetchedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Answers `GET /rates` with the result of `createResponse`. */
export function createRatesHandler(createResponse) {
  return http.get(`${API_URL}/rates`, createResponse);
}

export const mockServer = setupServer(
  createRatesHandler(() => HttpResponse.json(createRatesResponse())),
  http.get(`${API_URL}/history`, () => HttpResponse.json([]))
);
