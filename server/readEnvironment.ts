import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const ENV_FILE_PATH = '.env';

export type Environment = Record<string, string | undefined>;

/** Returns the process's variables over those of the optional .env file. Empty counts as unset. */
export function readEnvironment(): Environment {
  const fileContent = existsSync(ENV_FILE_PATH) ? readFileSync(ENV_FILE_PATH, 'utf8') : '';
  const entries = Object.entries({ ...parseEnv(fileContent), ...process.env });
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}
