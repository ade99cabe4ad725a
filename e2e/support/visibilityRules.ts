import { expect } from '@playwright/test';
import type { Locator } from '@playwright/test';
import type { AppDriver } from './createAppDriver';

const ALWAYS_IN_VIEW =
  /^(live-(score-(home|away)|clock)|action-(goal|yellow|red|sub|corner|stoppage|undo|period))$/;

/** Expects `expectedCount` elements, none of them clipped by an ancestor. */
export async function expectWhollyInView(
  elements: Locator,
  expectedCount: number,
  stateName: string,
) {
  const visiblePercentages = await elements.evaluateAll(nodes =>
    Promise.all(
      nodes.map(
        node =>
          new Promise(resolve =>
            new IntersectionObserver(([entry], observer) => {
              observer.disconnect();
              resolve(Math.round(entry.intersectionRatio * 100));
            }).observe(node),
          ),
      ),
    ),
  );
  expect
    .soft(visiblePercentages, `${stateName}: ${elements}`)
    .toEqual(Array(expectedCount).fill(100));
}

/** Expects both scores, the clock and the eight buttons. */
export function expectLiveControlsInView(
  { page }: AppDriver,
  stateName: string,
) {
  return expectWhollyInView(page.getByTestId(ALWAYS_IN_VIEW), 11, stateName);
}
