import { screen } from '@testing-library/react-native';

import { createTestServices } from '@test/app/createTestServices';
import { pressButton, pressControl } from '@test/app/interactions';
import { renderApp, renderWithServices } from '@test/app/renderApp';
import { getEntitlement } from '~/entity/entitlement';
import { noVendorBilling } from '~/platform/noVendorBilling';

it('leads with the feature that opened it', async () => {
  await renderApp('/paywall?feature=aiScans');

  expect(await screen.findByText(/used this week's 3 free AI scans/)).toBeVisible();
});

it('shows the general offer for an unknown feature parameter', async () => {
  await renderApp('/paywall?feature=constructor');

  expect(await screen.findByText('Know what everything costs, anywhere')).toBeVisible();
});

it('shows what the yearly plan saves', async () => {
  await renderApp('/paywall');

  expect(await screen.findByText('Save 44%')).toBeVisible();
});

it('stores the entitlement of the selected plan', async () => {
  const { database } = await renderApp('/paywall');

  await pressControl('radio', /Monthly/);
  await pressButton('Continue');

  await screen.findByText('Welcome to Pro');
  expect(getEntitlement(database)).toMatchObject({ isPro: true, plan: 'monthly' });
});

it.each([
  ['pending', /waiting for approval/],
  ['failed', /didn't go through/],
])('reports a %s purchase', async (purchaseOutcome, expected) => {
  await renderApp('/paywall', { billing: { purchaseOutcome } });

  await pressButton('Continue');

  expect(await screen.findByText(expected)).toBeVisible();
});

it('keeps the free tier after a cancelled purchase', async () => {
  const { database } = await renderApp('/paywall', { billing: { purchaseOutcome: 'cancelled' } });

  await pressButton('Continue');

  await screen.findByRole('button', { name: 'Continue', disabled: false });
  expect(getEntitlement(database).isPro).toBe(false);
});

it('says when there is nothing to restore', async () => {
  await renderApp('/paywall');

  await pressButton('Restore');

  expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
});

it('unlocks Pro from a restored subscription', async () => {
  const { billing } = await renderApp('/paywall');
  billing.restore = async () => ({ isPro: true, plan: 'yearly', expiresAt: null });

  await pressButton('Restore');

  expect(await screen.findByText('Welcome to Pro')).toBeVisible();
});

it('shows the no-plans state without a billing vendor', async () => {
  await renderWithServices('/paywall', {
    ...(await createTestServices()),
    billing: noVendorBilling,
  });

  expect(await screen.findByText('No plans available right now')).toBeVisible();
});
