import type { NounPhrase } from './NounPhrase';
import { applyFirstRule, joinList, joinWords } from './words';
import { ROMANCE_RULES, type RomanceRules } from './romanceRules';

/** Inflects `modifier` for the gender and number of the first word of `noun`. */
function inflectModifier(modifier: string, noun: string, rules: RomanceRules): string {
  if (rules.invariablePattern.test(modifier)) return modifier;
  const [headWord = ''] = noun.toLowerCase().split(' ');
  const gendered = rules.femininePattern.test(headWord)
    ? applyFirstRule(modifier, rules.feminineEndings)
    : modifier;
  return rules.pluralPattern.test(headWord)
    ? applyFirstRule(gendered, rules.pluralEndings)
    : gendered;
}

/** Spanish and French put the noun first: "pechuga de pollo frita con ajo". */
export function renderRomancePhrase(phrase: NounPhrase, language: 'es' | 'fr'): string {
  const rules = ROMANCE_RULES[language];
  const renderList = (preposition: string, phrases: NounPhrase[]): string | false => {
    const texts = phrases.map((dependent) => renderRomancePhrase(dependent, language));
    return (
      texts.length > 0 &&
      applyFirstRule(`${preposition} ${joinList(texts, rules.and)}`, rules.elisions)
    );
  };
  const modifiers = phrase.modifiers
    .map((modifier) => inflectModifier(modifier, phrase.noun, rules))
    .reverse();
  const sourceText = renderList(phrase.isNamedDish ? rules.with : rules.of, phrase.sources);
  return joinWords([
    phrase.noun,
    ...(phrase.role === 'part' ? [sourceText, ...modifiers] : [...modifiers, sourceText]),
    renderList(rules.with, phrase.additions),
  ]);
}
