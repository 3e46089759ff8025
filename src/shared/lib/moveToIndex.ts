import { without } from 'es-toolkit';

/** Returns `values` with `value` at `index`, whether or not it was among them. */
export function moveToIndex<Value>(values: Value[], value: Value, index: number): Value[] {
  const otherValues = without(values, value);
  return [...otherValues.slice(0, index), value, ...otherValues.slice(index)];
}
