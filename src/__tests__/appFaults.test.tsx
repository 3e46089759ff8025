import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestServices } from '@test/app/createTestServices';
import { pressButton, pressControl } from '@test/app/interactions';
import { renderApp } from '@test/app/renderApp';
import { AppProviders } from '~/AppProviders';
import { createServicesGetter } from '~/createServicesGetter';

it('starts on Try again after the database failed to open', async () => {
  const createServices = jest
    .fn(createTestServices)
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await renderAsync(
    <AppProviders getServices={createServicesGetter(createServices)}>
      <Text>Started</Text>
    </AppProviders>
  );

  await pressButton('Try again');

  expect(await screen.findByText('Started')).toBeVisible();
});

it('keeps the other tabs usable when one throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp('/history', { sqlStatements: ['DROP TABLE scanItems'] });
  await screen.findByText('Something went wrong');

  await pressControl('tab', 'Settings');

  expect(await screen.findByText('Home currency')).toBeVisible();
});

it.each([
  ['/unknown', 'This link leads nowhere'],
  ['/conversion?id=%27%20OR%201', 'Conversion not found'],
  ['/rule-editor?pair=EUREUR&id=unknown', 'Custom rate and fees'],
  ['/cost-breakdown', 'Add currency'],
  ['/currency-picker', 'Add currency'],
])('opens the malformed deep link %s on "%s"', async (path, expected) => {
  await renderApp(path);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
