import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, setCurrentTime } from '@test/app/interactions';
import { mockHistory } from '@test/app/rateHistory';
import { renderApp } from '@test/app/renderApp';

describe('Acceptance check 10: Free user, Charts', () => {
  it('opens the Paywall from the locked 3Y range', async () => {
    await renderApp('/charts');

    await pressControl('tab', '3 years, needs Pro');

    expect(await screen.findByText(/over three and five years with Pro/)).toBeVisible();
  });

  it('keeps the range when the Paywall is closed', async () => {
    await renderApp('/charts');
    await pressControl('tab', '3 years, needs Pro');

    await pressButton('Close');

    expect(await screen.findByRole('tab', { name: '3 months' })).toBeSelected();
  });

  it('loads 5Y after a sandbox purchase', async () => {
    setCurrentTime('2027-01-09T12:00:00');
    mockHistory((_pair, range) => (range === '5Y' ? { '2022-01-09': 120, '2027-01-09': 150 } : {}));
    await renderApp('/charts?pair=USDJPY');
    await pressControl('tab', '5 years, needs Pro');

    await pressButton('Continue');
    await pressButton('Done');

    expect(await screen.findByText('+25.00% in 5 years')).toBeVisible();
  });
});
