import type { Page } from '@playwright/test';
import { waitForStableLayout } from './pageClock';

/** Writes `build/screenshots/<name>.png`, without the preview's notifications. */
export async function saveScreenshot(page: Page, name: string) {
  await waitForStableLayout(page);
  await page.screenshot({
    path: `build/screenshots/${name}.png`,
    style: '.notification { display: none }',
  });
}
