import { MIN_ITEM_NUMBER_COUNT } from '../layout/layoutSettings';
import type { MenuLine } from '../MenuEntry';

const LEADING_NUMBER_PATTERN = /^\d{1,3} (?=\p{L})/u;

/** Consecutive numbers before names are item numbers, unlike the count in "6 oysters". */
export function removeItemNumbers(labels: Map<MenuLine, string>): Map<MenuLine, string> {
  const numbers = [...labels.values()]
    .flatMap((label) => label.match(LEADING_NUMBER_PATTERN) ?? [])
    .map(Number);
  const consecutiveCount = numbers.filter((number) => numbers.includes(number + 1)).length + 1;
  if (consecutiveCount < MIN_ITEM_NUMBER_COUNT) return labels;
  return new Map(
    Array.from(labels, ([line, label]) => [line, label.replace(LEADING_NUMBER_PATTERN, '')])
  );
}
