import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@domain/duration';
import { START_TIME_MS } from '@test/createFakeClock';

/**
 * Pauses the page's clock at `START_TIME_MS`, so that match time and touch
 * timestamps are independent of the machine's speed. Timeouts without a delay
 * still run, because `onLayout` and axe depend on them.
 */
export async function installPausedClock(page: Page) {
  const context = page.context();
  await context.addInitScript(() => {
    window.nativeTimers = {
      setTimeout: setTimeout.bind(window),
      clearTimeout: clearTimeout.bind(window),
    };
  });
  await context.clock.install({ time: START_TIME_MS - 60 * MINUTE_MS });
  await context.clock.pauseAt(START_TIME_MS);
  await context.addInitScript(() => {
    const { nativeTimers } = window;
    const pausedTimers = { setTimeout, clearTimeout };
    // A negative id marks a native timeout.
    window.setTimeout = (handler, delayMs, ...parameters) =>
      delayMs > 0
        ? pausedTimers.setTimeout(handler, delayMs, ...parameters)
        : -nativeTimers.setTimeout(handler, 0, ...parameters);
    window.clearTimeout = id =>
      id < 0 ? nativeTimers.clearTimeout(-id) : pausedTimers.clearTimeout(id);
  });
}

/** Waits for real frames until the DOM is unchanged for two in a row. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const mutationObserver = new MutationObserver(() => (stableFrameCount = 0));
    mutationObserver.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stableFrameCount < 2) {
      stableFrameCount += 1;
      await document.fonts.ready;
      // requestAnimationFrame is paused, but a new observer fires in a frame.
      await new Promise(resolve =>
        new ResizeObserver((_entries, observer) => {
          observer.disconnect();
          // Background priority lets React's pending renders run first.
          window.scheduler.postTask(resolve, { priority: 'background' });
        }).observe(document.body),
      );
    }
    mutationObserver.disconnect();
  });
}
