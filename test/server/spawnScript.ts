import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { addCleanup } from './addCleanup';
import { waitUntil } from './waitUntil';
import { configSchema } from '../../server/config';

const LISTENING_URL_PATTERN = /listening at (http:[\d/.:]+)/;

// An empty variable counts as unset, and overrides the developer's .env file.
const UNSET_VARIABLES = Object.fromEntries(
  Object.keys(configSchema.shape).map((name) => [name, ''])
);

/** Runs a TypeScript entry point in a child process, configured by `variables` alone. */
export function spawnScript(scriptPath: string, variables: Record<string, string>) {
  const env = { ...process.env, ...UNSET_VARIABLES, PORT: '0', ...variables };
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], { env });
  const exitCode = once(child, 'close').then(([code]) => code);
  addCleanup(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));

  return {
    child,
    exitCode,
    getOutput: () => output,
    async waitForUrl() {
      await waitUntil(() => LISTENING_URL_PATTERN.test(output) || child.exitCode !== null);
      const url = LISTENING_URL_PATTERN.exec(output)?.[1];
      if (!url) throw new Error(`${scriptPath} exited before listening: ${output}`);
      return url;
    },
  };
}
