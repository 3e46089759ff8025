import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { HttpResponse } from 'msw';

import { createTestServices } from '@test/app/createTestServices';
import { resumeAppAt, setOnline } from '@test/app/interactions';
import { createRatesHandler, createRatesResponse, mockServer } from '@test/app/mockServer';
import { AppProviders } from '~/AppProviders';
import { getRateSnapshot } from '~/entity/rate';

import { useRateRefresh } from '..';

const STORED_EUR_RATE = 0.5;
const SERVER_EUR_RATE = 0.8;

async function renderWithSnapshotAge(ageMinutes) {
  const fetchedAt = dayjs().subtract(ageMinutes, 'minute').toISOString();
  const services = await createTestServices({
    rates: createRatesResponse({ rates: { USD: 1, EUR: STORED_EUR_RATE }, fetchedAt }),
  });
  const getServices = async () => services;
  const { result } = await renderHookAsync(useRateRefresh, {
    wrapper: ({ children }) => <AppProviders getServices={getServices}>{children}</AppProviders>,
  });
  return { result, getEurRate: () => getRateSnapshot(services.database).rates.EUR };
}

it('does not refresh a snapshot younger than 60 minutes at launch', async () => {
  const { result, getEurRate } = await renderWithSnapshotAge(59);

  await waitFor(() => expect(result.current.isRefreshing).toBe(false));

  expect(getEurRate()).toBe(STORED_EUR_RATE);
});

it('refreshes a snapshot older than 60 minutes at launch', async () => {
  const { getEurRate } = await renderWithSnapshotAge(61);

  await waitFor(() => expect(getEurRate()).toBe(SERVER_EUR_RATE));
});

it('refreshes a stale snapshot on return to the foreground', async () => {
  const { getEurRate } = await renderWithSnapshotAge(30);

  await resumeAppAt(dayjs().add(31, 'minute'));

  await waitFor(() => expect(getEurRate()).toBe(SERVER_EUR_RATE));
});

it('refreshes on reconnect after a failure', async () => {
  mockServer.use(createRatesHandler(() => HttpResponse.error()));
  const { result, getEurRate } = await renderWithSnapshotAge(61);
  await waitFor(() => expect(result.current.status).toBe('cached'));
  await setOnline(false);

  mockServer.resetHandlers();
  await setOnline(true);

  await waitFor(() => expect(getEurRate()).toBe(SERVER_EUR_RATE));
});

it('keeps the snapshot when a Wi-Fi login page answers 200 with HTML', async () => {
  mockServer.use(createRatesHandler(() => HttpResponse.html('<h1>Log in</h1>')));
  const { result, getEurRate } = await renderWithSnapshotAge(5);

  await act(() => result.current.refreshNow());

  await waitFor(() => expect(result.current.status).toBe('cached'));
  expect(getEurRate()).toBe(STORED_EUR_RATE);
});
