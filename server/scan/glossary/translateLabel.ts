import type { AppLanguage } from '@core/languages';

import { composeName } from './compose/composeName';
import { CONNECTOR_ROLES } from './lexicon/GlossaryEntry';
import { type Token, tokenizeLabel } from './match/tokenizeLabel';
import type { SourceLanguage } from './sourceLanguages';

interface LabelTranslation {
  name: string;
  isPartial: boolean;
  /** What a named dish usually is, in English. */
  description?: string;
}

function isContentTerm({ entry }: Token): boolean {
  return entry !== undefined && !CONNECTOR_ROLES.includes(entry.role);
}

function countWords(tokens: Token[]): number {
  return tokens.reduce((sum, token) => sum + token.wordCount, 0);
}

/** A label that combines several named dishes is described by none of them. */
function findDescription(tokens: Token[]): string | undefined {
  const descriptions = new Set(tokens.flatMap((token) => token.entry?.description ?? []));
  return descriptions.size === 1 ? [...descriptions][0] : undefined;
}

/** Translates a dish name or a section heading. Returns `null` when `label` is mostly unknown. */
export function translateLabel(
  label: string,
  sourceLanguage: SourceLanguage,
  targetLanguage: AppLanguage
): LabelTranslation | null {
  const tokens = tokenizeLabel(label, sourceLanguage);
  const knownWordCount = countWords(tokens.filter(isContentTerm));
  const unknownWordCount = countWords(tokens.filter((token) => token.role === 'unknown'));
  if (knownWordCount === 0 || unknownWordCount > knownWordCount) return null;

  const description = findDescription(tokens);
  if (sourceLanguage === targetLanguage) return { name: label, isPartial: false, description };
  return {
    name: composeName(tokens, sourceLanguage, targetLanguage),
    isPartial: tokens.some((token) => token.isUncertain),
    description,
  };
}
