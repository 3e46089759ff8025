/** Returns the first of `items` with the lowest finite cost. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number
): Item | undefined {
  const costs = items.map(getCost);
  const minCost = Math.min(...costs);
  return Number.isFinite(minCost) ? items[costs.indexOf(minCost)] : undefined;
}
