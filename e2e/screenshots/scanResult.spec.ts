import { test } from '@playwright/test';

import { SAMPLE_SCANS } from '../../dev/backend/sampleScans';
import { captureState } from '../support/captureState';
import { openScanResult } from '../support/scanPhoto';

const CARD_RULE = { to: 'USD', name: 'Visa card', feePct: '2.5' };

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test('tag, discard question and saved', async ({ page }) => {
  await openScanResult(page, 'tag', { rules: [{ ...CARD_RULE, from: 'JPY' }] });
  await captureState(page, 'result-tag');

  await clickButton(page, 'Back');
  await captureState(page, 'result-discard-question');

  await clickButton(page, 'Cancel');
  await clickButton(page, 'Save to History');
  await captureState(page, 'result-saved');
});

test('receipt, line editing and totals mismatch', async ({ page }) => {
  await openScanResult(page, 'receipt', { rules: [{ ...CARD_RULE, from: 'EUR' }] });
  await captureState(page, 'result-receipt');

  await clickButton(page, 'Tiramisù');
  await captureState(page, 'result-line-editing');

  await clickButton(page, 'Remove');
  await captureState(page, 'result-totals-mismatch');
});

test('translated menu and order', async ({ page }) => {
  await openScanResult(page, 'menu', { rules: [{ ...CARD_RULE, from: 'JPY' }] });
  await page.getByRole('button', { name: 'Add one Soy sauce ramen' }).dblclick();
  await clickButton(page, 'Add one Pan-fried gyoza');
  await captureState(page, 'result-menu');

  await clickButton(page, 'Show order (3)');
  await captureState(page, 'result-order');
});

test('partial translation and translation off', async ({ page }) => {
  const [riceBowl, ...otherItems] = SAMPLE_SCANS.menu.items.slice(3);
  const unreadItem = { ...riceBowl, label: '', translatedLabel: null, description: undefined };
  await openScanResult(page, 'menu', {
    response: { items: [unreadItem, ...otherItems] },
    settings: { language: 'nl' },
  });
  await captureState(page, 'result-menu-partial');

  await page.getByRole('switch', { name: 'Translate' }).click();
  await clickButton(page, 'Rename');
  await captureState(page, 'result-menu-translation-off');
});

test('photo viewer', async ({ page }) => {
  await openScanResult(page, 'menu');
  await clickButton(page, 'Open photo');
  await captureState(page, 'result-photo-viewer');

  await clickButton(page, 'Zoom in');
  await captureState(page, 'result-photo-viewer-zoomed');
});

test('unknown currency and omitted thousands', async ({ page }) => {
  await openScanResult(page, 'menu', {
    response: { sourceCurrency: null },
    settings: { lastSourceCurrency: 'VND' },
  });
  await captureState(page, 'result-unknown-currency');

  await clickButton(page, 'VND');
  await captureState(page, 'result-thousands-offer');
});

test('no rates', async ({ page }) => {
  await page.route('**/rates', (route) => route.abort());
  await openScanResult(page, 'receipt', {
    response: { totals: { subtotal: null, tax: null, tip: null, total: null } },
  });
  await captureState(page, 'result-no-rates');
});
