import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundle } from './checkBundle';
import { checkPermissions } from './checkPermissions';
import { checkWatchTargets } from './checkWatchTargets';
import { checkWidgets } from './checkWidgets';
import { exportBundles } from './exportBundles';
import { generateProjects } from './generateProjects';

const BUNDLE_DIRECTORY = '.cache/native';
const PROJECT_CHECKS = [checkWidgets, checkWatchTargets, checkPermissions];

console.log('Exporting the production bundles');
const bundles = exportBundles(BUNDLE_DIRECTORY);
for (const { platform, megabytes, isBytecode } of bundles) {
  console.log(
    `  ${platform}: ${megabytes.toFixed(2)} MB of ${isBytecode ? 'Hermes bytecode' : 'JavaScript'}`
  );
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pennyglass-'));
console.log(`Generating the native projects in ${projectDirectory}`);
generateProjects(projectDirectory);

const problems = [
  ...bundles.flatMap(checkBundle),
  ...PROJECT_CHECKS.flatMap((checkProject) => checkProject(projectDirectory)),
];
console.log(problems.join('\n') || 'All native checks passed');
process.exitCode = problems.length > 0 ? 1 : 0;
