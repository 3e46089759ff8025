import type { SourceLanguage } from '../sourceLanguages';
import type { Spelling } from './GlossaryEntry';
import { listCompoundForms, transcribeUmlauts } from './morphology';
import type { Glossary, GlossaryRow } from './readGlossary';

function collectSpellings(
  rows: GlossaryRow[],
  getTexts: (row: GlossaryRow) => string[]
): Spelling[] {
  return rows.flatMap((row) => getTexts(row).map((text) => ({ text, entry: row.entry })));
}

function deriveGermanSpellings({ text, entry }: Spelling): Spelling[] {
  const isCompoundPart = entry.role === 'ingredient' && !text.includes(' ');
  const derivedTexts = [
    transcribeUmlauts(text),
    ...(isCompoundPart ? listCompoundForms(text) : []),
  ];
  return derivedTexts
    .filter((derivedText) => derivedText !== text)
    .map((derivedText) => ({ text: derivedText, entry }));
}

/** Lists the spellings of `language` by precedence: its own files, shared terms, translations. */
export function listSpellings(glossary: Glossary, language: SourceLanguage): Spelling[] {
  const localRows = [...glossary.dishes, ...glossary.vocabulary];
  const spellings = [
    ...collectSpellings(localRows, (row) => (row.language === language ? row.names : [])),
    ...collectSpellings([...glossary.terms, ...localRows], (row) => row.synonyms[language]),
  ];
  return language === 'de' ? spellings.concat(spellings.flatMap(deriveGermanSpellings)) : spellings;
}

/** Menus everywhere borrow the terms of these languages, and the dish names of any cuisine. */
const LENDING_LANGUAGES: SourceLanguage[] = ['en', 'it'];
/** A shorter word is too often an unrelated word of the menu's own language. */
const LOANWORD_PATTERN = /^\p{Script=Latin}.{3}/u;

export function listLoanwordSpellings(glossary: Glossary): Spelling[] {
  const { terms, dishes, vocabulary } = glossary;
  return [
    ...collectSpellings(dishes, (row) => row.names),
    ...LENDING_LANGUAGES.flatMap((language) =>
      collectSpellings([...terms, ...dishes, ...vocabulary], (row) =>
        row.language === language ? row.names : row.synonyms[language]
      )
    ),
  ].filter(
    ({ text, entry }) =>
      LOANWORD_PATTERN.test(text) || (text === entry.translations.en && text.length > 2)
  );
}
