import { expect } from '@playwright/test';
import type { AppDriver, Target } from './createAppDriver';
import { waitForStableLayout } from './pageClock';

interface Point {
  x: number;
  y: number;
}

interface Box extends Point {
  width: number;
  height: number;
}

export type TouchDriver = ReturnType<typeof createTouchDriver>;

/** Returns the centre of the area that two boxes share. */
export function getOverlapCenter(first: Box, second: Box): Point {
  const left = Math.max(first.x, second.x);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const top = Math.max(first.y, second.y);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  expect(Math.min(right - left, bottom - top), 'overlap').toBeGreaterThan(4);
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Sends touches to coordinates, whatever lies there. It requires `hasTouch`. */
export function createTouchDriver({ page, getElement }: AppDriver) {
  const touch = {
    async getBox(target: Target): Promise<Box> {
      await getElement(target).scrollIntoViewIfNeeded();
      await waitForStableLayout(page);
      return (await getElement(target).boundingBox())!;
    },
    async getCenter(target: Target): Promise<Point> {
      const { x, y, width, height } = await touch.getBox(target);
      return { x: x + width / 2, y: y + height / 2 };
    },
    /** Lets exactly `intervalMs` of page time pass after each tap. */
    async tapPoints(intervalMs: number, ...points: Point[]) {
      for (const { x, y } of points) {
        await page.touchscreen.tap(x, y);
        await waitForStableLayout(page);
        await page.clock.runFor(intervalMs);
      }
    },
    async doubleTapElement(target: Target, intervalMs = 100) {
      const point = await touch.getCenter(target);
      await touch.tapPoints(intervalMs, point, point);
    },
  };
  return touch;
}
