import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/app/interactions';
import { renderApp } from '@test/app/renderApp';

const convertInput = { currencyCode: 'JPY', amount: '15000' };
const cardRule = { from: 'JPY', to: 'USD', name: 'Card', feePct: '3' };
const cashRule = { from: 'JPY', to: 'USD', name: 'Cash', flatFee: '300', isActive: false };
const billing = { subscription: 'yearly' };

async function getRuleOrder() {
  return (await screen.findAllByRole('switch')).map((element) => element.props.accessibilityLabel);
}

it.each([
  ['15000', ['Use Cash', 'Use Card']],
  ['1500', ['Use Card', 'Use Cash']],
])('ranks the rules of a pair by the cost of ¥%s', async (amount, expected) => {
  await renderApp('/rules', {
    rules: [cardRule, cashRule],
    convertInput: { ...convertInput, amount },
  });

  expect(await getRuleOrder()).toEqual(expected);
});

it('marks one rule as the cheapest', async () => {
  await renderApp('/rules', { rules: [cardRule, cashRule], convertInput });

  expect(await screen.findAllByText('Cheapest')).toHaveLength(1);
});

it('keeps one rule per pair active', async () => {
  await renderApp('/rules', { rules: [cardRule, cashRule], billing });

  await pressControl('switch', 'Use Cash');

  expect(await screen.findByRole('switch', { name: 'Use Card', checked: false })).toBeVisible();
});

it.each([
  ['adds', 'button', 'Add rule'],
  ['activates', 'switch', 'Use Cash'],
])('opens the Paywall when a free user %s a second rule', async (_verb, role, name) => {
  await renderApp('/rules', { rules: [cardRule, cashRule] });

  await pressControl(role, name);

  expect(await screen.findByText(/a rule for every card/)).toBeVisible();
});

it('restores a deleted rule with Undo', async () => {
  await renderApp('/rules', { rules: [cardRule], convertInput });
  await pressButton('Delete Card');
  await screen.findByText('See what you really pay');

  await pressButton('Undo');

  expect(await screen.findByText('Market rate + 3%')).toBeVisible();
});

it('pauses all but one rule after Pro expires', async () => {
  const rules = [cardRule, { ...cardRule, from: 'EUR' }, { ...cardRule, from: 'THB' }];

  await renderApp('/rules', { rules, billing: { subscription: 'expired' } });

  expect(await screen.findAllByText('Paused')).toHaveLength(2);
});

it('leads from "You pay" through the breakdown to the rule', async () => {
  await renderApp('/', { rules: [cardRule], convertInput });

  await pressButton('You pay $103.00');
  await screen.findByText('+$3.00');
  await pressButton('Edit rule');

  expect(await screen.findByDisplayValue('Card')).toBeVisible();
});
