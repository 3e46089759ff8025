import { readFileSync } from 'node:fs';

import Big from 'big.js';
import fc from 'fast-check';
import { t } from 'i18next';

import { buildQuote } from '@core/money/buildQuote';
import { formatAmount, formatTypedAmount } from '@core/money/formatAmount';
import { getCost } from '@core/money/quote';
import { applyWidgetKey, INITIAL_WIDGET_STATE } from '@core/widget/applyWidgetKey';
import { WIDGET_KINDS } from '@core/widget/widgetCatalog';
import { createTestRule, createTestSnapshot, TEST_RATES } from '@test/widgets/createTestSnapshot';
import { placeIosWidget } from '@test/widgets/placeIosWidget';
import { IOS } from '@test/widgets/platforms';

it('invites the user to open the app before anything is published', () => {
  expect(placeIosWidget('rate').getTexts()).toEqual(['Open Pennyglass']);
});

it('passes that invitation to SwiftUI as a key of the string catalog', () => {
  const [invitation] = placeIosWidget('rate').findViews('TextView');

  expect(invitation.props).toMatchObject({ text: t('widgets.openApp'), markdownEnabled: true });
});

it.each(['quickConvert', 'cheatSheet'])("shows in %s the date of today's rates", async (kind) => {
  const widget = await IOS.showWidget(kind, createTestSnapshot());

  expect(widget.getTexts()).toContain('Updated Jan 8');
});

it.each([
  ['circular', ['EUR/USD', '1.0870', '9:37 AM']],
  ['rectangular', ['EUR → USD', '▲ 0.31%', '1.0870', 'Updated 9:37 AM']],
  ['inline', ['EUR/USD 1.0870 · 9:37 AM']],
])('shows Rate in the %s lock screen size', async (size, expectedTexts) => {
  const widget = await IOS.showWidget('rate', createTestSnapshot(), { size });

  expect(widget.getTexts()).toEqual(expectedTexts);
});

it.each([
  ['pair2', 'USD → JPY'],
  ['pair8', 'EUR → USD'],
])('shows for the setting %s, with two pairs listed, %s', async (pair, expectedTitle) => {
  const snapshot = createTestSnapshot({ pairCodes: ['EURUSD', 'USDJPY'] });

  const widget = await IOS.showWidget('rate', snapshot, { configuration: { pair } });

  expect(widget.getTexts()).toContain(expectedTitle);
});

it('fills the keys translucently on a tinted home screen', async () => {
  const widget = await IOS.showWidget('quickConvert', createTestSnapshot(), {
    widgetRenderingMode: 'accented',
  });

  const fills = widget
    .findViews()
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === 'background');

  expect(new Set(fills.map(({ style }) => style.color))).toEqual(new Set(['#FFFFFF26']));
});

it.each(WIDGET_KINDS)('draws %s only with views that the extension supports', async (kind) => {
  const swiftSource = readFileSync(
    'node_modules/expo-widgets/ios/Widgets/DynamicView.swift',
    'utf8'
  );
  const widget = await IOS.showWidget(kind, createTestSnapshot());

  const unsupportedViews = widget
    .findViews()
    .filter(({ type }) => !swiftSource.includes(`case "${type}"`));

  expect(unsupportedViews).toEqual([]);
});

it.each(WIDGET_KINDS)(
  'stores for %s no null or undefined, which UserDefaults rejects',
  async (kind) => {
    const widget = await IOS.showWidget(kind, createTestSnapshot({ hasHistory: false }));

    const json = JSON.stringify(widget.getTimeline(), (_key, value) => value ?? null);

    expect(json).not.toContain('null');
  }
);

it('has no backslash in its layout function, since Babel would drop it', () => {
  expect(readFileSync('src/platform/homeWidget/ios/IosWidget.tsx', 'utf8')).not.toContain('\\');
});

it('converts and formats any key sequence exactly as core/ does', async () => {
  const scenarios = fc.record({
    codes: fc.shuffledSubarray(Object.keys(TEST_RATES.rates), { minLength: 2, maxLength: 2 }),
    locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
    feePct: fc.constantFrom('0', '0.5', '2.75'),
    flatFee: fc.constantFrom('0', '0.3', '220'),
    keys: fc.array(fc.constantFrom(...'0123456789.', 'clear'), { maxLength: 16, size: 'max' }),
  });

  const property = fc.asyncProperty(
    scenarios,
    async ({ codes: [from, to], locale, keys, ...fees }) => {
      const rules = [createTestRule(from + to, fees)];
      const quote = buildQuote({ from, to }, TEST_RATES, rules);
      const { input } = keys.reduce(applyWidgetKey, INITIAL_WIDGET_STATE);
      const expectedTexts = [
        formatTypedAmount(input, from, locale),
        formatAmount(quote.marketRate.times(input), to, locale),
        `You pay ${formatAmount(getCost(new Big(input), quote), to, locale)}`,
      ];
      const widget = await IOS.showWidget(
        'quickConvert',
        createTestSnapshot({ pairCodes: [from + to], locale, rules })
      );

      widget.pressKeys(keys);

      const texts = widget.findViews('TextView').map(({ props }) => props.text);
      expect(texts.slice(1, 4)).toEqual(expectedTexts);
    }
  );

  await fc.assert(property, { numRuns: 300, seed: 1 });
});
