/** Ends a process that failed to start. The operator needs the message, not a stack trace. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
