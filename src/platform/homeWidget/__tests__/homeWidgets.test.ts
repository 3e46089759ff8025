import { changeLanguage } from 'i18next';

import { createTestSnapshot } from '@test/widgets/createTestSnapshot';
import { PLATFORMS } from '@test/widgets/platforms';

const NEXT_DAY = '2027-01-09T10:00';
const UPDATED = 'Updated Jan 8';
const EUR_RATE = ['EUR → USD', '1.0870', '▲ 0.31%'];
const KEYS = [...'123456789.0C'];
const CHEAT_SHEET = [
  'EUR → USD',
  UPDATED,
  '×10',
  ...'€1 $1.09 €5 $5.43 €10 $10.87 €20 $21.74 €50 $54.35 €100 $108.70'.split(' '),
];

afterEach(() => changeLanguage('en'));

describe.each(PLATFORMS)('on $name', ({ showWidget }) => {
  it.each([
    ['rate', 'small', [...EUR_RATE, UPDATED]],
    ['rateChart', 'medium', [...EUR_RATE, UPDATED, '30 days']],
    ['rateChart', 'large', [...EUR_RATE, 'Min', '1.0534', 'Max', '1.0870', UPDATED, '30 days']],
    ['watchlist', 'medium', [...EUR_RATE, 'USD → JPY', '151.30', '▼ 0.12%', UPDATED]],
    ['quickConvert', 'medium', ['EUR → USD', '€0', '$0.00', UPDATED, ...KEYS]],
    ['quickConvert', 'large', ['EUR → USD', UPDATED, '€0', '$0.00', ...KEYS]],
    ['cheatSheet', 'medium', CHEAT_SHEET],
    ['cheatSheet', 'large', CHEAT_SHEET],
  ])('shows the content of %s in %s', async (kind, size, expectedTexts) => {
    const snapshot = createTestSnapshot({ pairCodes: ['EURUSD', 'USDJPY'] });

    const widget = await showWidget(kind, snapshot, { size });
    await widget.setTime(NEXT_DAY);

    expect(widget.getTexts()).toEqual(expectedTexts);
  });

  it.each([
    [4, 'medium'],
    [8, 'large'],
  ])('lists %i pairs in the %s Watchlist', async (expectedCount, size) => {
    const widget = await showWidget('watchlist', createTestSnapshot(), { size });

    expect(widget.getTexts().filter((text) => text.includes('→'))).toHaveLength(expectedCount);
  });

  it.each([
    ['rate', 'pennyglass:///?pair=EURUSD'],
    ['rateChart', 'pennyglass:///charts?pair=EURUSD'],
    ['quickConvert', 'pennyglass:///?pair=EURUSD'],
    ['cheatSheet', 'pennyglass:///?pair=EURUSD'],
  ])('links %s to %s', async (kind, expectedUrl) => {
    const widget = await showWidget(kind, createTestSnapshot());

    expect(widget.getUrl()).toBe(expectedUrl);
  });

  it('links each Watchlist row to its chart', async () => {
    const widget = await showWidget(
      'watchlist',
      createTestSnapshot({ pairCodes: ['EURUSD', 'USDJPY'] })
    );

    expect(widget.getLinkUrls()).toEqual([
      'pennyglass:///charts?pair=EURUSD',
      'pennyglass:///charts?pair=USDJPY',
    ]);
  });

  it('shows Rate to a free user', async () => {
    const widget = await showWidget('rate', createTestSnapshot({ isPro: false }));

    expect(widget.getTexts()).toContain('1.0870');
  });

  it.each([
    ['rateChart', 'Rate + chart'],
    ['watchlist', 'Watchlist'],
    ['quickConvert', 'Quick Convert'],
    ['cheatSheet', 'Cheat sheet'],
  ])('locks %s for a free user', async (kind, name) => {
    const widget = await showWidget(kind, createTestSnapshot({ isPro: false }));

    expect(widget.getTexts()).toEqual(['Unlock with Pro', name]);
  });

  it('links a locked widget to the Paywall', async () => {
    const widget = await showWidget('watchlist', createTestSnapshot({ isPro: false }));

    expect(widget.getUrl()).toBe('pennyglass:///paywall?feature=widgets');
  });

  it.each([
    ['2027-01-20T11:59', 'EUR → USD'],
    ['2027-01-20T12:00', 'Unlock with Pro'],
  ])('follows the end of Pro without the app: at %s it shows "%s"', async (time, expectedText) => {
    const widget = await showWidget(
      'quickConvert',
      createTestSnapshot({ expiresAt: new Date('2027-01-20T12:00') })
    );

    await widget.setTime(time);

    expect(widget.getTexts()).toContain(expectedText);
  });

  it.each([
    ['2027-01-08T23:59', 'Updated 9:37 AM'],
    ['2027-01-09T00:00', 'Updated Jan 8'],
  ])('dates its rates without the app: at %s it shows "%s"', async (time, expectedText) => {
    const widget = await showWidget('rate', createTestSnapshot());

    await widget.setTime(time);

    expect(widget.getTexts()).toContain(expectedText);
  });

  it.each(['rate', 'rateChart', 'watchlist', 'quickConvert', 'cheatSheet'])(
    'invites the user to open the app while %s has no rates',
    async (kind) => {
      const widget = await showWidget(kind, createTestSnapshot({ rates: null }));

      expect(widget.getTexts()).toEqual(['Open Pennyglass', 'No rates yet']);
    }
  );

  it('explains a chart without history', async () => {
    const widget = await showWidget('rateChart', createTestSnapshot({ hasHistory: false }));

    expect(widget.getTexts()).toContain('Connect to load the chart');
  });

  it.each([
    ['light', '#FFFFFF'],
    ['dark', '#161D1A'],
  ])('follows the %s scheme', async (colorScheme, expectedColor) => {
    const widget = await showWidget('rate', createTestSnapshot(), { colorScheme });

    expect(widget.getBackgroundColor()).toBe(expectedColor);
  });

  it("follows the app's language and number format", async () => {
    await changeLanguage('de');

    const widget = await showWidget('rate', createTestSnapshot({ locale: 'de-DE' }));

    expect(widget.getTexts()).toEqual(['EUR → USD', '1,0870', '▲ 0,31%', 'Stand 9:37']);
  });
});
