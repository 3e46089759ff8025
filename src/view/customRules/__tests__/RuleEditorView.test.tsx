import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '@test/app/interactions';
import { relaunchApp, renderApp } from '@test/app/renderApp';
import { getCustomRules } from '~/entity/customRule';

const convertInput = { currencyCode: 'JPY', amount: '15000' };
const euroRule = {
  from: 'EUR',
  to: 'USD',
  name: 'Visa',
  feePct: '2',
  flatFee: '1',
  fixedRate: '1.3',
};

function renderEditor(seedData = {}) {
  return renderApp('/rule-editor?pair=JPYUSD', { convertInput, ...seedData });
}

function waitForClose() {
  return waitFor(() =>
    expect(screen.queryByText('Custom rate and fees', { hidden: true })).toBeNull()
  );
}

it('starts with the foreign currency as the source', async () => {
  await renderApp('/rule-editor', { settings: { lastSourceCurrency: 'THB' } });

  expect(await screen.findByRole('button', { name: 'Convert from: THB' })).toBeVisible();
});

it('shows the extra cost as an amount and a percentage', async () => {
  await renderEditor();

  await fillField('Fee', '2');
  await fillField('Flat fee', '150');

  expect(await screen.findByText('$3.00 more than the market rate (3%)')).toBeVisible();
});

it('reads the fixed rate in the direction that a booth prints', async () => {
  await renderEditor();

  await fillField('Fixed rate (optional)', '148');

  expect(await screen.findByText('$101.35')).toBeVisible();
});

it('confirms a save with the currency that the rule applies to', async () => {
  await renderEditor();
  await fillField('Fee', '2');

  await pressButton('Save rule');

  expect(await screen.findByText('Rule saved for prices in JPY')).toBeOnTheScreen();
});

it('reopens a fixed rate as it was typed', async () => {
  const services = await renderEditor();
  await fillField('Fixed rate (optional)', '148');
  await pressButton('Save rule');
  await waitForClose();

  await relaunchApp('/rule-editor?pair=JPYUSD', services);

  expect(await screen.findByLabelText('Fixed rate (optional)')).toHaveDisplayValue('148');
});

it.each([
  ['Fee', '20.5', 'Enter 0 to 20%.'],
  ['Fixed rate (optional)', '0', 'Enter a rate above 0, or leave it empty.'],
  ['Flat fee', '.', 'Enter a number.'],
])('shows an error for %s = "%s"', async (label, text, expected) => {
  await renderEditor();

  await fillField(label, text);
  await pressButton('Save rule');

  expect(await screen.findByText(expected)).toBeVisible();
});

it('flips a rate that was typed the wrong way round', async () => {
  await renderEditor();
  await pressButton('Type the rate the other way round');
  await fillField('Fixed rate (optional)', '148');

  await pressButton('Flip it');

  expect(await screen.findByText('$101.35')).toBeVisible();
});

it('asks before it saves a rate far from the market', async () => {
  await renderEditor();
  await fillField('Fixed rate (optional)', '1480');

  await pressButton('Save rule');

  expect(await screen.findByText(/1 USD = 1,480 JPY is far from the market/)).toBeVisible();
});

it('restores the typed values of a dismissed sheet', async () => {
  await renderEditor();
  await fillField('Fee', '2.5');
  await pressButton('Close');

  await pressButton('Undo');

  expect(await screen.findByDisplayValue('2.5')).toBeVisible();
});

it('withdraws the Undo of a dismissed sheet when another rule opens', async () => {
  await renderApp('/rules', { rules: [euroRule, { from: 'JPY', to: 'USD', name: 'Cash' }] });
  await pressButton('Edit Visa');
  await fillField('Fee', '2.5');
  await pressButton('Close');

  await pressButton('Edit Cash');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('keeps the fixed rate when the picker returns the current currency', async () => {
  await renderEditor();
  await fillField('Fixed rate (optional)', '148');

  await pressButton('Convert from: JPY');
  await fillField('Currency, code or country', 'JPY');
  await pressControl('radio', /Japanese Yen/);

  expect(await screen.findByLabelText('Fixed rate (optional)')).toHaveDisplayValue('148');
});

it("saves a free user's second rule after a purchase", async () => {
  const { database } = await renderEditor({ rules: [euroRule] });
  await pressButton('Save rule');

  await pressButton('Continue');
  await pressButton('Done');

  await waitForClose();
  expect(getCustomRules(database)).toHaveLength(2);
});

it('keeps only the name and the percentage fee of a moved rule', async () => {
  const { database } = await renderEditor({ rules: [euroRule] });

  await pressButton('Move to JPY');

  await screen.findByText(/Enter the fixed rate and flat fee again for JPY/);
  expect(JSON.parse(JSON.stringify(getCustomRules(database)))).toMatchObject([
    { from: 'JPY', name: 'Visa', feePct: '2', flatFee: '0', fixedRate: null },
  ]);
});
