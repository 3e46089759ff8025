import { createTestRule, createTestSnapshot } from '@test/widgets/createTestSnapshot';
import { PLATFORMS } from '@test/widgets/platforms';

const CARD_RULE = createTestRule('EURUSD', { feePct: '2.5', flatFee: '1' });

describe.each(PLATFORMS)('Quick Convert on $name', ({ showWidget }) => {
  it.each([
    ['digits', [...'25'], ['€25', '$27.17']],
    ['a decimal mark', [...'12.5'], ['€12.5', '$13.59']],
    ['a leading decimal mark', [...'.5'], ['€0.5', '$0.54']],
    ['a trailing decimal mark', [...'7.'], ['€7.', '$7.61']],
    ['a second decimal mark', [...'1.2.3'], ['€1.23', '$1.34']],
    ['leading zeros', [...'007'], ['€7', '$7.61']],
    ['a fourth decimal', [...'1.2345'], ['€1.234', '$1.34']],
    ['an eleventh digit', [...'92000000001'], ['€9,200,000,000', '$10,000,000,000.00']],
    ['clear', ['2', 'clear', '5'], ['€5', '$5.43']],
    ['swap', ['2', '5', 'nextPage'], ['$25', '€23.00']],
    ['two swaps', ['2', '5', 'nextPage', 'nextPage'], ['€25', '$27.17']],
  ])('handles %s', async (_name, keys, expectedTexts) => {
    const widget = await showWidget('quickConvert', createTestSnapshot());

    await widget.pressKeys(keys);

    expect(widget.getTexts().slice(1, 3)).toEqual(expectedTexts);
  });

  it('keeps the typed amount when the rates refresh', async () => {
    const widget = await showWidget('quickConvert', createTestSnapshot());
    await widget.pressKeys([...'25']);

    await widget.publishSnapshot(createTestSnapshot({ changedRates: { EUR: 0.5 } }));

    expect(widget.getTexts().slice(1, 3)).toEqual(['€25', '$50.00']);
  });

  it('keeps the typed amount past midnight', async () => {
    const widget = await showWidget('quickConvert', createTestSnapshot());
    await widget.pressKeys([...'25']);

    await widget.setTime('2027-01-09T00:00');

    expect(widget.getTexts()).toContain('€25');
  });

  it('shows what the user pays under a rule', async () => {
    const widget = await showWidget('quickConvert', createTestSnapshot({ rules: [CARD_RULE] }));

    await widget.pressKeys([...'100']);

    expect(widget.getTexts()).toContain('You pay $112.50');
  });

  it('charges no flat fee on zero', async () => {
    const widget = await showWidget('quickConvert', createTestSnapshot({ rules: [CARD_RULE] }));

    expect(widget.getTexts()).toContain('You pay $0.00');
  });

  it('does not apply a rule to the swapped pair', async () => {
    const widget = await showWidget('quickConvert', createTestSnapshot({ rules: [CARD_RULE] }));

    await widget.pressKeys(['5', 'nextPage']);

    expect(widget.getTexts().join()).not.toContain('You pay');
  });

  it('opens Convert with the shown pair and amount', async () => {
    const widget = await showWidget('quickConvert', createTestSnapshot());

    await widget.pressKeys([...'12.50', 'nextPage']);

    expect(widget.getUrl()).toBe('pennyglass:///?pair=USDEUR&amount=12.5');
  });
});

describe.each(PLATFORMS)('Cheat sheet on $name', ({ showWidget }) => {
  it.each([
    [1, ['×10', '¥10', '$0.07']],
    [4, ['×1', '¥10,000', '$66.09']],
    [5, ['×10', '¥1', '$0.01']],
  ])('starts after %i presses with %j', async (pressCount, expectedTexts) => {
    const widget = await showWidget('cheatSheet', createTestSnapshot({ pairCodes: ['USDJPY'] }));

    await widget.pressKeys(Array(pressCount).fill('nextPage'));

    expect(widget.getTexts().slice(2, 5)).toEqual(expectedTexts);
  });

  it('keeps its multiplier past midnight', async () => {
    const widget = await showWidget('cheatSheet', createTestSnapshot());
    await widget.pressKeys(['nextPage']);

    await widget.setTime('2027-01-09T00:00');

    expect(widget.getTexts()).toContain('€1,000');
  });
});
