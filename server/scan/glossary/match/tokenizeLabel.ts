import { type FoldedText, foldText } from '../lexicon/foldText';
import type { GlossaryEntry } from '../lexicon/GlossaryEntry';
import { getScript, type Span, splitWords } from '../lexicon/spans';
import type { SourceLanguage } from '../sourceLanguages';
import { LITERAL_PATTERN, PUNCTUATION_PATTERN } from './literalPattern';
import type { Match } from './Match';
import { matchTerms } from './matchTerms';

export interface Token {
  role: GlossaryEntry['role'] | 'unknown' | 'quantity' | 'punctuation';
  printedText: string;
  /** Estimated from the length in scripts without spaces. */
  wordCount: number;
  isUncertain: boolean;
  entry?: GlossaryEntry;
}

function createToken(text: FoldedText, { start, end, entry, kind }: Span & Partial<Match>): Token {
  const { lettersPerWord, isLogographic = false } = getScript(text, start);
  return {
    role: entry?.role ?? 'unknown',
    printedText: text.source.slice(
      text.letters[start]?.sourceStart,
      text.letters[end - 1]?.sourceEnd
    ),
    wordCount: lettersPerWord
      ? (end - start) / lettersPerWord
      : splitWords(text, start, end).length,
    isUncertain: !entry || (kind === 'corrected' && isLogographic),
    entry,
  };
}

function tokenizeWords(words: string, language: SourceLanguage): Token[] {
  const text = foldText(words);
  const matches = matchTerms(text, language);
  const spans: Span[] = [];
  for (const match of matches)
    spans.push({ start: spans.at(-1)?.end ?? 0, end: match.start }, match);
  spans.push({ start: spans.at(-1)?.end ?? 0, end: text.key.length });
  return spans.filter(({ start, end }) => start < end).map((span) => createToken(text, span));
}

function createLiteralToken(printedText: string): Token {
  const role = PUNCTUATION_PATTERN.test(printedText) ? 'punctuation' : 'quantity';
  return { role, printedText, wordCount: 0, isUncertain: false };
}

/** Splits `label` into glossary terms, unknown words, quantities and punctuation. */
export function tokenizeLabel(label: string, language: SourceLanguage): Token[] {
  // With one capture group, split returns the literals at the odd indices.
  return label
    .split(LITERAL_PATTERN)
    .flatMap((part, index) =>
      index % 2 === 1 ? createLiteralToken(part) : tokenizeWords(part, language)
    );
}
