import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './runExpo';

/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface Bundle {
  platform: string;
  isBytecode: boolean;
  megabytes: number;
  /** Relative to the repository root. */
  sourcePaths: string[];
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function exportBundles(outputDirectory: string): Bundle[] {
  const args = [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  runExpo(HAS_HERMES_COMPILER ? args : [...args, '--no-bytecode']);

  const { fileMetadata } = metadataSchema.parse(
    readJson(path.join(outputDirectory, 'metadata.json'))
  );
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => {
    const bundlePath = path.join(outputDirectory, bundle);
    const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
    return {
      platform,
      isBytecode: HAS_HERMES_COMPILER,
      megabytes: statSync(bundlePath).size / 1_000_000,
      sourcePaths: sources.map((source) => source.replace(process.cwd(), '').replace(/^\//, '')),
    };
  });
}
