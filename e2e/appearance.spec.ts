import { KIT_COLORS } from '@domain/team/kitColors';
import type { AppDriver } from './support/createAppDriver';
import { findAxeViolations } from './support/findAxeViolations';
import { findLayoutFaults } from './support/findLayoutFaults';
import { expect, test } from './support/fixtures';
import { waitForStableLayout } from './support/pageClock';
import { saveScreenshot } from './support/saveScreenshot';
import { visitEventSteps } from './support/states/visitEventSteps';
import { visitForms } from './support/states/visitForms';
import { visitResults } from './support/states/visitResults';
import { visitTimingSteps } from './support/states/visitTimingSteps';
import {
  expectLiveControlsInView,
  expectWhollyInView,
} from './support/visibilityRules';

const LARGEST_VIEWPORT = { width: 430, height: 932 };
const VIEWPORTS = [
  LARGEST_VIEWPORT,
  { width: 360, height: 640 },
  { width: 320, height: 568 },
];
const STATE_GROUPS = {
  forms: visitForms,
  'event steps': visitEventSteps,
  'timing steps': visitTimingSteps,
  results: visitResults,
};

/** Checks the current state in both themes. A name's prefix selects its visibility rule. */
async function inspectState(app: AppDriver, name: string) {
  const { page } = app;
  const { width, height } = page.viewportSize()!;
  await waitForStableLayout(page);
  // Completes the animation of a sheet or toast.
  await page.clock.fastForward(500);
  for (const colorScheme of ['light', 'dark'] as const) {
    const stateName = `${width}x${height}-${colorScheme}/${name}`;
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, stateName);
    expect.soft(await page.evaluate(findLayoutFaults), stateName).toEqual([]);
    // Colours and roles do not depend on the size, and axe is slow.
    if (width === LARGEST_VIEWPORT.width) {
      expect.soft(await findAxeViolations(page), stateName).toEqual([]);
    }
  }
  if (name.startsWith('live-')) {
    await expectLiveControlsInView(app, name);
  } else if (name.startsWith('shootout-')) {
    await expectWhollyInView(app.getElement('shootout-turn'), 1, name);
  } else if (name.startsWith('step-')) {
    await expectWhollyInView(app.getElement('sheet'), 1, name);
  }
}

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    for (const [groupName, visitStates] of Object.entries(STATE_GROUPS)) {
      test(`the ${groupName} fit and are accessible`, async ({
        app,
        expectedErrors,
      }) => {
        test.slow();
        expectedErrors.push(/not a database/);
        await visitStates(app, name => inspectState(app, name));
      });
    }
  });
}

test.describe('kit colours', () => {
  test.use({ viewport: LARGEST_VIEWPORT });

  const pairCount = KIT_COLORS.length / 2;
  for (const [index, homeColor] of KIT_COLORS.slice(0, pairCount).entries()) {
    const awayColor = KIT_COLORS[pairCount + index];
    test(`${homeColor} and ${awayColor} keep 7:1 contrast`, async ({ app }) => {
      await app.startMatch({
        taps: [
          'setup-home-kit',
          `setup-home-kit-${homeColor}`,
          'setup-away-kit',
          `setup-away-kit-${awayColor}`,
          'format-sin-bin',
        ],
      });
      await app.logEvent('sin-bin', 'home', 'Sam');
      await app.logEvent('sin-bin', 'away', 'Kim');
      await app.logEvent('red', 'home');
      await app.logEvent('yellow', 'away');
      await inspectState(app, `live-kit-${homeColor}`);
      await app.tapElements('action-red');
      await inspectState(app, `step-kit-${homeColor}`);
      await app.endPeriods(2);
      await inspectState(app, `full-time-kit-${homeColor}`);
    });
  }
});
