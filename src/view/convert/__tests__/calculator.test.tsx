import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  findRow,
  findRowText,
  getRowCodes,
  pressKeys,
  toggleCalculator,
} from '@test/app/convertScreen';
import { pressButton } from '@test/app/interactions';
import { renderApp } from '@test/app/renderApp';
import { historyEntriesTable } from '~/shared/database';

async function renderCalculator(amount = '80') {
  const services = await renderApp('/', {
    favorites: ['USD', 'JPY', 'EUR'],
    convertInput: { currencyCode: 'EUR', amount },
  });
  await toggleCalculator();
  return services;
}

it('lists the base row first', async () => {
  await renderCalculator();

  expect(getRowCodes()).toEqual(['EUR', 'USD', 'JPY']);
});

it('continues from the current amount after an operator', async () => {
  await renderCalculator();

  await pressKeys('+15%');

  expect(await findRowText('EUR', '€92.00')).toBeVisible();
});

it('shows no results for an unfinished expression', async () => {
  await renderCalculator();

  await pressKeys('25×');

  expect(screen.getByLabelText('Incomplete calculation: 25 ×')).toBeVisible();
  expect(screen.queryAllByText(/^[$¥€]/)).toEqual([]);
});

it.each(['2×', '2÷0', '0'])('disables Save for %s', async (keys) => {
  await renderCalculator();

  await pressKeys(keys);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('shows a dash in every row for a division by zero', async () => {
  await renderCalculator();

  await pressKeys('7÷0');

  expect(screen.getAllByText('—')).toHaveLength(3);
});

it('refuses a result of more than 15 digits', async () => {
  await renderCalculator('999999999999999');

  await pressKeys('+1');

  expect(screen.getByText('The result is too large')).toBeVisible();
});

it('keeps the last valid result when it closes', async () => {
  await renderCalculator();
  await pressKeys('6×7+');

  await toggleCalculator();

  expect(await findRowText('EUR', '€42.00')).toBeVisible();
});

it('moves the calculation to a tapped row', async () => {
  await renderCalculator();
  await pressKeys('6×7');

  await fireEventAsync.press(await findRow('USD'));

  expect(await findRowText('USD', '$42.00')).toBeVisible();
});

it('saves the result with its expression', async () => {
  const { database } = await renderCalculator();
  await pressKeys('6×7');

  await pressButton('Save');

  await screen.findByText('Saved to History');
  const { label, amount } = database.select().from(historyEntriesTable).get();
  expect([label, amount.toFixed()]).toEqual(['6×7', '42']);
});
