import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

/** What prebuild writes to. */
const COPIED_PATHS = ['package.json', 'targets'];
const LINKED_PATHS = ['app.config.js', 'assets', 'node_modules', 'scripts'];

/** Runs prebuild in `projectDirectory`, which leaves the working tree and its ios/ and android/ as they are. */
export function generateProjects(projectDirectory: string): void {
  for (const name of COPIED_PATHS)
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  for (const name of LINKED_PATHS)
    symlinkSync(path.resolve(name), path.join(projectDirectory, name));
  runExpo(['prebuild', '--no-install'], projectDirectory);
}
