/** Logs a handled failure. Only its message is logged: an axios error holds the uploaded photo. */
export function logError(context: string, error: unknown): void {
  console.warn(`${context}: ${String(error)}`);
}
