import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { createTestServices } from '@test/app/createTestServices';
import { mockHistory } from '@test/app/rateHistory';

import { getStoredHistory } from '../model/getStoredHistory';
import { syncStoredSeries } from '../model/syncStoredSeries';

const FETCHED_AT = '2027-01-08T10:00:00.000Z';
const NEXT_FETCHED_AT = '2027-01-08T11:00:00.000Z';
const USD_EUR = { from: 'USD', to: 'EUR' };
const EUR_JPY = { from: 'EUR', to: 'JPY' };
const SERIES = {
  USDEUR: { '2026-06-01': 0.5, '2027-01-07': 0.8 },
  USDJPY: { '2026-06-01': 120, '2027-01-08': 160 },
};

let services;

function syncSeries(options = {}) {
  return syncStoredSeries(services, {
    range: '1Y',
    currencyCodes: ['EUR', 'JPY'],
    ratesFetchedAt: FETCHED_AT,
    ...options,
  });
}

function getRates(pair, range = '1Y') {
  const history = getStoredHistory(services.database, pair, '1Y', range);
  return history && Object.fromEntries(history.points.map(({ date, rate }) => [date, rate]));
}

function mockSeries(overrides = {}) {
  return mockHistory((pair) => overrides[pair] ?? SERIES[pair] ?? {});
}

beforeEach(async () => {
  services = await createTestServices();
  mockSeries();
});

describe('syncStoredSeries', () => {
  it('requests each currency except USD once', async () => {
    const requests = mockSeries();

    await syncSeries({ currencyCodes: ['EUR', 'USD', 'EUR'] });

    expect(requests).toEqual(['USDEUR 1Y']);
  });

  it('requests only the missing series while the rates are unchanged', async () => {
    await syncSeries({ currencyCodes: ['EUR'] });
    const requests = mockSeries();

    await syncSeries();

    expect(requests).toEqual(['USDJPY 1Y']);
  });

  it('replaces a series that is older than the rates', async () => {
    await syncSeries();
    mockSeries({ USDEUR: { '2027-01-08': 0.9 } });

    await syncSeries({ ratesFetchedAt: NEXT_FETCHED_AT });

    expect(getRates(USD_EUR)).toEqual({ '2027-01-08': 0.9 });
  });

  it('deletes a currency that is no longer needed', async () => {
    await syncSeries();

    await syncSeries({ currencyCodes: ['JPY'] });

    expect(getRates(USD_EUR)).toBeNull();
  });

  it('keeps the series of another range', async () => {
    await syncSeries();

    await syncSeries({ range: '1M', currencyCodes: ['JPY'] });

    expect(getRates(USD_EUR)).toEqual(SERIES.USDEUR);
  });

  it.each([
    ['a network error', () => HttpResponse.error()],
    ['a Wi-Fi login page', () => HttpResponse.html('<h1>Sign in</h1>')],
  ])('rejects and keeps the stored series after %s', async (_title, createResponse) => {
    await syncSeries();
    mockHistory(createResponse);

    await expect(syncSeries({ ratesFetchedAt: NEXT_FETCHED_AT })).rejects.toThrow();

    expect(getRates(USD_EUR)).toEqual(SERIES.USDEUR);
  });

  it('stores the other series when one download fails', async () => {
    mockSeries({ USDJPY: HttpResponse.error() });

    await expect(syncSeries()).rejects.toThrow();

    expect(getRates(USD_EUR)).toEqual(SERIES.USDEUR);
  });

  it('stores nothing once it is aborted', async () => {
    const controller = new AbortController();
    const sync = syncSeries({ signal: controller.signal });

    controller.abort();

    await expect(sync).rejects.toThrow();
    expect(getRates(USD_EUR)).toBeNull();
  });

  it('reports the progress after each download', async () => {
    const onProgress = jest.fn();

    await syncSeries({ onProgress });

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('has at most four requests open', async () => {
    const getSpy = jest.spyOn(services.apiClient, 'get').mockReturnValue(new Promise(() => {}));

    void syncSeries({ currencyCodes: ['EUR', 'GBP', 'JPY', 'THB', 'VND', 'MXN'] });

    await waitFor(() => expect(getSpy).toHaveBeenCalled());
    expect(getSpy).toHaveBeenCalledTimes(4);
  });
});

describe('getStoredHistory', () => {
  beforeEach(() => syncSeries());

  it('crosses two series and carries each forward over its gaps', () => {
    expect(getRates(EUR_JPY)).toEqual({ '2026-06-01': 240, '2027-01-07': 150, '2027-01-08': 200 });
  });

  it('inverts a series', () => {
    expect(getRates({ from: 'EUR', to: 'USD' })).toEqual({ '2026-06-01': 2, '2027-01-07': 1.25 });
  });

  it('counts a shorter range back from the last stored date', () => {
    expect(getRates(EUR_JPY, '7D')).toEqual({
      '2027-01-01': 240,
      '2027-01-07': 150,
      '2027-01-08': 200,
    });
  });

  it('returns null when one side is not stored', () => {
    expect(getRates({ from: 'EUR', to: 'THB' })).toBeNull();
  });

  it('dates a pair by its older series', async () => {
    mockSeries({ USDJPY: HttpResponse.error() });
    await expect(syncSeries({ ratesFetchedAt: NEXT_FETCHED_AT })).rejects.toThrow();

    expect(getStoredHistory(services.database, EUR_JPY, '1Y').fetchedAt).toBe(FETCHED_AT);
  });
});
