import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HttpResponse } from 'msw';

import {
  fillField,
  pressButton,
  pressControl,
  resumeAppAt,
  setCurrentTime,
  setOnline,
} from '@test/app/interactions';
import { findChart, mockHistory } from '@test/app/rateHistory';
import { relaunchApp, renderApp } from '@test/app/renderApp';

const RATES = { '2026-10-09': 150, '2026-11-01': 146.3, '2027-01-01': 154, '2027-01-09': 153 };

beforeEach(() => {
  setCurrentTime('2027-01-09T12:00:00');
  mockHistory(() => RATES);
});

describe('the pair', () => {
  it.each(['EURXXX', 'EUREUR', 'EUR', 'EURJPY&pair=GBPUSD'])(
    'is the remembered one for the malformed link pair=%s',
    async (pairParameter) => {
      await renderApp(`/charts?pair=${pairParameter}`, { settings: { chartPair: 'GBPTHB' } });

      expect(await findChart(/British Pound to Thai Baht/)).toBeVisible();
    }
  );

  it('is at first a favourite and the home currency, with a rate of at least 1', async () => {
    await renderApp('/charts', { favorites: ['USD', 'JPY'] });

    expect(await findChart(/US Dollar to Japanese Yen/)).toBeVisible();
  });

  it('changes through the currency picker', async () => {
    await renderApp('/charts?pair=USDJPY');

    await pressButton('Convert from: USD');
    await fillField('Currency, code or country', 'thailand');
    await pressControl('radio', /Thai Baht/);

    expect(await findChart(/Thai Baht to Japanese Yen/)).toBeVisible();
  });

  it('stays swapped after a relaunch', async () => {
    const services = await renderApp('/charts?pair=EURJPY');
    await pressButton('Swap currencies');
    await findChart(/Japanese Yen to Euro/);

    await relaunchApp('/charts', services);

    expect(await findChart(/Japanese Yen to Euro/)).toBeVisible();
  });

  it('follows the same link again after a swap', async () => {
    await renderApp('/charts?pair=EURJPY');
    await pressButton('Swap currencies');
    await findChart(/Japanese Yen to Euro/);

    await act(async () => router.navigate('/charts?pair=EURJPY'));

    expect(await findChart(/Euro to Japanese Yen/)).toBeVisible();
  });
});

describe('the range', () => {
  it('stays selected after a relaunch', async () => {
    const services = await renderApp('/charts');
    await pressControl('tab', '7 days');

    await relaunchApp('/charts', services);

    expect(await screen.findByRole('tab', { name: '7 days' })).toBeSelected();
  });

  it('falls back from five years to one after Pro has expired', async () => {
    await renderApp('/charts', {
      settings: { chartRange: '5Y' },
      billing: { subscription: 'expired' },
    });

    expect(await screen.findByRole('tab', { name: '1 year' })).toBeSelected();
  });
});

describe('a loaded series', () => {
  it('has a summary for screen readers', async () => {
    await renderApp('/charts?pair=USDJPY');

    expect(await findChart()).toHaveAccessibleName(
      'Chart of US Dollar to Japanese Yen. From 150.00 on Oct 9, 2026 to 153.00 on Jan 9, a change of +2.00%. Lowest 146.30 on Nov 1, 2026, highest 154.00 on Jan 1.'
    );
  });

  it('dates the change from the first rate when that is later than the range starts', async () => {
    mockHistory(() => ({ '2027-01-04': 150, '2027-01-09': 147 }));

    await renderApp('/charts');

    expect(await screen.findByText('−2.00% since Jan 4')).toBeVisible();
  });

  it('dates a latest rate that is days old', async () => {
    mockHistory(() => ({ '2026-10-09': 150, '2026-12-18': 147 }));

    await renderApp('/charts?pair=USDJPY');

    expect(await screen.findByText('1 US Dollar · rate of Dec 18, 2026')).toBeVisible();
  });

  it('explains a redenomination', async () => {
    mockHistory(() => ({ '2026-10-09': 13000, '2027-01-04': 122 }));

    await renderApp('/charts?pair=USDSYP');

    expect(await screen.findByText(/Redenominated on Jan 4/)).toBeVisible();
  });

  it('is marked as cached when its refresh fails', async () => {
    await renderApp('/charts');
    await findChart();
    mockHistory(() => HttpResponse.error());

    await resumeAppAt('2027-01-09T12:30:00');

    expect(await screen.findByText(/Rates from today, 12:0/)).toBeVisible();
  });
});

describe('an unavailable series', () => {
  it.each([
    ['a Wi-Fi login page', 'Connect to load', () => HttpResponse.html('<h1>Sign in</h1>')],
    ['a network error', 'Connect to load', () => HttpResponse.error()],
    ['a 500', "Couldn't load the chart", () => new HttpResponse(null, { status: 500 })],
    ['an empty history', 'No past rates yet', () => ({})],
  ])('reports %s as "%s"', async (_title, expected, createResponse) => {
    mockHistory(createResponse);

    await renderApp('/charts');

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('loads on Try again', async () => {
    mockHistory(() => HttpResponse.error());
    await renderApp('/charts');
    await screen.findByText('Connect to load');
    mockHistory(() => RATES);

    await pressButton('Try again');

    expect(await findChart()).toBeVisible();
  });

  it('loads by itself on reconnect', async () => {
    await setOnline(false);
    await renderApp('/charts');
    await screen.findByText('Connect to load');

    await setOnline(true);

    expect(await findChart()).toBeVisible();
  });
});
