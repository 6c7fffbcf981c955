import { register } from 'node:module';

import { defineConfig } from '@playwright/test';

import { chromiumLaunch, PHONE } from './e2e/support/chromium';

register('./e2e/support/jsonImports.mjs', import.meta.url);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumLaunch(),
    screenshot: 'only-on-failure',
  },
});
