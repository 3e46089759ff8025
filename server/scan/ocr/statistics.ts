export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function getMean(values: number[]): number {
  return getSum(values) / Math.max(values.length, 1);
}

/** Returns 0 for no values. */
export function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}
