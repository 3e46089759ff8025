import which from 'which';

/** Returns CHROMIUM_PATH, or the `chromium` executable on the PATH. */
export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      '`chromium` is not on the PATH. Install it, or set CHROMIUM_PATH to a Chrome or Chromium executable.'
    );
  }
  return executablePath;
}
