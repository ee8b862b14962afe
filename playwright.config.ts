import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { portsOf } from './dev/stack/ports.ts';
import { folderOf } from './dev/stack/projectCopy.ts';

// Other sizes are for looking at the screens, with SHIKENA_SHOTS.
const [width = 0, height = 0] = (process.env.SHIKENA_SCREEN || '360x740').split('x').map(Number);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  globalSetup: ['./test/browser/support/globalSetup.ts', './test/browser/support/consoleSetup.ts'],
  outputDir: path.join(folderOf('browser'), 'results'),
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${portsOf('browser').app}`,
    viewport: { width, height },
    locale: 'en-NG',
    contextOptions: { reducedMotion: 'reduce' },
    timezoneId: 'Africa/Lagos',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        '--disable-background-networking',
        '--disable-quic',
        // Chromium looks up its maker's hosts at every start, whatever the first flag says.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
