import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { Platform } from 'react-native';

import { pressButton, pressControl } from '@test/app/interactions';
import { createRatesHandler, mockServer } from '@test/app/mockServer';
import { renderApp } from '@test/app/renderApp';

it("previews Quick Convert with the user's first pair", async () => {
  await renderApp('/watch', { settings: { widgetPairs: ['USDTHB', 'EURUSD'] } });

  expect(await screen.findByText(/800\.00/)).toBeVisible();
});

it('previews what the user pays under a custom rule', async () => {
  const rules = [{ from: 'USD', to: 'THB', feePct: '2' }];

  await renderApp('/watch', { settings: { widgetPairs: ['USDTHB'] }, rules });

  expect(await screen.findByText(/You pay .*816\.00/)).toBeVisible();
});

it('previews the rate in the complication and in the trend', async () => {
  await renderApp('/watch', { settings: { widgetPairs: ['USDTHB'] } });

  expect(await screen.findAllByText('32.000')).toHaveLength(2);
});

it('marks one preview as free and two as Pro', async () => {
  await renderApp('/watch');

  expect(await screen.findAllByText('Free')).toHaveLength(1);
  expect(screen.getAllByText('Pro')).toHaveLength(2);
});

it('opens the Paywall for the watch', async () => {
  await renderApp('/watch');

  await pressButton('Unlock with Pro');

  expect(await screen.findByText(/Convert from your wrist/)).toBeVisible();
});

it('opens the list of widget pairs', async () => {
  await renderApp('/watch');

  await pressButton(/Choose your pairs/);

  expect(await screen.findByRole('button', { name: 'Add pair' })).toBeVisible();
});

it('explains that previews need rates', async () => {
  mockServer.use(createRatesHandler(() => HttpResponse.error()));

  await renderApp('/watch', { rates: undefined });

  expect(await screen.findByRole('heading', { name: 'No rates yet' })).toBeVisible();
});

it('gives the installation steps', async () => {
  await renderApp('/watch');

  await pressControl('tab', 'Set up');

  expect(screen.getByText('Open the Watch app on this iPhone.')).toBeVisible();
});

describe('on Android', () => {
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('says that the watch app needs an iPhone and an Apple Watch', async () => {
    await renderApp('/settings');
    jest.replaceProperty(Platform, 'OS', 'android');

    await pressButton('Watch');

    expect(await screen.findByText(/needs an iPhone and an Apple Watch/)).toBeVisible();
  });
});
