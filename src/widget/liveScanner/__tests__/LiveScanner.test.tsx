import { act, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fakeCamera } from '@test/app/fakeCamera';
import { pressButton, pressControl } from '@test/app/interactions';
import { CHIP_NAME, LIVE_PATH, renderLive, waitForFrameIntervals } from '@test/app/liveScan';
import { createRatesHandler, mockServer } from '@test/app/mockServer';
import { relaunchApp } from '@test/app/renderApp';
import { createTextBlocks } from '@test/createFakeOcrEngine';
import { getSettings } from '~/entity/settings';
import { historyEntriesTable } from '~/shared/database';

const CARD_RULE = { from: 'EUR', to: 'USD', name: 'Visa card', feePct: '4' };

function describeHistory(database) {
  const entries = database.select().from(historyEntriesTable).all();
  return entries.map(({ amount, from, result, to }) => `${amount} ${from} = ${result} ${to}`);
}

describe('the chip', () => {
  it('clears when the price is gone', async () => {
    const { ocrEngine } = await renderLive();
    await screen.findByText('$15.63');

    ocrEngine.recognize.mockResolvedValue([]);

    await screen.findByText('Fit a price inside the frame');
    expect(screen.queryByText('$15.63')).toBeNull();
  });

  it('shows what the user pays under a rule', async () => {
    await renderLive({ rules: [CARD_RULE] });

    expect(await screen.findByText('You pay $16.25')).toBeOnTheScreen();
  });
});

describe('a frozen price', () => {
  it('stops the capture of frames', async () => {
    await renderLive();

    await pressButton(CHIP_NAME);
    fakeCamera.takePictureAsync.mockClear();
    await waitForFrameIntervals();

    expect(fakeCamera.takePictureAsync).not.toHaveBeenCalled();
  });

  it('is replaced by the next price after Resume', async () => {
    const { ocrEngine } = await renderLive();
    await pressButton(CHIP_NAME);
    ocrEngine.recognize.mockResolvedValue(createTextBlocks('8.00'));

    await pressButton('Resume');

    expect(await screen.findByText('$10.00')).toBeOnTheScreen();
  });

  it('is saved to History with the amount paid', async () => {
    const { database } = await renderLive({ rules: [CARD_RULE] });
    await pressButton(/You pay/);

    await pressButton('Save');
    await screen.findByText('Saved');

    expect(describeHistory(database)).toEqual(['12.5 EUR = 16.25 USD']);
  });

  it('updates its record when it is saved again with another pair', async () => {
    const { database } = await renderLive();
    await pressButton(CHIP_NAME);
    await pressButton('Save');
    await screen.findByText('Saved');

    await pressButton('Swap currencies');
    await pressButton('Save');
    await screen.findByText('Saved');

    expect(describeHistory(database)).toEqual(['12.5 USD = 10 EUR']);
  });

  it('opens the breakdown of its rule', async () => {
    await renderLive({ rules: [CARD_RULE] });
    await pressButton(/You pay/);

    await pressButton(/You pay/);

    expect(await screen.findByText(/Visa card/)).toBeVisible();
  });
});

describe('the pair', () => {
  it('starts from the last source currency and the home currency', async () => {
    await renderLive({ settings: { lastSourceCurrency: 'THB' }, text: '320' });

    expect(await screen.findByText('$10.00')).toBeOnTheScreen();
  });

  it('survives a relaunch', async () => {
    const services = await renderLive();
    await pressButton('Swap currencies');

    await relaunchApp(LIVE_PATH, services);

    expect(await screen.findByRole('button', { name: '$12.50 = €10.00' })).toBeOnTheScreen();
  });

  it('switches to the currency of a printed symbol in one tap', async () => {
    await renderLive({ text: '£7.50' });

    await pressButton('Switch to GBP');

    expect(await screen.findByRole('button', { name: '£7.50 = $10.00' })).toBeOnTheScreen();
  });

  it('records a chosen source as the last source currency', async () => {
    const { database } = await renderLive({ text: '£7.50' });

    await pressButton('Switch to GBP');

    expect(getSettings(database).lastSourceCurrency).toBe('GBP');
  });

  it('gives the engine the script of a new source currency', async () => {
    const { ocrEngine } = await renderLive({ text: '¥1,500' });

    await pressButton('Switch to JPY');

    await waitFor(() => expect(ocrEngine.recognize.mock.lastCall[0].script).toBe('japanese'));
  });

  it('is reported when it has no rate', async () => {
    await renderLive({ settings: { livePair: 'CHFUSD' } });

    expect(await screen.findByText(/^No rate for CHF → USD/)).toBeVisible();
  });
});

describe('corrections', () => {
  const DONG_SETTINGS = { livePair: 'VNDUSD' };

  it.each([
    ['multiplies the next small price', '75', '₫75,000'],
    ['leaves a price that is printed in full', '75.000', '₫75,000'],
  ])('"Prices are in thousands" %s', async (_description, nextText, expectedPrice) => {
    const { ocrEngine } = await renderLive({ settings: DONG_SETTINGS, text: '45' });
    await pressControl('switch', 'Prices are in thousands');

    ocrEngine.recognize.mockResolvedValue(createTextBlocks(nextText));

    expect(await screen.findByText(expectedPrice)).toBeOnTheScreen();
  });

  it('restores cents that were merged into the integer', async () => {
    await renderLive({ text: '399' });

    await pressControl('switch', 'Last two digits are decimals');

    expect(await screen.findByRole('button', { name: '€3.99 = $4.99' })).toBeOnTheScreen();
  });

  it('does not carry restored cents over to the next price', async () => {
    const { ocrEngine } = await renderLive({ text: '399' });
    await pressControl('switch', 'Last two digits are decimals');

    ocrEngine.recognize.mockResolvedValue(createTextBlocks('199'));

    expect(await screen.findByText('€199.00')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('stays off until there are rates', async () => {
    mockServer.use(createRatesHandler(() => HttpResponse.error()));

    await renderLive({ rates: undefined });

    expect(await screen.findByText('No rates yet')).toBeVisible();
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  it.each([
    ['Torch', 'enableTorch', true],
    ['Zoom in', 'zoom', 0.25],
  ])('follows the "%s" switch', async (switchName, propName, expectedValue) => {
    await renderLive();

    await pressControl('switch', switchName);

    expect(screen.getByTestId('camera-preview')).toHaveProp(propName, expectedValue);
  });

  it('zooms with a pinch', async () => {
    await renderLive();
    const preview = await screen.findByTestId('camera-preview');

    const pinchEvents = [{ scale: 1 }, { scale: 1 }, { scale: 1 }, { scale: 2 }];
    await act(async () => fireGestureHandler(getByGestureTestId('camera-zoom'), pinchEvents));

    expect(preview).toHaveProp('zoom', 0.16);
  });
});
