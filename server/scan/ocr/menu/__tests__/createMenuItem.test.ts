import Big from 'big.js';

import { createMenuItem } from '../translation/createMenuItem';

const ENTRY = { price: { amount: new Big(9) }, details: [] };
const ITALIAN_TO_ENGLISH = { source: 'it', target: 'en' };

it('omits the translation of a heading with an unknown word', () => {
  const heading = {};
  const labels = new Map([[heading, 'Pesce Zzyzx']]);

  const item = createMenuItem({ ...ENTRY, heading }, labels, ITALIAN_TO_ENGLISH);

  expect(item).toMatchObject({ section: 'Pesce Zzyzx', translatedSection: undefined });
});

it('joins the two lines of a name with the mark that ends the first', () => {
  const name = { text: 'Tonno &' };
  const continuation = { text: 'cipolla' };
  const labels = new Map([
    [name, 'Tonno'],
    [continuation, 'cipolla'],
  ]);

  const item = createMenuItem({ ...ENTRY, name, continuation }, labels, ITALIAN_TO_ENGLISH);

  expect(item.label).toBe('Tonno & cipolla');
});
