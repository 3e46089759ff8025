import type { NounPhrase } from './NounPhrase';
import { applyFirstRule, joinList, joinWords } from './words';

/** A text with a preposition cannot stand before a noun. */
const PREPOSITION_PATTERN = /(^| )(with|in|on|of) /;
/** The adjectives of a glossary name stay in front: "spicy minced" + "pork" + "salad". */
const LEADING_ADJECTIVES_PATTERN =
  /^((spicy|minced|sliced|boiled|steamed|baked|stir-fried|iced|cold|clear|sparkling|small) )*/;
const MAX_NOUN_WORD_COUNT = 2;
const MAX_ATTRIBUTE_WORD_COUNT = 4;

/** A noun before another is singular: "mushroom soup". The first pattern that matches applies. */
const SINGULAR_ENDINGS: [RegExp, string][] = [
  [/(ss|us|fries|greens|cuts|pastis|Calpis)$/, '$&'],
  [/(?<=rr|ov|tr)ies$/, 'y'],
  [/(?<=to|chili|sh)es$/, ''],
  [/leaves$/, 'leaf'],
  [/s$/, ''],
];

function hasPreposition(text: string): boolean {
  return PREPOSITION_PATTERN.test(text);
}

function countWords(text: string): number {
  return text.split(' ').length;
}

/** Returns the sources that stand before `noun`. The others follow it after "with". */
function selectAttributes(noun: string, sourceTexts: string[]): string[] {
  const bareNoun = noun.replace(LEADING_ADJECTIVES_PATTERN, '');
  if (hasPreposition(noun) || countWords(bareNoun) > MAX_NOUN_WORD_COUNT) return [];
  const attributes = sourceTexts.filter((text) => !hasPreposition(text));
  const wordCount = countWords(joinList(attributes, 'and'));
  return wordCount > MAX_ATTRIBUTE_WORD_COUNT ? attributes.slice(0, 1) : attributes;
}

export function renderEnglishPhrase({ noun, modifiers, sources, additions }: NounPhrase): string {
  const sourceTexts = sources.map(renderEnglishPhrase);
  const attributes = selectAttributes(noun, sourceTexts);
  const additionTexts = [
    ...sourceTexts.filter((text) => !attributes.includes(text)),
    ...additions.map(renderEnglishPhrase),
  ];
  const attributeText = joinList(
    attributes.map((text) => applyFirstRule(text, SINGULAR_ENDINGS)),
    'and'
  );
  const additionConnector = noun.includes(' with ') ? 'and' : 'with';
  return joinWords([
    ...modifiers.filter((modifier) => !hasPreposition(modifier)),
    attributeText ? noun.replace(LEADING_ADJECTIVES_PATTERN, `$&${attributeText} `) : noun,
    ...modifiers.filter(hasPreposition),
    additionTexts.length > 0 && `${additionConnector} ${joinList(additionTexts, 'and')}`,
  ]);
}
