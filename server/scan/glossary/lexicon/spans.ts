import type { FoldedText } from './foldText';
import { LATIN_SCRIPT, type Script } from './scripts';

/** A range of indices of `FoldedText.key`; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function getScript(text: FoldedText, index: number): Script {
  return text.letters[index]?.script ?? LATIN_SCRIPT;
}

export function isWordBoundary(text: FoldedText, index: number): boolean {
  return text.letters[index]?.isWordStart ?? index === text.key.length;
}

export function isCharacterBoundary(text: FoldedText, index: number): boolean {
  return text.letters[index]?.isCharacterStart ?? index === text.key.length;
}

export function coversWholeWords(text: FoldedText, { start, end }: Span): boolean {
  return isWordBoundary(text, start) && isWordBoundary(text, end);
}

export function splitWords(text: FoldedText, start = 0, end = text.key.length): Span[] {
  const words: Span[] = [];
  for (let index = start + 1; index <= end; index++) {
    if (index === end || isWordBoundary(text, index)) {
      words.push({ start: words.at(-1)?.end ?? start, end: index });
    }
  }
  return words;
}

/** Lists each mark of a span with the offset of its letter, such as `['1\u0300']` for "bò". */
export function listMarks(text: FoldedText, start = 0, end = text.key.length): string[] {
  const marks: string[] = [];
  for (let index = start; index < end; index++) {
    for (const mark of text.letters[index]?.marks ?? '') marks.push(`${index - start}${mark}`);
  }
  return marks;
}
