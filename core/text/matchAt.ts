/** Matches `stickyPattern`, which has the `y` flag, at exactly `index` of `text`. */
export function matchAt(
  stickyPattern: RegExp,
  text: string,
  index: number
): RegExpExecArray | null {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(text);
}
