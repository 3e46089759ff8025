import type { SourceLanguage } from '../sourceLanguages';
import { isNounRole, type Spelling } from './GlossaryEntry';
import { deriveSpellings } from './morphology';
import type { Glossary, GlossaryRow } from './readGlossary';

/** Menus everywhere borrow the terms of these languages, and the dish names of any cuisine. */
const LENDING_LANGUAGES: SourceLanguage[] = ['en', 'it'];
/** A shorter word is too often an unrelated word of the menu's own language. */
const LOANWORD_PATTERN = /^(\p{Script=Latin}.{3,}|and|tea|ice|hot|egg|set|gin|rum|BBQ|IPA)$/u;

function collectSpellings(
  rows: GlossaryRow[],
  getTexts: (row: GlossaryRow) => string[]
): Spelling[] {
  return rows.flatMap((row) => getTexts(row).map((text) => ({ text, entry: row.entry })));
}

function markAsFallbacks(spellings: Spelling[]): Spelling[] {
  return spellings.map(({ text, entry }) => ({ text, entry, isFallback: true }));
}

/** Lists the language's own files first, so that they override the shared terms. */
function listOwnSpellings(glossary: Glossary, language: SourceLanguage): Spelling[] {
  const { terms, dishes, vocabulary } = glossary;
  const ownRows = [...dishes, ...vocabulary].filter((row) => row.language === language);
  return [
    ...collectSpellings(ownRows, (row) => row.names),
    ...collectSpellings(terms, (row) => row.synonyms[language]),
  ];
}

/**
 * A Japanese menu prints a Chinese dish under its Japanese translation. The description is left
 * out, because a translation is generic: not every "fried chicken" is karaage.
 */
function listTranslations({ dishes, vocabulary }: Glossary, language: SourceLanguage): Spelling[] {
  return [...vocabulary, ...dishes].flatMap(({ entry, names, synonyms }) => {
    const genericEntry = { role: entry.role, translations: entry.translations };
    const texts = synonyms[language].filter(
      (text) => isNounRole(entry.role) || !text.includes(' ')
    );
    return texts.map((text) => ({
      text,
      entry: names.includes(text.toLowerCase()) ? entry : genericEntry,
    }));
  });
}

/** Lists the spellings of `language` by precedence. */
export function listSpellings(glossary: Glossary, language: SourceLanguage): Spelling[] {
  const ownSpellings = listOwnSpellings(glossary, language);
  const derivedSpellings = ownSpellings.flatMap((spelling) => deriveSpellings(spelling, language));
  return [
    ...ownSpellings,
    ...markAsFallbacks([...derivedSpellings, ...listTranslations(glossary, language)]),
  ];
}

export function listLoanwordSpellings(glossary: Glossary): Spelling[] {
  return [
    ...collectSpellings(glossary.dishes, (row) => row.names),
    ...LENDING_LANGUAGES.flatMap((language) => listOwnSpellings(glossary, language)),
    ...markAsFallbacks(listTranslations(glossary, 'en')),
  ].filter(({ text }) => LOANWORD_PATTERN.test(text));
}
