import { defineConfig } from '@playwright/test';

import { findChromium } from './bench/app/findChromium';
import { SERVER_PORT, WEB_PORT } from './bench/app/webServers';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `${__dirname}/test-results`,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${WEB_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `npx tsx dev/serveWebBuild.ts ${WEB_PORT} ${SERVER_PORT}`,
      cwd: __dirname,
      port: WEB_PORT,
      timeout: 900_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: 'npx tsx dev/server.ts',
      cwd: __dirname,
      port: SERVER_PORT,
      env: { HOST: '127.0.0.1', PORT: String(SERVER_PORT), DATABASE_URL: '' },
      reuseExistingServer: !process.env.CI,
    },
  ],
});
