export function joinWords(words: (string | false)[]): string {
  return words.filter(Boolean).join(' ');
}

/** Joins `items` as "a, b and c", with `conjunction` for "and". */
export function joinList(items: string[], conjunction: string): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Applies the first replacement of `rules` whose pattern matches `word`. */
export function applyFirstRule(word: string, rules: [RegExp, string][]): string {
  const rule = rules.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(...rule) : word;
}
