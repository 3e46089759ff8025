import { layOutBlocks } from './layOutBlocks';
import { translateDish } from '../translation/translateDish';

const ITALIAN_TO_ENGLISH = { source: 'it', target: 'en' };

it('gives a menu in the target language no translated name', () => {
  expect(
    translateDish('Tomato soup', [], { source: 'en', target: 'en' }).translatedLabel
  ).toBeNull();
});

it('uses the English line of a bilingual menu for a name that the glossary lacks', () => {
  const dish = translateDish('Vulcanico', layOutBlocks('Fried cheese'), ITALIAN_TO_ENGLISH);

  expect(dish.translatedLabel).toBe('Fried cheese');
});

it('does not use a description in the source language as the name', () => {
  const dish = translateDish('Vulcanico', layOutBlocks('Formaggio fritto'), ITALIAN_TO_ENGLISH);

  expect(dish.translatedLabel).toBeNull();
});

it('translates only the original of two names in one line', () => {
  expect(translateDish('绿茶 Green Tea', [], { source: 'zh', target: 'fr' }).translatedLabel).toBe(
    'Thé vert'
  );
});

it('translates a printed description whose words are all known', () => {
  const dish = translateDish('Pizza', layOutBlocks('tonno e aglio'), ITALIAN_TO_ENGLISH);

  expect(dish.description).toBe('Tuna and garlic');
});

it('omits a printed description with an unknown word', () => {
  const dish = translateDish('Vulcanico', layOutBlocks('tonno, aglio e zzyzx'), ITALIAN_TO_ENGLISH);

  expect(dish.description).toBeUndefined();
});
