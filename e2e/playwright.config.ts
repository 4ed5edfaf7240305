import { defineConfig } from '@playwright/test';
import { launchOptions } from '../scripts/chromium';

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT ?? '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // Software WebGL keeps more than one core busy per browser.
  workers: '50%',
  // Generous, because these only end a test that hangs. No test measures speed.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Lisbon',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
