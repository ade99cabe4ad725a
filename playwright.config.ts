import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './test/chromiumLaunchOptions';

const BUNDLE_PORT = 5273;
const DEV_SERVER_PORT = 5274;
const DEV_SERVER_TESTS = 'preview.spec.ts';
const BUNDLE_OPTIONS =
  '--config dev/vite.config.mts --mode test --outDir ../build/e2e --logLevel error';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 360, height: 640 },
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions,
  },
  // One bundle loads several times faster than the dev server's modules.
  projects: [
    {
      name: 'bundle',
      testIgnore: DEV_SERVER_TESTS,
      use: { baseURL: `http://localhost:${BUNDLE_PORT}` },
    },
    {
      name: 'dev-server',
      testMatch: DEV_SERVER_TESTS,
      use: { baseURL: `http://localhost:${DEV_SERVER_PORT}` },
    },
  ],
  webServer: [
    {
      command: `npx vite build ${BUNDLE_OPTIONS} && npx vite preview ${BUNDLE_OPTIONS} --port ${BUNDLE_PORT} --strictPort`,
      // Keeps React's warnings, which fail a test.
      env: { NODE_ENV: 'development' },
      port: BUNDLE_PORT,
    },
    {
      command: `npm run dev -- --mode test --port ${DEV_SERVER_PORT} --strictPort`,
      port: DEV_SERVER_PORT,
      stderr: 'ignore',
    },
  ],
});
