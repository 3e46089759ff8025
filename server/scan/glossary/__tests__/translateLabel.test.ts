import fc from 'fast-check';

import { APP_LANGUAGES } from '@core/languages';

import { SOURCE_LANGUAGES } from '../sourceLanguages';
import { translateLabel } from '../translateLabel';

describe('unknown words', () => {
  it.each([
    ['it', 'Pizza Vesuvio', 'Pizza Vesuvio'],
    ['zh', '老王牛肉面', '老王 beef noodle soup'],
    ['es', 'Ensalada de la Lola', 'Salad Lola'],
  ])('keeps a proper name and flags the result: %s %s', (language, label, expected) => {
    expect(translateLabel(label, language, 'en')).toMatchObject({
      name: expected,
      isPartial: true,
    });
  });

  it.each([
    ['es', 'Pollo frito a lo Juan', 'Fried chicken lo Juan'],
    ['vi', 'Tôm hấp hột', 'Steamed shrimp hột'],
  ])('does not read three letters as the stem of a term: %s %s', (language, label, expected) => {
    expect(translateLabel(label, language, 'en')).toMatchObject({ name: expected });
  });

  it.each([
    ['it', 'Pizza Don Camillo'],
    ['zh', '金玉满堂富贵豆腐'],
  ])('returns null for a mostly unknown name: %s %s', (language, label) => {
    expect(translateLabel(label, language, 'en')).toBeNull();
  });

  it.each([
    ['en', 'Hamlet'],
    ['es', 'Pantera'],
    ['de', 'Reisebüro'],
    ['ko', '오리온'],
    ['ja', 'ハムスター'],
    ['zh', '鸡冠'],
    ['th', 'ปลาย'],
  ])('finds no term in a fragment of an unknown word: %s %s', (language, label) => {
    expect(translateLabel(label, language, 'fr')).toBeNull();
  });

  it.each(['', ' ', '12', '(', 'con'])('returns null for "%s", which names nothing', (label) => {
    expect(translateLabel(label, 'it', 'en')).toBeNull();
  });

  it('returns null for a paragraph', () => {
    expect(translateLabel('pizza '.repeat(100), 'it', 'en')).toBeNull();
  });

  it('does not choose between the meanings of an unaccented word', () => {
    expect(translateLabel('Kem dua', 'vi', 'en')).toMatchObject({
      name: 'Ice cream dua',
      isPartial: true,
    });
  });

  it('does not prefer the unaccented meaning in a Vietnamese name that lost its marks', () => {
    expect(translateLabel('Pho gan', 'vi', 'en')?.isPartial).toBe(true);
  });

  it('does not correct a word that is itself a term', () => {
    expect(translateLabel('Ech chien bo', 'vi', 'en')).toMatchObject({
      name: 'Fried frog legs bo',
      isPartial: true,
    });
  });

  it('does not read a short word with other accents as a term', () => {
    expect(translateLabel('Gạ', 'vi', 'en')).toBeNull();
  });

  it('does not correct a short word', () => {
    expect(translateLabel('Pollx', 'it', 'en')).toBeNull();
  });

  it('does not change the gender of a noun', () => {
    expect(translateLabel('Paso', 'es', 'en')).toBeNull();
  });

  it('does not read a unit without a number', () => {
    expect(translateLabel('개', 'ko', 'en')).toBeNull();
  });

  it('flags a corrected Han character', () => {
    expect(translateLabel('官保鸡丁', 'zh', 'en')).toMatchObject({
      name: 'Kung pao chicken',
      isPartial: true,
    });
  });
});

describe('descriptions', () => {
  it('describes a named dish', () => {
    expect(translateLabel('醤油ラーメン', 'ja', 'en')).toEqual({
      name: 'Soy sauce ramen',
      isPartial: false,
      description: 'Noodles in a clear soy broth',
    });
  });

  it('describes a dish in English for another target', () => {
    expect(translateLabel('醤油ラーメン', 'ja', 'de')?.description).toBe(
      'Noodles in a clear soy broth'
    );
  });

  it('describes a named dish inside a longer name', () => {
    expect(translateLabel('Paella de marisco', 'es', 'en')?.description).toBe(
      'Saffron rice cooked in a wide pan'
    );
  });

  it('does not describe a combination of named dishes', () => {
    expect(translateLabel('ラーメン餃子セット', 'ja', 'en')).toHaveProperty(
      'description',
      undefined
    );
  });

  it('does not describe a generic name as a foreign dish', () => {
    expect(translateLabel('Beef stew', 'en', 'es')).toHaveProperty('description', undefined);
  });

  it('keeps a label in the target language as printed', () => {
    expect(translateLabel('FISH and Chips', 'en', 'en')).toEqual({
      name: 'FISH and Chips',
      isPartial: false,
      description: 'Battered white fish with thick fries',
    });
  });
});

it('returns a non-empty name or null for any mix of terms and noise', () => {
  const word = fc.oneof(
    fc.constantFrom('pizza', 'con', 'und', '2', '(', '抜き', '鸡', '밥', 'ไก่', 'bò'),
    fc.string({ unit: 'binary', maxLength: 3 })
  );

  fc.assert(
    fc.property(
      fc.array(word),
      fc.constantFrom(...SOURCE_LANGUAGES),
      fc.constantFrom(...APP_LANGUAGES),
      (words, source, target) => {
        expect(translateLabel(words.join(' '), source, target)?.name).not.toBe('');
      }
    )
  );
});
