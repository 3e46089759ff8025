import { type FoldedLabel, foldLabel } from '../lexicon/foldLabel';
import type { GlossaryEntry } from '../lexicon/GlossaryEntry';
import { getScript, type Span, splitWords } from '../lexicon/spans';
import type { SourceLanguage } from '../sourceLanguages';
import { LITERAL_PATTERN, PUNCTUATION_PATTERN } from './literalPattern';
import type { Match } from './Match';
import { matchTerms } from './matchTerms';
import { normalizeLabel } from './normalizeLabel';

export interface Token {
  role: GlossaryEntry['role'] | 'unknown' | 'quantity' | 'punctuation';
  printedText: string;
  /** Estimated from the length in scripts without spaces. */
  wordCount: number;
  isUncertain: boolean;
  entry?: GlossaryEntry;
  /** The number of a note, as printed: the 6 of "6 pcs". */
  quantity?: string;
}

function createToken(text: FoldedLabel, { start, end, entry, kind }: Span & Partial<Match>): Token {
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
  const text = foldLabel(words);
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

/** Joins a number and its unit into one note. Without a number, 개 (pieces) is another word. */
function mergeUnits(tokens: Token[]): Token[] {
  // A number at the start of a label is an item number unless a unit follows it.
  const isCounted = (index: number): boolean =>
    tokens[index - 1]?.role === 'quantity' &&
    (tokens[index]?.role === 'unit' || (tokens[index]?.role === 'note' && index > 1));
  return tokens.flatMap((token, index): Token[] => {
    if (isCounted(index + 1)) return [];
    if (isCounted(index)) {
      return [{ ...token, role: 'note', quantity: tokens[index - 1]?.printedText, wordCount: 0 }];
    }
    if (token.role !== 'unit') return [token];
    return [{ ...token, role: 'unknown', entry: undefined, isUncertain: true }];
  });
}

/** Splits `label` into glossary terms, unknown words, quantities and punctuation. */
export function tokenizeLabel(label: string, language: SourceLanguage): Token[] {
  // With one capture group, split returns the literals at the odd indices.
  const parts = normalizeLabel(label).split(LITERAL_PATTERN);
  return mergeUnits(
    parts.flatMap((part, index) =>
      index % 2 === 1 ? createLiteralToken(part) : tokenizeWords(part, language)
    )
  );
}
