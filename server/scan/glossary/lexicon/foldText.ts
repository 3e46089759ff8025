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

export interface FoldedText {
  source: string;
  /** Only the letters, without case, marks, spaces or script variants. */
  key: string;
  /** One element per index of `key`. */
  letters: Letter[];
}

/** OCR reads the katakana long vowel mark as a dash. */
const KATAKANA_DASH_PATTERN = /(?<=[ァ-ヶ])[-–—−]/g;

export function foldText(source: string): FoldedText {
  const letters: Letter[] = [];
  let key = '';
  let sourceEnd = 0;
  for (const character of source.replace(KATAKANA_DASH_PATTERN, 'ー')) {
    const { letters: foldedLetters, marks, script } = foldCharacter(character);
    const sourceStart = sourceEnd;
    sourceEnd += character.length;
    const previousLetter = letters.at(-1);
    const isAdjacent = previousLetter?.sourceEnd === sourceStart;
    if (isAdjacent && marks && !foldedLetters) {
      previousLetter.marks += marks;
      previousLetter.sourceEnd = sourceEnd;
    }
    const continuesWord = isAdjacent && previousLetter.script === script;
    for (let index = 0; index < foldedLetters.length; index++) {
      const isCharacterStart = index === 0;
      const isWordStart = isCharacterStart && !continuesWord;
      letters.push({ marks, script, sourceStart, sourceEnd, isCharacterStart, isWordStart });
    }
    key += foldedLetters;
  }
  return { source, key, letters };
}
