import { foldText } from '@core/text/foldText';

import { CAPTION_WORDS } from './captionWords';
import { cleanLabel } from '../cleanLabel';

export function listWords(text: string): string[] {
  return (text.match(/\p{L}+/gu) ?? []).map(cleanLabel);
}

/** Returns whether `text` holds only words that label prices, as "small large" does. */
export function isCaption(text: string): boolean {
  const words = listWords(text);
  return words.length > 0 && words.every((word) => CAPTION_WORDS.includes(foldText(word)));
}
