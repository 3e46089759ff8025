import { defineConfig } from '@playwright/test';

import { readDevConfig } from './dev/backend/readDevConfig';
import { APP_PORT, BACKEND_PORTS } from './e2e/support/ports';
import { findChromium } from './scripts/findChromium';

const WEB_BUILD_DIRECTORY = `${__dirname}/.cache/web`;
const SERVER_START_TIMEOUT_MS = 600_000;

/** The address of a running `npm run dev`, which saves the production build. */
const runningAppUrl = process.env.E2E_APP_URL;

const databaseUrl = new URL(readDevConfig().DATABASE_URL);
databaseUrl.pathname += '_e2e';

const appServer = {
  command: `npm run -s expo -- export --platform web --output-dir "${WEB_BUILD_DIRECTORY}" dev && sirv "${WEB_BUILD_DIRECTORY}" --single --quiet --port ${APP_PORT}`,
  url: `http://localhost:${APP_PORT}`,
};
const backendServers = [
  {
    command: 'npm run -s dev:server',
    env: { PORT: `${BACKEND_PORTS.real}`, DATABASE_URL: databaseUrl.href },
    url: `http://127.0.0.1:${BACKEND_PORTS.real}/rates`,
  },
  {
    command: 'npm run -s dev:fake-server',
    env: { PORT: `${BACKEND_PORTS.fake}` },
    url: `http://127.0.0.1:${BACKEND_PORTS.fake}/rates`,
  },
];

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 40_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: runningAppUrl ?? appServer.url,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'bench', testDir: 'e2e/bench' },
  ],
  webServer: [...(runningAppUrl ? [] : [appServer]), ...backendServers].map((server) => ({
    ...server,
    timeout: SERVER_START_TIMEOUT_MS,
    reuseExistingServer: runningAppUrl !== undefined,
  })),
});
