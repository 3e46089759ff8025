import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HttpResponse } from 'msw';
import { RefreshControl } from 'react-native';

import { findRowText, focusRow, getRowCodes, typeAmount } from '@test/app/convertScreen';
import { createTestServices } from '@test/app/createTestServices';
import { pressButton } from '@test/app/interactions';
import { createRatesHandler, createRatesResponse, mockServer } from '@test/app/mockServer';
import { relaunchApp, renderApp, renderWithServices } from '@test/app/renderApp';
import { convertInputTable, historyEntriesTable } from '~/shared/database';

describe('rates', () => {
  it('shows stored rates before any request completes', async () => {
    const staleRates = createRatesResponse({ fetchedAt: '2026-01-01T00:00:00Z' });
    const services = await createTestServices({ rates: staleRates });
    services.apiClient.defaults.adapter = () => new Promise(() => {});

    await renderWithServices('/', services);

    expect(screen.getByText('$125.00')).toBeVisible();
  });

  it('downloads new rates on a pull', async () => {
    const newRates = createRatesResponse({ rates: { USD: 1, EUR: 0.5 } });
    mockServer.use(createRatesHandler(() => HttpResponse.json(newRates)));
    await renderApp('/');

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await findRowText('USD', '$200.00')).toBeVisible();
  });

  it('converts after Try again on a first launch without rates', async () => {
    mockServer.use(createRatesHandler(() => HttpResponse.error()));
    await renderApp('/', { rates: undefined });
    await screen.findByText('No rates yet');

    mockServer.resetHandlers();
    await pressButton('Try again');

    expect(await findRowText('USD', '$125.00')).toBeVisible();
  });

  it('marks a favourite without a rate', async () => {
    await renderApp('/', { favorites: ['EUR', 'USD', 'SYP'] });

    expect(await findRowText('SYP', 'No rate available')).toBeVisible();
  });

  it('still converts when the base row has no rate', async () => {
    await renderApp('/', { favorites: ['SYP', 'EUR', 'USD'] });

    expect(await findRowText('USD', '$125.00')).toBeVisible();
  });

  it('dates only the row whose rate is days old', async () => {
    const rateDates = { EUR: '2026-01-03', GBP: '2026-01-08', USD: '2026-01-09' };
    mockServer.use(createRatesHandler(() => HttpResponse.error()));

    await renderApp('/', {
      rates: createRatesResponse({ rateDates, fetchedAt: '2026-01-09T12:00:00Z' }),
    });

    expect(await findRowText('EUR', /^Rate of Jan 3/)).toBe(screen.getByText(/^Rate of/));
  });

  it('shows what the user pays under a rule', async () => {
    await renderApp('/', { rules: [{ from: 'EUR', to: 'USD', feePct: '2' }] });

    expect(await findRowText('USD', 'You pay $127.50')).toBeVisible();
  });
});

describe('the amount field', () => {
  it('changes no amount when another row is only focused', async () => {
    await renderApp('/', {
      favorites: ['VND', 'USD'],
      convertInput: { currencyCode: 'VND', amount: '45100' },
    });

    const field = await focusRow('USD');

    expect(field).toHaveDisplayValue('1.80');
    expect(await findRowText('VND', '₫45,100')).toBeVisible();
  });

  it.each([
    ['a pasted amount', '€ 4.321,08', '$5,401.35'],
    ['an emptied field', '', '$0.00'],
  ])('converts %s', async (_title, text, expectedResult) => {
    await renderApp('/');

    await typeAmount('EUR', text);

    expect(await findRowText('USD', expectedResult)).toBeVisible();
  });

  it.each(['1234567890123', '4.5'])('disables the 000 key after %s', async (text) => {
    await renderApp('/');

    await typeAmount('EUR', text);

    expect(screen.getByRole('button', { name: '000' })).toBeDisabled();
  });

  it('formats the amount on Done', async () => {
    await renderApp('/');
    await typeAmount('GBP', '4500');

    await pressButton('Done');

    expect(await findRowText('GBP', '£4,500.00')).toBeVisible();
  });

  it('keeps the amount and the base row after a relaunch', async () => {
    const services = await renderApp('/');
    await typeAmount('JPY', '4800');
    await waitFor(() =>
      expect(services.database.select().from(convertInputTable).get()).toBeDefined()
    );

    await relaunchApp('/', services);

    expect(await findRowText('JPY', '¥4,800')).toBeVisible();
    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/^JPY/);
  });

  it('saves the typed amount to History', async () => {
    const { database } = await renderApp('/');
    await typeAmount('GBP', '75');

    await pressButton('Save');

    await screen.findByText('Saved to History');
    const { from, to, result } = database.select().from(historyEntriesTable).get();
    expect([from, to, result.toFixed(2)]).toEqual(['GBP', 'USD', '100.00']);
  });
});

describe('a deep link', () => {
  it('adds its missing currency and converts its amount', async () => {
    await renderApp('/?pair=THBUSD&amount=64', { favorites: ['USD', 'EUR'] });

    expect(await findRowText('THB', '฿64.00')).toBeVisible();
    expect(await findRowText('USD', '$2.00')).toBeVisible();
  });

  it('sets the base row when it has no amount', async () => {
    await renderApp('/?pair=JPYUSD');

    expect(await screen.findByRole('button', { name: /^JPY/, selected: true })).toBeVisible();
  });

  it('applies again when it is opened a second time', async () => {
    await renderApp('/?pair=EURUSD&amount=8');
    await typeAmount('EUR', '1');

    await act(async () => router.navigate('/?pair=EURUSD&amount=8'));

    expect(await findRowText('USD', '$10.00')).toBeVisible();
  });

  it('is refused without a change when it is malformed', async () => {
    await renderApp('/?pair=THBUSD&amount=abc', { favorites: ['USD', 'EUR'] });

    expect(await screen.findByText(/^That link has no valid/)).toBeOnTheScreen();
    expect(getRowCodes()).toEqual(['USD', 'EUR']);
    expect(await findRowText('EUR', '€100.00')).toBeVisible();
  });
});

it.each([
  ['none', 1],
  ['yearly', 0],
])('with the subscription "%s" shows %i ad', async (subscription, expectedCount) => {
  await renderApp('/', { billing: { subscription } });

  expect(screen.queryAllByText('Advertisement')).toHaveLength(expectedCount);
});
