import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { findRowText, getRowCodes, pressMenuItem } from '@test/app/convertScreen';
import { pressButton } from '@test/app/interactions';
import { renderApp } from '@test/app/renderApp';

function renderConvert(favorites = ['USD', 'VND', 'EUR']) {
  return renderApp('/', { favorites, convertInput: { currencyCode: 'VND', amount: '45100' } });
}

function findBaseRow() {
  return screen.findByRole('button', { selected: true });
}

function waitForRowCodes(expectedCodes) {
  return waitFor(() => expect(getRowCodes()).toEqual(expectedCodes));
}

async function runAccessibilityAction(name, actionName) {
  const button = await screen.findByRole('button', { name });
  await fireEventAsync(button, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('sets the base without changing an amount', async () => {
  await renderConvert();

  await pressMenuItem('USD', 'Set as base');

  await screen.findByRole('button', { name: /^USD/, selected: true });
  expect(await findRowText('VND', '₫45,100')).toBeVisible();
});

it.each([
  ['EUR', 'EUR'],
  ['USD', 'VND'],
])('starts the rule of the %s row from %s to the home currency', async (code, expectedSource) => {
  await renderConvert();

  await pressMenuItem(code, 'Custom rate and fees');

  expect(await screen.findByLabelText(`Convert from: ${expectedSource}`)).toBeVisible();
  expect(screen.getByLabelText('Convert to: USD')).toBeVisible();
});

it('keeps the value when the base row is removed', async () => {
  await renderConvert();

  await pressMenuItem('VND', 'Remove');

  await waitForRowCodes(['USD', 'EUR']);
  expect(await findRowText('USD', '$1.80')).toBeVisible();
});

it('restores a removed base row at its index on Undo', async () => {
  await renderConvert();
  await pressMenuItem('VND', 'Remove');
  await waitForRowCodes(['USD', 'EUR']);

  await pressButton('Undo');

  await waitForRowCodes(['USD', 'VND', 'EUR']);
  expect(await findBaseRow()).toHaveTextContent(/^VND/);
});

it('refuses to remove one of the last two rows', async () => {
  await renderConvert(['USD', 'VND']);

  await pressMenuItem('USD', 'Remove');

  expect(await screen.findByText('Keep at least two currencies.')).toBeOnTheScreen();
  expect(getRowCodes()).toEqual(['USD', 'VND']);
});

it.each([
  ['Reorder VND', 'moveUp', ['VND', 'USD', 'EUR']],
  ['Reorder VND', 'moveDown', ['USD', 'EUR', 'VND']],
  [/^VND/, 'remove', ['USD', 'EUR']],
])('gives %s the accessibility action %s', async (name, actionName, expectedCodes) => {
  await renderConvert();

  await runAccessibilityAction(name, actionName);

  await waitForRowCodes(expectedCodes);
});

it('returns to the one Convert screen when a link opens the menu', async () => {
  await renderApp('/currency-menu');

  await findBaseRow();

  expect(screen.getAllByTestId('row-USD', { includeHiddenElements: true })).toHaveLength(1);
});
