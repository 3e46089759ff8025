import type { SourceLanguage } from '../../../glossary/sourceLanguages';

/** How the names of a menu in one language are read. */
export interface Reader {
  language: SourceLanguage;
  /** The Tesseract model. */
  model: string;
}

export interface ScriptReader extends Reader {
  currencyCode: string;
  scriptPattern: RegExp;
}

/** The first pass reads these languages well enough to identify them. */
export const LATIN_READERS: Reader[] = [
  { language: 'en', model: 'eng' },
  { language: 'es', model: 'spa' },
  { language: 'fr', model: 'fra' },
  { language: 'it', model: 'ita' },
  { language: 'de', model: 'deu' },
  { language: 'pt', model: 'por' },
  { language: 'vi', model: 'vie' },
  { language: 'id', model: 'eng' },
];
/** The first pass reads simplified Chinese better than Tesseract does. */
export const CHINESE_READER: Reader = { language: 'zh', model: 'chi_tra' };
export const JAPANESE_READER: Reader = { language: 'ja', model: 'jpn' };

const KANA_PATTERN = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;

/** The first pass omits or garbles these scripts. `jpn_vert` reads a column that lies on its side. */
export const SCRIPT_READERS: ScriptReader[] = [
  { language: 'ko', model: 'kor', currencyCode: 'KRW', scriptPattern: /\p{sc=Hangul}{2}/u },
  { language: 'th', model: 'tha', currencyCode: 'THB', scriptPattern: /\p{sc=Thai}{3}/u },
  { ...JAPANESE_READER, currencyCode: 'JPY', scriptPattern: KANA_PATTERN },
  { language: 'ja', model: 'jpn_vert', currencyCode: 'JPY', scriptPattern: KANA_PATTERN },
];
