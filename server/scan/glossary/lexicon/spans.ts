import type { FoldedLabel } from './foldLabel';
import { LATIN_SCRIPT, type Script } from './scripts';

/** A range of indices of `FoldedLabel.key`; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function getScript(text: FoldedLabel, index: number): Script {
  return text.letters[index]?.script ?? LATIN_SCRIPT;
}

export function isWordBoundary(text: FoldedLabel, index: number): boolean {
  return text.letters[index]?.isWordStart ?? index === text.key.length;
}

export function isCharacterBoundary(text: FoldedLabel, index: number): boolean {
  return text.letters[index]?.isCharacterStart ?? index === text.key.length;
}

export function coversWholeWords(text: FoldedLabel, { start, end }: Span): boolean {
  return isWordBoundary(text, start) && isWordBoundary(text, end);
}

export function splitWords(text: FoldedLabel, start = 0, end = text.key.length): Span[] {
  const words: Span[] = [];
  for (let index = start + 1; index <= end; index++) {
    if (index === end || isWordBoundary(text, index)) {
      words.push({ start: words.at(-1)?.end ?? start, end: index });
    }
  }
  return words;
}

/** Lists each mark of a span with the offset of its letter, such as `['1\u0300']` for "bò". */
export function listMarks(text: FoldedLabel, start = 0, end = text.key.length): string[] {
  const marks: string[] = [];
  for (let index = start; index < end; index++) {
    for (const mark of text.letters[index]?.marks ?? '') marks.push(`${index - start}${mark}`);
  }
  return marks;
}
