import { sumBy } from 'es-toolkit';

/** Returns the sum of the weights whose evidence is present. */
export function weighEvidence<Name extends string>(
  weights: Record<Name, number>,
  evidence: Record<NoInfer<Name>, boolean>
): number {
  return sumBy(Object.keys(weights) as Name[], (name) => (evidence[name] ? weights[name] : 0));
}
