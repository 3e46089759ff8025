import { act, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { HttpResponse } from 'msw';
import { BackHandler, Platform } from 'react-native';

import { findRow } from '@test/app/convertScreen';
import { pressButton, pressControl } from '@test/app/interactions';
import { createRatesHandler, mockServer } from '@test/app/mockServer';
import { renderApp } from '@test/app/renderApp';
import { getSettings } from '~/entity/settings';

const FIRST_RUN = { settings: { tipsSeen: false } };

afterEach(() => jest.restoreAllMocks());

it('stores tipsSeen after the fourth tip', async () => {
  const { database } = await renderApp('/', FIRST_RUN);

  for (const progress of ['1 of 4', '2 of 4', '3 of 4', '4 of 4']) {
    await screen.findByText(progress);
    await pressButton('Continue');
  }

  await waitFor(() => expect(getSettings(database).tipsSeen).toBe(true));
});

it('hides the dimmed screen from screen readers', async () => {
  await renderApp('/', FIRST_RUN);

  await screen.findByText('1 of 4');

  expect(screen.queryAllByRole('tab')).toEqual([]);
});

it.each(['/settings', '/about', '/?pair=EURUSD'])('shows no tip over the link %s', async (path) => {
  await renderApp(path, FIRST_RUN);

  expect(screen.queryByText('1 of 4', { includeHiddenElements: true })).toBeNull();
});

it('starts on the next visit to Convert after a link', async () => {
  await renderApp('/?pair=EURUSD', FIRST_RUN);
  await pressControl('tab', 'Settings');

  await pressControl('tab', 'Convert');

  expect(await screen.findByText('1 of 4')).toBeVisible();
});

it('shows no tip before there are rates', async () => {
  mockServer.use(createRatesHandler(() => HttpResponse.error()));

  await renderApp('/', { ...FIRST_RUN, rates: undefined });

  await screen.findByText('No rates yet');
  expect(screen.queryByText('1 of 4')).toBeNull();
});

it('starts again from the first tip after Reset tips', async () => {
  await renderApp('/', FIRST_RUN);
  await pressButton('Continue');
  await pressButton('Skip');
  await pressControl('tab', 'Settings');

  await pressButton('Reset tips');

  expect(await screen.findByText('1 of 4')).toBeVisible();
});

it("skips the tips on Android's Back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('/', FIRST_RUN);
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Continue');

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(await findRow('USD')).toBeVisible();
});

it('closes on Skip even when tipsSeen cannot be stored', async () => {
  const { database } = await renderApp('/', FIRST_RUN);
  database.run(sql`PRAGMA query_only = ON`);

  await pressButton('Skip');

  expect(await findRow('USD')).toBeVisible();
});
