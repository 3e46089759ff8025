import { execFileSync } from 'node:child_process';

/** The entry point refuses to start without an address. The checked bundles are never run. */
const PLACEHOLDER_API_URL = 'https://api.example.com';

export function runExpo(args: string[], projectDirectory = '.'): void {
  execFileSync('npm', ['run', '-s', 'expo', '--', ...args], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL, ...process.env },
  });
}
