import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildOnce.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {launchOptions: chromiumOptions()},
});
