import path from 'node:path';

import type { Bundle } from './exportBundles';

const MAX_BYTECODE_MEGABYTES = 8;
const ENTRY_PATH = 'index.ts';
const NON_PRODUCT_PATH_PATTERN = /^(dev|test|server)\//;
const FONT_PATH_PATTERN = /\.(ttf|otf)$|\/glyphmaps\//;

/** Inter is not among them, because prebuild embeds it in the native projects. */
const USED_FONT_NAMES = ['Ionicons'];

function isUnusedFont(sourcePath: string): boolean {
  return (
    FONT_PATH_PATTERN.test(sourcePath) && !USED_FONT_NAMES.includes(path.parse(sourcePath).name)
  );
}

/** Returns the problems of a production bundle. */
export function checkBundle({ platform, isBytecode, megabytes, sourcePaths }: Bundle): string[] {
  const problems = sourcePaths
    .filter((sourcePath) => NON_PRODUCT_PATH_PATTERN.test(sourcePath) || isUnusedFont(sourcePath))
    .map((sourcePath) => `contains ${sourcePath}`);
  // Without this, a change in the source map's path format would pass every other check.
  if (!sourcePaths.includes(ENTRY_PATH)) problems.push(`does not list ${ENTRY_PATH} as a source`);
  if (isBytecode && megabytes > MAX_BYTECODE_MEGABYTES)
    problems.push(`exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}
