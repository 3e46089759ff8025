import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import { once } from 'es-toolkit';

const PACKAGE_DIRECTORY = 'node_modules/expo-widgets';
const RUNTIME_PATH = `${PACKAGE_DIRECTORY}/bundle/build/ExpoWidgets.bundle`;

function runNode(...args) {
  const env = { ...process.env, NODE_ENV: 'production', JEST_WORKER_ID: undefined };
  return execFileSync(process.execPath, args, { encoding: 'utf8', env });
}

/** Returns the JavaScript context of the widget extension, with the app's layout function in it. */
export const loadIosRuntime = once(() => {
  if (!existsSync(RUNTIME_PATH)) {
    runNode('--env-file=scripts/expo.env', `${PACKAGE_DIRECTORY}/scripts/build-bundle.mjs`);
  }
  const runtime = createContext({});
  runInContext(readFileSync(RUNTIME_PATH, 'utf8'), runtime);
  runtime.__expoWidgetLayout = runInContext(
    `(${runNode('test/widgets/printIosLayout.js')})`,
    runtime
  );
  return runtime;
});
