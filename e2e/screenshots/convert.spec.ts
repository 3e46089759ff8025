import { test } from '@playwright/test';
import dayjs from 'dayjs';

import { captureState } from '../support/captureState';
import { getRow, openRowMenu, pressKeys } from '../support/convertPage';
import { openApp } from '../support/openApp';

// Rows slide to their positions when a variant changes their height.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

function createRates(ageMinutes, rateDates = {}) {
  return {
    base: 'USD',
    rates: { USD: 1, JPY: 151.3, EUR: 0.92, GBP: 0.79, THB: 34.2, KRW: 1380, IRR: 1_700_000 },
    rateDates,
    fetchedAt: dayjs().subtract(ageMinutes, 'minute').toISOString(),
  };
}

function openConvert(page, overrides = {}) {
  return openApp(page, '/', {
    favorites: ['JPY', 'USD', 'EUR', 'GBP', 'THB', 'KRW'],
    convertInput: { currencyCode: 'JPY', amount: '4800' },
    rates: createRates(4),
    ...overrides,
  });
}

test('loading', async ({ page }) => {
  await page.route('**/rates', () => {});
  await openApp(page, '/');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'convert-loading');
});

test('no rates yet', async ({ page }) => {
  await page.route('**/rates', (route) => route.abort());
  await openApp(page, '/');
  await page.getByText('No rates yet').waitFor();
  await captureState(page, 'convert-no-rates');
});

test('live, editing, row menu and undo', async ({ page }) => {
  await openConvert(page);
  await getRow(page, 'JPY').waitFor();
  await captureState(page, 'convert-live');

  await getRow(page, 'THB').click();
  await captureState(page, 'convert-editing');
  await pressKeys(page, ['Done']);

  await openRowMenu(page, 'EUR');
  await captureState(page, 'convert-row-menu');

  await pressKeys(page, ['Remove']);
  await page.getByText('EUR removed').waitFor();
  await captureState(page, 'convert-undo');
});

test('rule applied', async ({ page }) => {
  await openConvert(page, {
    rules: [{ from: 'JPY', to: 'USD', feePct: '2.5' }],
    devSettings: { subscription: 'yearly' },
  });
  await page.getByText('You pay $32.52').waitFor();
  await captureState(page, 'convert-rule-applied');
});

test('an old rate and a currency without a rate', async ({ page }) => {
  await openConvert(page, {
    favorites: ['JPY', 'USD', 'IRR', 'SYP'],
    rates: createRates(4, { IRR: dayjs().subtract(6, 'day').format('YYYY-MM-DD') }),
  });
  await page.getByText('No rate available').waitFor();
  await captureState(page, 'convert-missing-rate');
});

test('15-digit amounts', async ({ page }) => {
  await openConvert(page, {
    favorites: ['IRR', 'USD', 'EUR', 'KRW'],
    convertInput: { currencyCode: 'IRR', amount: '999999999999999' },
    rules: [{ from: 'IRR', to: 'USD', feePct: '2.5' }],
  });
  await getRow(page, 'IRR').waitFor();
  await captureState(page, 'convert-long-amounts');

  await getRow(page, 'EUR').click();
  await page.getByRole('textbox').fill('999999999999999');
  await captureState(page, 'convert-long-amounts-editing');
});

test('cached rates and the calculator', async ({ page }) => {
  await page.route('**/rates', (route) => route.abort());
  await openConvert(page, { rates: createRates(24 * 60) });
  await page.getByText('Rates from').waitFor();
  await captureState(page, 'convert-cached');

  await page.getByRole('switch', { name: 'Calculator' }).click();
  await captureState(page, 'calculator-start');

  await pressKeys(page, '1200×4+');
  await captureState(page, 'calculator-invalid');

  await pressKeys(page, '10%');
  await captureState(page, 'calculator-valid');

  await pressKeys(page, ['Clear', ...'7.5÷0']);
  await captureState(page, 'calculator-division-by-zero');

  await pressKeys(page, ['Clear', ...'987654321×987654321×(12+3)']);
  await captureState(page, 'calculator-too-large');
});

test('first-run tips', async ({ page }) => {
  await openConvert(page, { settings: { tipsSeen: false } });
  await page.getByRole('dialog').waitFor();
  for (const name of ['amount', 'calculator', 'scan', 'add-currency']) {
    await captureState(page, `tip-${name}`);
    await pressKeys(page, ['Continue']);
  }
});
