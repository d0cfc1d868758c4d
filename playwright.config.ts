import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  use: { actionTimeout: 30_000 },
  expect: { timeout: 15_000 },
});
