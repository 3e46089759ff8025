/** Superscript digits count too. */
export function countDigits(text: string): number {
  return text.match(/\p{N}/gu)?.length ?? 0;
}
