import { createCompletionBody } from '@test/server/createCompletionBody';
import { startVisionExtractor } from '@test/server/startVisionExtractor';

it('returns names, sections and descriptions in the scan response format', async () => {
  const { extractScan } = await startVisionExtractor();

  expect(await extractScan()).toEqual({
    kind: 'menu',
    sourceCurrency: 'JPY',
    sourceLanguage: 'ja',
    translationLanguage: 'en',
    items: [
      {
        label: '醤油ラーメン',
        translatedLabel: 'Soy sauce ramen',
        description: 'Noodles in soy broth',
        section: '麺類',
        translatedSection: 'Noodles',
        amount: 980,
      },
    ],
    totals: { subtotal: null, tax: null, tip: null, total: null },
  });
});

it('reports a translation language that the glossary lacks', async () => {
  const { extractScan } = await startVisionExtractor();

  expect(await extractScan({ language: 'sw' })).toMatchObject({ translationLanguage: 'sw' });
});

it('keeps the kind that the user chose', async () => {
  const { extractScan } = await startVisionExtractor();

  expect(await extractScan({ kind: 'tag' })).toMatchObject({ kind: 'tag' });
});

it('treats null, blank and omitted text as absent', async () => {
  const items = [{ label: 'Sconto', translatedLabel: ' ', amount: -2, description: null }];
  const { extractScan } = await startVisionExtractor({
    body: createCompletionBody({ output: { items } }),
  });

  const scan = await extractScan();

  expect(scan.items).toEqual([{ label: 'Sconto', translatedLabel: null, amount: -2 }]);
});

it.each([
  ['eur', 'EUR'],
  ['¥', null],
  ['HRK', null],
  [null, null],
])('converts sourceCurrency=%s to %s', async (sourceCurrency, expected) => {
  const body = createCompletionBody({ output: { sourceCurrency } });
  const { extractScan } = await startVisionExtractor({ body });

  expect(await extractScan()).toMatchObject({ sourceCurrency: expected });
});

it.each([
  ['prose', createCompletionBody({ content: 'The total is 12 euros.' })],
  ['a refusal', createCompletionBody({ content: null })],
  ['finish_reason=length', createCompletionBody({ finishReason: 'length' })],
  ['missing totals', createCompletionBody({ output: { totals: undefined } })],
  [
    'a string amount',
    createCompletionBody({
      output: { items: [{ label: 'Tea', translatedLabel: null, amount: '1.200' }] },
    }),
  ],
  ['no choices', '{"choices":[]}'],
  ['an HTML page', '<html></html>'],
])('rejects %s as invalid_model_output', async (_name, body) => {
  const { extractScan } = await startVisionExtractor({ body });

  await expect(extractScan()).rejects.toMatchObject({ code: 'invalid_model_output' });
});
