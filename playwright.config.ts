import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/chromiumLaunchOptions';

const PORT = 5273;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 360, height: 640 },
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions,
  },
  webServer: {
    command: `npm run dev -- --mode test --port ${PORT} --strictPort`,
    port: PORT,
    stderr: 'ignore',
  },
});
