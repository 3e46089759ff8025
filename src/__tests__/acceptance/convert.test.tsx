import { screen, waitFor } from '@testing-library/react-native';

import {
  findRow,
  findRowText,
  pressKeys,
  toggleCalculator,
  typeAmount,
} from '@test/app/convertScreen';
import { pressButton, setOnline } from '@test/app/interactions';
import { relaunchApp, renderApp } from '@test/app/renderApp';

const FAVORITES = ['USD', 'EUR', 'JPY'];
const FIRST_TIP_TITLE = 'Type in any row';

describe('Acceptance check 1: Fresh install, first launch', () => {
  const freshInstall = { rates: undefined, settings: { tipsSeen: false } };

  it('shows the tips', async () => {
    await renderApp('/', freshInstall);

    expect(await screen.findByText(FIRST_TIP_TITLE)).toBeVisible();
  });

  it('dismisses the tips on Skip', async () => {
    await renderApp('/', freshInstall);

    await pressButton('Skip');

    await waitFor(() => expect(screen.queryByText(FIRST_TIP_TITLE)).toBeNull());
  });

  it('shows no tips after a relaunch', async () => {
    const services = await renderApp('/', freshInstall);
    await pressButton('Skip');

    await relaunchApp('/', services);

    await findRow('USD');
    expect(screen.queryByText(FIRST_TIP_TITLE)).toBeNull();
  });
});

describe('Acceptance check 2: Favourites USD, EUR, JPY with a snapshot', () => {
  it('updates USD and JPY when 10 is typed in the EUR row', async () => {
    await renderApp('/', {
      favorites: FAVORITES,
      convertInput: { currencyCode: 'USD', amount: '1' },
    });

    await typeAmount('EUR', '10');

    expect(await findRowText('USD', '$12.50')).toBeVisible();
    expect(await findRowText('JPY', '¥1,875')).toBeVisible();
  });
});

describe('Acceptance check 3: Calculator mode on', () => {
  it('shows 25×4 as 100 in the base row and converts it in the others', async () => {
    await renderApp('/', {
      favorites: FAVORITES,
      convertInput: { currencyCode: 'EUR', amount: '7' },
    });
    await toggleCalculator();

    await pressKeys('25×4');

    expect(await findRowText('EUR', '€100.00')).toBeVisible();
    expect(await findRowText('USD', '$125.00')).toBeVisible();
    expect(await findRowText('JPY', '¥18,750')).toBeVisible();
  });
});

describe('Acceptance check 8: Airplane mode, free user', () => {
  beforeEach(() => setOnline(false));

  it('shows the "Rates from" banner on Convert', async () => {
    await renderApp('/');

    expect(await screen.findByText(/^Rates from /)).toBeVisible();
  });

  it('converts with the stored rates', async () => {
    await renderApp('/', { favorites: FAVORITES });

    await typeAmount('EUR', '10');

    expect(await findRowText('USD', '$12.50')).toBeVisible();
  });
});
