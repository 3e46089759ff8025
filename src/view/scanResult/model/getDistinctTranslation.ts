import { foldText } from '@core/text/foldText';

/** Returns `translation` unless it repeats `original`, as on a menu in the user's own language. */
export function getDistinctTranslation(
  original: string,
  translation: string | null
): string | null {
  return translation && foldText(translation) !== foldText(original) ? translation : null;
}
