import type { NounPhrase } from './NounPhrase';

/** These methods follow their ingredient: なすの煮付け, but 焼きなす. */
const TRAILING_METHOD_PATTERN =
  /(炒め|煮|煮付け|煮込み|和え|.焼き|.揚げ|.蒸し|ソテー|コンフィ|マリネ|アヒージョ)$/;

export function renderJapanesePhrase({ noun, modifiers, sources, additions }: NounPhrase): string {
  const additionText = additions.map(renderJapanesePhrase).join('と');
  const sourceText = sources.map(renderJapanesePhrase).join('と');
  const method = modifiers.find((modifier) => TRAILING_METHOD_PATTERN.test(modifier));
  return [
    additionText && `${additionText}入り`,
    ...modifiers.filter((modifier) => modifier !== method),
    [sourceText, noun, method].filter(Boolean).join('の'),
  ].join('');
}
