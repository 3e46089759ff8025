import type { AxiosInstance } from 'axios';

import { ratesResponseSchema, type RatesResponse } from '@core/api/rates';

export async function fetchRates(apiClient: AxiosInstance): Promise<RatesResponse> {
  const response = await apiClient.get('/rates');
  return ratesResponseSchema.parse(response.data);
}
