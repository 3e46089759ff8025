import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HttpResponse } from 'msw';

import {
  pressButton,
  pressControl,
  resumeAppAt,
  setCurrentTime,
  setOnline,
} from '@test/app/interactions';
import { findChart, mockHistory } from '@test/app/rateHistory';
import { relaunchApp, renderApp } from '@test/app/renderApp';
import { updateFavorites } from '~/entity/currency';
import { getStoredHistory } from '~/entity/rateHistory';

const READY_TEXT = 'A year of charts is saved for your favourites';
const FAILED_TEXT = "Couldn't download the latest charts";
const SERIES = {
  USDEUR: { '2026-01-09': 1, '2027-01-09': 0.8 },
  USDJPY: { '2026-01-09': 100, '2026-09-01': 125, '2026-12-01': 160, '2027-01-01': 180 },
  USDTHB: { '2026-01-09': 30, '2027-01-09': 32 },
};

function mockSeries(overrides = {}) {
  mockHistory((pair, range) => (range === '1Y' ? (overrides[pair]?.() ?? SERIES[pair]) : {}));
}

async function startDownload(options = {}) {
  const services = await renderApp('/settings', {
    favorites: ['USD', 'EUR', 'JPY'],
    billing: { subscription: 'monthly' },
    ...options,
  });
  await pressControl('switch', /Offline mode/);
  return services;
}

async function completeDownload(options = {}) {
  const services = await startDownload(options);
  await screen.findByText(READY_TEXT);
  return services;
}

async function relaunchOffline(path, services) {
  await setOnline(false);
  mockHistory(() => HttpResponse.error());
  await relaunchApp(path, services);
}

function getLatestStoredRate({ database }, currencyCode) {
  return getStoredHistory(database, { from: 'USD', to: currencyCode }, '1Y')?.points.at(-1).rate;
}

beforeEach(() => {
  setCurrentTime('2027-01-09T12:00:00');
  mockSeries();
});

describe('the Settings row', () => {
  it('opens the Paywall for a free user', async () => {
    await renderApp('/settings');

    await pressButton(/Offline mode/);

    expect(await screen.findByText(/Take a year of charts with you/)).toBeVisible();
  });

  it('shows the progress of the download', async () => {
    mockSeries({ USDJPY: () => new Promise(() => {}) });

    await startDownload();

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeVisible();
  });

  it.each([
    ['Try again', () => pressButton('Try again')],
    ['reconnect', () => setOnline(false).then(() => setOnline(true))],
  ])('completes on %s a download that a Wi-Fi login page failed', async (_title, retryDownload) => {
    mockSeries({ USDJPY: () => HttpResponse.html('<h1>Sign in</h1>') });
    await startDownload();
    await screen.findByText(FAILED_TEXT);
    mockSeries();

    await retryDownload();

    expect(await screen.findByText(READY_TEXT)).toBeVisible();
  });
});

describe('the stored history', () => {
  it('gains a new favourite', async () => {
    const services = await completeDownload();

    await act(async () => updateFavorites(services, (codes) => [...codes, 'THB']));

    await waitFor(() => expect(getLatestStoredRate(services, 'THB')).toBe(32));
  });

  it('follows a rate refresh', async () => {
    const services = await completeDownload();
    mockSeries({ USDEUR: () => ({ '2027-01-10': 0.9 }) });

    await resumeAppAt('2027-01-10T12:00:00');

    await waitFor(() => expect(getLatestStoredRate(services, 'EUR')).toBe(0.9));
  });

  it('is deleted when the switch is turned off', async () => {
    const services = await completeDownload();

    await pressControl('switch', /Offline mode/);

    await waitFor(() => expect(getLatestStoredRate(services, 'EUR')).toBeUndefined());
  });

  it('is downloaded again when the switch is turned back on', async () => {
    const services = await completeDownload();
    await pressControl('switch', /Offline mode/);
    await waitFor(() => expect(getLatestStoredRate(services, 'EUR')).toBeUndefined());

    await pressControl('switch', /Offline mode/);

    await waitFor(() => expect(getLatestStoredRate(services, 'EUR')).toBe(0.8));
  });
});

describe('an offline chart', () => {
  it.each([
    ['EURJPY', '7D', '+25.00% in 7 days'],
    ['EURJPY', '1M', '+40.63% in 1 month'],
    ['EURJPY', '3M', '+80.00% in 3 months'],
    ['JPYEUR', '1Y', '−55.56% in 1 year'],
  ])('shows %s over %s', async (pair, chartRange, expected) => {
    const services = await completeDownload({ settings: { chartRange } });

    await relaunchOffline(`/charts?pair=${pair}`, services);

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it.each([
    ['EURTHB', '1Y'],
    ['EURJPY', '3Y'],
  ])('says "Connect to load" for %s over %s', async (pair, chartRange) => {
    const services = await completeDownload({ settings: { chartRange } });

    await relaunchOffline(`/charts?pair=${pair}`, services);

    expect(await screen.findByText('Connect to load')).toBeVisible();
  });

  it('says when its rates are from behind a Wi-Fi login page', async () => {
    await completeDownload();
    mockHistory(() => HttpResponse.html('<h1>Sign in</h1>'));

    await act(async () => router.navigate('/charts?pair=EURJPY'));

    expect(await screen.findByText(/Rates from today, 12:0/)).toBeVisible();
  });

  it('says "Connect to load" once Pro has expired', async () => {
    const services = await completeDownload();
    services.billing.getEntitlement = () => Promise.reject(new Error('The store is unreachable'));
    await relaunchOffline('/charts?pair=EURJPY', services);
    await findChart();

    await resumeAppAt('2027-02-10T12:00:00');

    expect(await screen.findByText('Connect to load')).toBeVisible();
  });
});
