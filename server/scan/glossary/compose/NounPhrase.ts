import type { NounRole } from '../lexicon/GlossaryEntry';

/** A translated noun with what describes it: "grilled" + "chicken" + "breast". */
export interface NounPhrase {
  noun: string;
  role: NounRole;
  modifiers: string[];
  /** What the noun is made of or cut from: the chicken in "chicken soup". */
  sources: NounPhrase[];
  /** What it comes with: the ginger in "chicken with ginger". */
  additions: NounPhrase[];
  isNamedDish: boolean;
}
