import { foldCharacter } from './foldCharacter';
import type { Script } from './scripts';

interface Letter {
  marks: string;
  script: Script;
  /** The range of the printed character that this letter comes from. */
  sourceStart: number;
  sourceEnd: number;
  isCharacterStart: boolean;
  isWordStart: boolean;
}

export interface FoldedLabel {
  source: string;
  /** Only the letters, without case, marks, spaces or script variants. */
  key: string;
  /** One element per index of `key`. */
  letters: Letter[];
}

export function foldLabel(source: string): FoldedLabel {
  const letters: Letter[] = [];
  let key = '';
  let sourceEnd = 0;
  let followsLeadingVowel = false;
  for (const character of source) {
    const folded = foldCharacter(character);
    const { marks, script } = folded;
    const sourceStart = sourceEnd;
    sourceEnd += character.length;
    const previousLetter = letters.at(-1);
    const isAdjacent = previousLetter?.sourceEnd === sourceStart;
    if (isAdjacent && marks && !folded.letters) {
      previousLetter.marks += marks;
      previousLetter.sourceEnd = sourceEnd;
    }
    const continuesWord = isAdjacent && previousLetter.script === script;
    const continuesSyllable = continuesWord && (followsLeadingVowel || folded.isTrailingVowel);
    for (let index = 0; index < folded.letters.length; index++) {
      const isCharacterStart = index === 0 && !continuesSyllable;
      const isWordStart = index === 0 && !continuesWord;
      letters.push({ marks, script, sourceStart, sourceEnd, isCharacterStart, isWordStart });
    }
    key += folded.letters;
    followsLeadingVowel = folded.isLeadingVowel;
  }
  return { source, key, letters };
}
