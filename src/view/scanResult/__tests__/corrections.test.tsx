import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '@test/app/interactions';
import { getButtonTexts, renderScanResult } from '@test/app/photoScan';
import { getSettings } from '~/entity/settings';

const NO_TOTALS = { subtotal: null, tax: null, tip: null, total: null };

describe('receipt', () => {
  it('says that it adds up', async () => {
    await renderScanResult('receipt');

    expect(screen.getByText('Adds up')).toBeVisible();
  });

  it('shows "You pay" once, with one flat fee', async () => {
    await renderScanResult('receipt', { rules: [{ from: 'EUR', to: 'USD', flatFee: '2' }] });

    expect(screen.getByText(/You pay/)).toHaveTextContent('You pay $68.00');
  });

  it('leads with the sum of the items when no total was read', async () => {
    await renderScanResult('receipt', { response: { totals: NO_TOTALS } });

    expect(screen.getByText('Sum of items · €44.00')).toBeVisible();
  });

  it('leads with the total when no item was read', async () => {
    await renderScanResult('receipt', { response: { items: [] } });

    expect(screen.getByText('Total · €52.40')).toBeVisible();
  });
});

describe('line editor', () => {
  beforeEach(() => renderScanResult('receipt'));

  it('recomputes the difference after an amount is corrected', async () => {
    await pressButton(/Tiramisù/);
    await fillField('Amount in EUR', '9,50');
    await pressButton('Done');

    expect(await screen.findByText(/The total is €2.50 less than the lines/)).toBeVisible();
  });

  it('keeps a typed total when the sheet is dismissed', async () => {
    await pressButton(/^Total ·/);
    await fillField('Amount in EUR', '80');
    await pressButton('Close');

    expect(await screen.findByText('Total · €80.00')).toBeVisible();
  });

  it('adds a discount line', async () => {
    await pressButton('Add an item');
    await fillField('Name', 'Coupon');
    await fillField('Amount in EUR', '4');
    await pressControl('switch', 'Discount or refund');
    await pressButton('Done');

    expect(getButtonTexts('Coupon')).toEqual(['Coupon', '−€4.00', '−$5.00']);
  });

  it('asks for a missing amount', async () => {
    await pressButton('Add an item');
    await pressButton('Done');

    expect(await screen.findByText('Enter an amount.')).toBeVisible();
  });

  it('removes a line', async () => {
    await pressButton(/Tiramisù/);
    await pressButton('Remove');

    expect(await screen.findByText(/The total is €7.00 more than the lines/)).toBeVisible();
  });

  it('restores a removed line on Undo', async () => {
    await pressButton(/Tiramisù/);
    await pressButton('Remove');
    await pressButton('Undo');

    expect(await screen.findByText('Tiramisù')).toBeVisible();
  });
});

describe('source currency', () => {
  it.each([null, 'XXZ'])(
    'defaults to the home currency and asks when it is %s',
    async (sourceCurrency) => {
      await renderScanResult('tag', { response: { sourceCurrency } });

      expect(screen.getByText('Which currency is this?')).toBeVisible();
      expect(screen.getByText('$1,980.00')).toBeVisible();
    }
  );

  it('recomputes after one tap on the last source currency', async () => {
    await renderScanResult('tag', {
      response: { sourceCurrency: null },
      settings: { lastSourceCurrency: 'THB' },
    });

    await pressButton('THB');

    expect(await screen.findByText('$61.88')).toBeVisible();
  });

  it('can be any other currency, through the picker', async () => {
    await renderScanResult('tag', { response: { sourceCurrency: null } });

    await pressButton('Another currency');
    await fillField('Currency, code or country', 'baht');
    await pressControl('radio', /THB/);

    expect(await screen.findByText('$61.88')).toBeVisible();
  });

  it('is asked for on the order screen too while it is unknown', async () => {
    await renderScanResult('menu', { response: { sourceCurrency: null } });
    await pressButton('Add one Green tea');

    await pressButton(/Show order/);

    await screen.findByText('Your order');
    expect(screen.getByText('Which currency is this?')).toBeVisible();
  });

  it('becomes the hint for the next scan once it is chosen', async () => {
    const { database } = await renderScanResult('tag', { response: { sourceCurrency: null } });

    await pressButton('GBP');

    expect(getSettings(database).lastSourceCurrency).toBe('GBP');
  });
});

describe('omitted thousands', () => {
  const items = [{ label: 'Phở bò', translatedLabel: null, amount: 1.5 }];

  beforeEach(async () => {
    await renderScanResult('menu', { response: { sourceCurrency: 'VND', items } });
    await pressControl('switch', /Prices are in thousands/);
  });

  it('multiplies the prices in one tap', async () => {
    expect(await screen.findByText('₫1,500')).toBeVisible();
  });

  it('is offered again for the printed prices after the currency changes', async () => {
    await pressButton('Convert from: VND');
    await pressControl('radio', /JPY/);

    expect(
      await screen.findByRole('switch', { name: /in thousands/, checked: false })
    ).toBeVisible();
    expect(screen.getByText('$0.01')).toBeVisible();
  });
});
