import type { SourceLanguage } from '../sourceLanguages';
import { buildLexicon, type Lexicon } from './buildLexicon';
import { listLoanwordSpellings, listSpellings } from './listSpellings';
import { memoize } from './memoize';
import { type Glossary, readGlossary } from './readGlossary';

const getGlossary = memoize<void, Glossary>(readGlossary);

/** Returns the index of one language, or of the loanwords that all share. Built on first use. */
export const getLexicon = memoize((name: SourceLanguage | 'loanwords'): Lexicon =>
  name === 'loanwords'
    ? buildLexicon(listLoanwordSpellings(getGlossary()), 'en')
    : buildLexicon(listSpellings(getGlossary(), name), name)
);
