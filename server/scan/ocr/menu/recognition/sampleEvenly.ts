/** Returns at most `count` of `items`, at equal intervals. */
export function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  return items.filter((_, index) => (index * count) % items.length < count);
}
