import type { SourceLanguage } from '../sourceLanguages';
import type { Spelling } from './GlossaryEntry';

/** Endings of number and case, matched against a folded word. */
const ENDING_PATTERNS: Partial<Record<SourceLanguage, RegExp>> = {
  en: /(?<=.{3})(ies|es|(?<!s)s|e|y)$/,
  es: /(?<=.{3})(es|s|e)$/,
  pt: /(?<=.{3})(oes|aes|ao|es|s|e)$/,
  fr: /(?<=.{3})[sx]$/,
  it: /(?<=.{3})h?i?[aeio]$/,
  de: /(?<=.{3})(e[mnrs]?|n|(?<!s)s)$/,
};

/** An ending and the endings that may replace it. */
type Paradigm = [RegExp, string[]];

const ADJECTIVE_PARADIGMS: Partial<Record<SourceLanguage, Paradigm[]>> = {
  es: [
    [/o$/, ['a']],
    [/és$/, ['esa']],
    [/ol$/, ['ola']],
  ],
  pt: [
    [/o$/, ['a']],
    [/ês$/, ['esa']],
  ],
  fr: [
    [/eux$/, ['euse']],
    [/er$/, ['ère']],
    [/en$/, ['enne']],
    [/[^e]$/, ['$&e']],
  ],
  it: [[/o$/, ['a', 'i', 'e']]],
  de: [[/e?$/, ['e', 'em', 'en', 'er', 'es']]],
};

/** How a German noun ends as the first part of a compound: Kirsch-torte, Kalb-s-leber. */
const GERMAN_COMPOUND_PARADIGM: Paradigm = [
  /((?<=.{4})en?|(?<=el)n)?$/,
  ['', 'e', 'n', 's', 'en', 'er'],
];

const UMLAUT_TRANSCRIPTIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

export function isInflectedLanguage(language: SourceLanguage): boolean {
  return language in ENDING_PATTERNS;
}

export function stemWord(foldedWord: string, language: SourceLanguage): string {
  const endingPattern = ENDING_PATTERNS[language];
  return endingPattern ? foldedWord.replace(endingPattern, '') : foldedWord;
}

function listParadigms({ text, entry }: Spelling, language: SourceLanguage): Paradigm[] {
  if (text.includes(' ')) return [];
  if (entry.role === 'ingredient') return language === 'de' ? [GERMAN_COMPOUND_PARADIGM] : [];
  const isAdjective =
    ['modifier', 'style', 'note'].includes(entry.role) && text === text.toLowerCase();
  return isAdjective ? (ADJECTIVE_PARADIGMS[language] ?? []) : [];
}

/** Returns the other genders, compound forms and transcriptions of `spelling`. */
export function deriveSpellings(spelling: Spelling, language: SourceLanguage): Spelling[] {
  const { text } = spelling;
  return listParadigms(spelling, language)
    .flatMap(([pattern, endings]) => endings.map((ending) => text.replace(pattern, ending)))
    .concat(text.replace(/[äöü]/g, (umlaut) => UMLAUT_TRANSCRIPTIONS[umlaut] ?? umlaut))
    .filter((derivedText) => derivedText !== text)
    .map((derivedText) => ({ ...spelling, text: derivedText }));
}
