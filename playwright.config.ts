import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/phone';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: process.env.E2E_OUTPUT ?? 'test-results',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
