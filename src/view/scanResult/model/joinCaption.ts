/** Joins the non-empty `parts`, as in "Total · €52.40". */
export function joinCaption(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
