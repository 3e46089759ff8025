import type { SourceLanguage } from '../sourceLanguages';

/** These say "chicken soup"; the other source languages say "soup chicken". */
export const HEAD_FINAL_LANGUAGES: SourceLanguage[] = ['en', 'de', 'ja', 'zh', 'ko'];

/** These put a cooking method or "without" after its object: "squid stir-fried". */
export const VERB_FINAL_LANGUAGES: SourceLanguage[] = ['ja', 'ko'];
