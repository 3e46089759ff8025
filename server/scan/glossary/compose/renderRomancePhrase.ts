import type { NounPhrase } from './NounPhrase';
import type { RomanceRules } from './romanceRules';
import { applyFirstRule, joinList, joinWords } from './words';

/** The first word of a Spanish or French name is its head. */
function getAgreement(
  noun: string,
  rules: RomanceRules
): Record<'isFeminine' | 'isPlural', boolean> {
  const [headWord = ''] = noun.toLowerCase().split(' ');
  return {
    isFeminine: rules.femininePattern.test(headWord),
    isPlural: rules.pluralPattern.test(headWord),
  };
}

function inflectModifier(modifier: string, noun: string, rules: RomanceRules): string {
  if (rules.invariablePattern.test(modifier)) return modifier;
  const { isFeminine, isPlural } = getAgreement(noun, rules);
  const gendered = isFeminine ? applyFirstRule(modifier, rules.feminineEndings) : modifier;
  return isPlural ? applyFirstRule(gendered, rules.pluralEndings) : gendered;
}

function renderList(preposition: string, phrases: NounPhrase[], rules: RomanceRules): string {
  if (phrases.length === 0) return '';
  const texts = phrases.map((phrase) => renderRomancePhrase(phrase, rules));
  return applyFirstRule(`${preposition} ${joinList(texts, rules.and)}`, rules.elisions);
}

function selectSourcePreposition({ noun, role, sources }: NounPhrase, rules: RomanceRules): string {
  const [source] = sources;
  if (!source || role !== 'dish' || rules.madeOfPattern.test(noun)) return rules.of;
  const { isFeminine, isPlural } = getAgreement(source.noun, rules);
  if (isPlural) return rules.flavouredWith.plural;
  return rules.flavouredWith[isFeminine ? 'feminine' : 'masculine'];
}

/** Spanish and French put the noun first: "pechuga de pollo frita con ajo". */
export function renderRomancePhrase(phrase: NounPhrase, rules: RomanceRules): string {
  const { noun, role, sources, additions } = phrase;
  const modifiers = phrase.modifiers
    .map((modifier) => inflectModifier(modifier, noun, rules))
    .reverse();
  const sourceText = renderList(selectSourcePreposition(phrase, rules), sources, rules);
  return joinWords([
    noun,
    ...(role === 'dish' ? [...modifiers, sourceText] : [sourceText, ...modifiers]),
    renderList(rules.with, additions, rules),
  ]);
}
