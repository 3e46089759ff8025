import type { NounPhrase } from './NounPhrase';

export function renderChinesePhrase(phrase: NounPhrase): string {
  const { noun, role, modifiers, sources, additions } = phrase;
  const sourceText = sources.map(renderChinesePhrase).join('');
  return [
    ...additions.map(renderChinesePhrase),
    ...modifiers,
    // A cut follows the animal, not its meat: 鸡 + 胸肉.
    role === 'part' && !noun.endsWith('酱') ? sourceText.replace(/(?<=.)肉$/, '') : sourceText,
    noun,
  ].join('');
}
