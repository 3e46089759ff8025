import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { API_URL, mockServer } from './mockServer';

/**
 * Answers `GET /history` with `getResponse(pair, range)`: a Response, or rates keyed by date.
 * Returns the list that records each request as "<pair> <range>".
 */
export function mockHistory(getResponse) {
  const requests = [];
  mockServer.use(
    http.get(`${API_URL}/history`, async ({ request }) => {
      const { pair, range } = Object.fromEntries(new URL(request.url).searchParams);
      requests.push(`${pair} ${range}`);
      const response = await getResponse(pair, range);
      if (response instanceof Response) return response;
      return HttpResponse.json(
        Object.entries(response).map(([date, rate]) => ({ pair, date, rate }))
      );
    })
  );
  return requests;
}

/** Waits for the chart whose screen reader summary matches `name`. */
export function findChart(name = /^Chart of/) {
  return screen.findByRole('img', { name });
}
