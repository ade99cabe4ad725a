import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { findLayoutFaults } from './support/findLayoutFaults';
import { expect, test } from './support/fixtures';
import { visitEveryState } from './support/visitEveryState';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];
const AXE_VIEWPORT_WIDTH = 430;
const ALWAYS_IN_VIEW =
  /^(live-(score-(home|away)|clock)|action-(goal|yellow|red|sub|corner|stoppage|undo|period))$/;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#phone')
    .setLegacyMode()
    .options({ rules: { 'color-contrast-enhanced': { enabled: true } } })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;

    test.describe(variant, () => {
      test.use({ viewport, colorScheme });

      test('every state fits and is accessible', async ({
        app,
        page,
        expectedErrors,
      }) => {
        test.slow();
        expectedErrors.push(/not a database/);
        let stateNumber = 0;

        await visitEveryState(app, async name => {
          await page.clock.runFor(500);
          stateNumber += 1;
          await page.screenshot({
            path: `build/screenshots/${variant}/${String(stateNumber).padStart(2, '0')}-${name}.png`,
          });
          expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
          if (name.startsWith('live-')) {
            const elements = await page.getByTestId(ALWAYS_IN_VIEW).all();
            expect(elements).toHaveLength(11);
            for (const element of elements) {
              await expect.soft(element, name).toBeInViewport({ ratio: 0.99 });
            }
          }
          if (viewport.width === AXE_VIEWPORT_WIDTH) {
            expect.soft(await findAxeViolations(page), name).toEqual([]);
          }
        });
      });
    });
  }
}
