import { screen } from '@testing-library/react-native';

import { fillField } from '@test/app/interactions';
import { createRatesResponse } from '@test/app/mockServer';
import { renderApp } from '@test/app/renderApp';

describe('Acceptance check 9: Custom rule with fee 2.5%, amount 100, rate 1.1', () => {
  const seedData = {
    rates: createRatesResponse({ base: 'EUR', rates: { EUR: 1, USD: 1.1 } }),
    convertInput: { currencyCode: 'EUR', amount: '100' },
  };

  it('shows 112.75 in the sheet while the fee is typed', async () => {
    await renderApp('/rule-editor?pair=EURUSD', seedData);

    await fillField('Fee', '2.5');

    expect(await screen.findByText('$112.75')).toBeVisible();
  });

  it('shows "You pay $112.75" on Convert', async () => {
    await renderApp('/', { ...seedData, rules: [{ from: 'EUR', to: 'USD', feePct: '2.5' }] });

    expect(await screen.findByText('You pay $112.75')).toBeVisible();
  });
});
