/** Lengths count folded letters: a Hangul syllable is two or three, and a tone mark is none. */
export interface Script {
  pattern: RegExp;
  /** Shortest term that may be one part of a longer word. */
  minCompoundPartLength: number;
  /** Shortest term that is trusted when the rest of its word is unknown. */
  minFragmentLength: number;
  /** Shortest term that may be printed without its accents, tone marks or voicing marks. */
  minUnmarkedLength: number;
  /** Shortest term that may be printed with other marks than its own. */
  minMismarkedLength: number;
  /** Shortest term in which one wrong letter is corrected. */
  minCorrectedLength: number;
  /** Letters in a typical word, for scripts that do not put a space after every word. */
  lettersPerWord?: number;
  /** Each letter has a meaning, so a corrected letter may have named another ingredient. */
  isLogographic?: boolean;
  /** Finds the word boundaries that the script does not print. */
  segmenter?: Intl.Segmenter;
}

const KANA_RULES = {
  minCompoundPartLength: 1,
  minFragmentLength: 4,
  minUnmarkedLength: 3,
  minMismarkedLength: 4,
  minCorrectedLength: 5,
  lettersPerWord: 3,
};

export const LATIN_SCRIPT: Script = {
  pattern: /\p{Script=Latin}/u,
  minCompoundPartLength: 3,
  minFragmentLength: 8,
  minUnmarkedLength: 1,
  minMismarkedLength: 6,
  minCorrectedLength: 8,
};

export const SCRIPTS: Script[] = [
  LATIN_SCRIPT,
  { pattern: /\p{Script=Hiragana}/u, ...KANA_RULES },
  { pattern: /[\p{Script=Katakana}ー]/u, ...KANA_RULES },
  {
    pattern: /\p{Script=Han}/u,
    minCompoundPartLength: 1,
    minFragmentLength: 2,
    minUnmarkedLength: 2,
    minMismarkedLength: 3,
    minCorrectedLength: 4,
    lettersPerWord: 2,
    isLogographic: true,
  },
  {
    pattern: /\p{Script=Hangul}/u,
    minCompoundPartLength: 1,
    minFragmentLength: 5,
    minUnmarkedLength: 1,
    minMismarkedLength: 1,
    minCorrectedLength: 7,
    lettersPerWord: 5,
  },
  {
    pattern: /\p{Script=Thai}/u,
    minCompoundPartLength: 2,
    minFragmentLength: 5,
    minUnmarkedLength: 3,
    minMismarkedLength: 5,
    minCorrectedLength: 6,
    lettersPerWord: 4,
    segmenter: new Intl.Segmenter('th', { granularity: 'word' }),
  },
];
