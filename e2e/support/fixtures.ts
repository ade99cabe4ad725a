import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './createAppDriver';
import type { AppDriver } from './createAppDriver';
import { createTouchDriver } from './createTouchDriver';
import type { TouchDriver } from './createTouchDriver';
import { installPausedClock } from './pageClock';

// react-native-modal registers an Android back handler on every platform.
const WEB_ONLY_ERROR = /^BackHandler is not supported on web/;

interface Fixtures {
  app: AppDriver;
  touch: TouchDriver;
  expectedErrors: RegExp[];
}

/** Fails a test on an unexpected console error or a request to another origin. */
export const test = baseTest.extend<Fixtures>({
  expectedErrors: ({}, provide) => provide([WEB_ONLY_ERROR]),

  app: async ({ page, baseURL, expectedErrors }, provide) => {
    const errors: string[] = [];
    const requestUrls: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    page.on('request', request => requestUrls.push(request.url()));

    await installPausedClock(page);
    await page.goto('/');
    await page.getByTestId('home-new-match').waitFor({ timeout: 120_000 });
    await provide(createAppDriver(page));

    expect(
      errors.filter(text => !expectedErrors.some(regex => regex.test(text))),
    ).toEqual([]);
    expect(requestUrls.filter(url => new URL(url).origin !== baseURL)).toEqual(
      [],
    );
  },

  touch: ({ app }, provide) => provide(createTouchDriver(app)),
});

export { expect };
