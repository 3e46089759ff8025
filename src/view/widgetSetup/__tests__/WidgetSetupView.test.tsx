import { fireEventAsync, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { pressButton, pressControl } from '@test/app/interactions';
import { createRatesHandler, mockServer } from '@test/app/mockServer';
import { renderApp } from '@test/app/renderApp';
import { getSettings } from '~/entity/settings';

/** Opens the Pairs tab and returns a getter of the stored setting. */
async function openPairs(widgetPairs) {
  const { database } = await renderApp('/widgets', { settings: { widgetPairs } });
  await pressControl('tab', 'Pairs');
  return () => getSettings(database).widgetPairs;
}

it("previews Quick Convert with a working keypad and the user's own pair", async () => {
  await renderApp('/widgets', { settings: { widgetPairs: ['USDTHB'] } });

  await pressButton('Clear');
  await pressButton('7');

  expect(screen.getByText(/224\.00/)).toBeVisible();
});

it('marks the four Pro widgets for a free user', async () => {
  await renderApp('/widgets');

  expect(await screen.findAllByText('Pro')).toHaveLength(4);
});

it('opens the Paywall from the previews', async () => {
  await renderApp('/widgets');

  await pressButton('Unlock with Pro');

  expect(await screen.findByText(/on your home screen with Pro/)).toBeVisible();
});

it('explains that previews need rates', async () => {
  mockServer.use(createRatesHandler(() => HttpResponse.error()));

  await renderApp('/widgets', { rates: undefined });

  expect(await screen.findByRole('heading', { name: 'No rates yet' })).toBeVisible();
});

it('adds a pair to the default list', async () => {
  const getStoredPairs = await openPairs(null);

  await pressButton('Add pair');
  await fireEventAsync.press((await screen.findAllByText('Swiss Franc'))[0]);
  await screen.findByText('New pair');
  await pressButton('Add pair');

  expect(getStoredPairs()).toEqual(['EURUSD', 'GBPUSD', 'USDJPY', 'CHFUSD']);
});

it('refuses a pair that is already listed', async () => {
  await openPairs(['EURUSD']);

  await pressButton('Add pair');
  await fireEventAsync.press((await screen.findAllByText('Euro'))[0]);

  expect(await screen.findByRole('button', { name: 'Add pair', disabled: true })).toBeVisible();
});

it('offers no ninth pair', async () => {
  await openPairs('EUR GBP JPY THB CHF MXN INR KRW'.split(' ').map((code) => `${code}USD`));

  expect(screen.queryByRole('button', { name: 'Add pair' })).toBeNull();
});

it('moves a pair up', async () => {
  const getStoredPairs = await openPairs(['EURUSD', 'GBPUSD', 'USDJPY']);

  await fireEventAsync(screen.getByLabelText('Reorder USD → JPY'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(getStoredPairs()).toEqual(['EURUSD', 'USDJPY', 'GBPUSD']);
});

it.each([
  ['Swap EUR → USD', ['USDEUR', 'USDJPY']],
  ['Remove EUR → USD', ['USDJPY']],
  ['Follow my favourites again', null],
])('stores the result of "%s"', async (buttonName, expectedPairs) => {
  const getStoredPairs = await openPairs(['EURUSD', 'USDJPY']);

  await pressButton(buttonName);

  expect(getStoredPairs()).toEqual(expectedPairs);
});

it('restores a removed pair on Undo', async () => {
  const getStoredPairs = await openPairs(['EURUSD', 'USDJPY']);
  await pressButton('Remove EUR → USD');

  await pressButton('Undo');

  expect(getStoredPairs()).toEqual(['EURUSD', 'USDJPY']);
});

it('keeps the last pair', async () => {
  await openPairs(['EURUSD']);

  expect(screen.getByRole('button', { name: 'Remove EUR → USD' })).toBeDisabled();
});

it('gives the steps for this platform', async () => {
  await renderApp('/widgets');

  await pressControl('tab', 'Set up');

  expect(screen.getByText('Tap Edit, then Add Widget, and search for Pennyglass.')).toBeVisible();
});
