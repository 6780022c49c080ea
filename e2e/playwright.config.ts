import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  apiPort,
  apiUrl,
  appUrl,
  exportedAppPort,
  LOOPBACK,
  PHONE_VIEWPORT,
  REPOSITORY_ROOT,
  usesRunningStack,
} from './support/environment';

const STARTUP_TIMEOUT_MS = 10 * 60_000;

const ownServers = [
  {
    name: 'Dev stack',
    command: 'poetry -C server run python -m dev.temporary_stack',
    url: `${apiUrl}/health/live`,
    env: {
      DEV_HOST: LOOPBACK,
      DEV_API_PORT: String(apiPort),
      DEV_START_TIME: '2026-12-08T23:00:00Z',
    },
  },
  {
    name: 'App',
    // Without --no-ignores, sirv takes a path such as /company/BRK.B for a missing file.
    command: `npm run export --workspace dev && npx sirv dev/dist --single --no-ignores --etag --quiet --host ${LOOPBACK} --port ${exportedAppPort}`,
    url: appUrl,
  },
];

export default defineConfig({
  outputDir: `${REPOSITORY_ROOT}/test-results/${apiPort}`,
  // The tests share one server, and some of them change prices and scores.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    colorScheme: 'dark',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        // Only loopback resolves, so no test can reach another host.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}, EXCLUDE localhost`,
        // Skia needs WebGL, which a machine without a GPU renders in software.
        '--enable-unsafe-swiftshader',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 300_000 },
  ],
  webServer: usesRunningStack
    ? []
    : ownServers.map((server) => ({
        ...server,
        cwd: REPOSITORY_ROOT,
        timeout: STARTUP_TIMEOUT_MS,
        gracefulShutdown: { signal: 'SIGTERM' as const, timeout: 15_000 },
      })),
});
