import { test } from '@playwright/test';

import { captureState } from '../support/captureState';
import { dragOnChart, getChart, HISTORY_URL_PATTERN } from '../support/chart';
import { openApp } from '../support/openApp';

const PRO = { devSettings: { subscription: 'yearly' } };
const OFFLINE_MODE = { ...PRO, settings: { offlineMode: true, chartPair: 'EURJPY' } };

const SERIES_STATES = {
  'charts-loaded': { pair: 'USDJPY' },
  'charts-7-days': { pair: 'EURUSD', chartRange: '7D' },
  'charts-5-years': { pair: 'USDTRY', chartRange: '5Y' },
  'charts-flat': { pair: 'USDAED', chartRange: '1M' },
  'charts-tiny-rate': { pair: 'VNDGBP', chartRange: '1Y' },
  'charts-huge-rate': { pair: 'EURIRR', chartRange: '3Y' },
  'charts-short-series': { pair: 'USDZWG', transformPoints: (points) => points.slice(-3) },
  'charts-single-point': { pair: 'USDZWG', transformPoints: (points) => points.slice(-1) },
  'charts-gap': { pair: 'USDMMK', transformPoints: (points) => points.toSpliced(30, 25) },
  'charts-redenominated': {
    pair: 'USDSYP',
    transformPoints: (points) =>
      points.map((point, index) => (index < 50 ? point : { ...point, rate: point.rate / 100 })),
  },
};

for (const [stateName, state] of Object.entries(SERIES_STATES)) {
  const { pair, chartRange = '3M', transformPoints = (points) => points } = state;
  test(stateName, async ({ page }) => {
    await page.route(new RegExp(`pair=${pair}&range=${chartRange}`), async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: transformPoints(await response.json()) });
    });
    await openApp(page, `/charts?pair=${pair}`, { ...PRO, settings: { chartRange } });
    await getChart(page).waitFor();
    await captureState(page, stateName);
  });
}

for (const [stateName, text, handleRoute] of [
  ['charts-loading', '151.30', () => {}],
  ['charts-connect-to-load', 'Connect to load', (route) => route.abort()],
  ['charts-error', "Couldn't load the chart", (route) => route.fulfill({ status: 500 })],
  ['charts-empty', 'No past rates yet', (route) => route.fulfill({ json: [] })],
]) {
  test(stateName, async ({ page }) => {
    await page.route(HISTORY_URL_PATTERN, handleRoute);
    await openApp(page, '/charts?pair=USDJPY');
    await page.getByText(text).waitFor();
    await captureState(page, stateName);
  });
}

test('charts-locked', async ({ page }) => {
  await openApp(page, '/charts', { settings: { chartRange: '5Y' } });
  await getChart(page).waitFor();
  await captureState(page, 'charts-locked');
});

test('charts-crosshair', async ({ page }) => {
  await openApp(page, '/charts?pair=USDJPY');
  await dragOnChart(page, 40);
  await captureState(page, 'charts-crosshair');
});

test('charts-cached', async ({ page }) => {
  await openApp(page, '/settings', OFFLINE_MODE);
  await page.getByText('A year of charts is saved').waitFor();
  await page.route(HISTORY_URL_PATTERN, (route) => route.abort());
  await page.getByRole('tab', { name: 'Charts' }).click();
  await getChart(page).waitFor();
  await captureState(page, 'charts-cached');
});

for (const [stateName, text, handleRoute] of [
  ['settings-offline-downloading', '67%', () => {}],
  ['settings-offline-failed', "Couldn't download", (route) => route.abort()],
  ['settings-offline-ready', 'A year of charts is saved', (route) => route.continue()],
]) {
  test(stateName, async ({ page }) => {
    await page.route(/pair=USDJPY&range=1Y/, handleRoute);
    await openApp(page, '/settings', OFFLINE_MODE);
    await page.getByText(text).waitFor();
    await captureState(page, stateName);
  });
}
