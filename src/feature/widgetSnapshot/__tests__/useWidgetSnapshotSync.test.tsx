import { act, renderHookAsync, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { changeLanguage } from 'i18next';
import { http, HttpResponse } from 'msw';

import { createTestServices } from '@test/app/createTestServices';
import { setForeground } from '@test/app/interactions';
import { API_URL, createRatesResponse, mockServer } from '@test/app/mockServer';
import { AppProviders } from '~/AppProviders';
import { saveEntitlement } from '~/entity/entitlement';

import { useWidgetSnapshotSync } from '..';
import { applySeedData } from '../../../../dev/applySeedData';

function waitForSnapshot({ publishWidgetSnapshot }, expectedSnapshot) {
  return waitFor(() =>
    expect(publishWidgetSnapshot.mock.lastCall[0]).toMatchObject(expectedSnapshot)
  );
}

async function startSync() {
  const services = await createTestServices({ favorites: ['USD', 'EUR'] });
  const getServices = async () => services;
  await renderHookAsync(useWidgetSnapshotSync, {
    wrapper: ({ children }) => <AppProviders getServices={getServices}>{children}</AppProviders>,
  });
  await waitForSnapshot(services, { pairs: [{ rateText: '1.2500' }] });
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  return services;
}

it.each([
  [
    'rates',
    { rates: createRatesResponse({ rates: { USD: 1, EUR: 0.5 } }) },
    { rateText: '2.0000' },
  ],
  ['favourites', { favorites: ['USD', 'GBP'] }, { from: 'GBP' }],
  ['widget pairs', { settings: { widgetPairs: ['THBJPY'] } }, { from: 'THB' }],
  ['home currency', { settings: { homeCurrency: 'EUR' } }, { cheatSheet: { to: 'EUR' } }],
  [
    'rules',
    { rules: [{ from: 'EUR', to: 'USD', feePct: '4' }] },
    { conversion: { rule: { factor: '1.3' } } },
  ],
])('publishes a change of the %s', async (_name, changes, expectedPair) => {
  const services = await startSync();

  await act(async () => applySeedData(services, changes));

  await waitForSnapshot(services, { pairs: [expectedPair] });
});

it('publishes a purchase', async () => {
  const services = await startSync();

  await act(async () =>
    saveEntitlement(services, { isPro: true, plan: 'yearly', expiresAt: null })
  );

  await waitForSnapshot(services, { isPro: true });
});

it('publishes a change of language', async () => {
  const services = await startSync();

  await act(() => changeLanguage('de'));

  await waitForSnapshot(services, { texts: { unlock: 'Mit Pro freischalten' } });
});

it('publishes the history once it is downloaded', async () => {
  const date = dayjs().subtract(2, 'day').format('YYYY-MM-DD');
  mockServer.use(
    http.get(`${API_URL}/history`, () => HttpResponse.json([{ pair: 'USDEUR', date, rate: 0.808 }]))
  );

  const services = await startSync();

  await waitForSnapshot(services, { pairs: [{ change: { text: '▲ 1.00%' } }] });
});

it('publishes again on return to the foreground', async () => {
  const services = await startSync();
  await setForeground(false);
  services.publishWidgetSnapshot.mockClear();

  await setForeground(true);

  await waitForSnapshot(services, { pairs: [{ rateText: '1.2500' }] });
});
