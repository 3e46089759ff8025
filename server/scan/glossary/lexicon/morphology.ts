import type { SourceLanguage } from '../sourceLanguages';

/** Endings of number, gender and case, matched against a folded word. */
const ENDING_PATTERNS: Partial<Record<SourceLanguage, RegExp>> = {
  en: /(?<=.{3})(ies|es|s|e|y)$/,
  es: /(?<=.{3})([aeo]s?|s)$/,
  pt: /(?<=.{3})(oes|aes|ao|[aeo]s?|s)$/,
  fr: /(?<=.{3})(e{0,2}s|e{1,2}|x)$/,
  it: /(?<=.{3})h?i?[aeio]$/,
  de: /(?<=.{3})(e[mnrs]?|n|s)$/,
};

/** What German puts between the parts of a compound: Schwein-e-braten, Kalb-s-leber. */
const GERMAN_LINKING_SUFFIXES = ['e', 'n', 's', 'en', 'er'];
const UMLAUT_TRANSCRIPTIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

export function isInflectedLanguage(language: SourceLanguage): boolean {
  return language in ENDING_PATTERNS;
}

export function stemWord(foldedWord: string, language: SourceLanguage): string {
  const endingPattern = ENDING_PATTERNS[language];
  return endingPattern ? foldedWord.replace(endingPattern, '') : foldedWord;
}

/** Returns the forms that a German noun takes as the first part of a compound. */
export function listCompoundForms(noun: string): string[] {
  const stem = noun.replace(/(?<=.{4})en?$/, '');
  return [stem, ...GERMAN_LINKING_SUFFIXES.map((suffix) => stem + suffix)];
}

export function transcribeUmlauts(text: string): string {
  return text.replace(/[äöü]/g, (umlaut) => UMLAUT_TRANSCRIPTIONS[umlaut] ?? umlaut);
}
