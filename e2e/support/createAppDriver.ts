import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { TAP_GUARD_MS } from '@ui/shared/hooks/useTapGuard';

type Target = string | Locator;
type Team = 'home' | 'away';

interface SetupOptions {
  homeName?: string;
  awayName?: string;
  format?: '11' | '7' | '5' | 'custom';
  /** Test IDs to tap, in order, after the format is selected. */
  taps?: string[];
  /** Text to enter, by test ID, after `taps`. */
  fields?: Record<string, string>;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the preview as a user does. A string target is a test ID. */
export function createAppDriver(page: Page) {
  const app = {
    page,

    getElement: (target: Target) =>
      typeof target === 'string'
        ? page.getByTestId(target).filter({ visible: true })
        : target,
    getButton: (name: string) =>
      page.getByRole('button', { name, exact: true }),
    getPlayerOption: (name: string) =>
      app
        .getElement('player-option')
        .filter({ has: page.getByText(name, { exact: true }) }),

    /** Waits for `target` and skips the tap guard's timeout. */
    async prepareElement(target: Target) {
      const element = app.getElement(target);
      await element.waitFor();
      await page.clock.fastForward(TAP_GUARD_MS);
      return element;
    },
    async tapElements(...targets: Target[]) {
      for (const target of targets) {
        await (await app.prepareElement(target)).click();
      }
    },
    /** Taps the centre of `target` twice, 100 ms of page time apart. */
    async doubleTapElement(target: Target) {
      const element = await app.prepareElement(target);
      await element.click({ trial: true });
      const box = (await element.boundingBox())!;
      const point = [box.x + box.width / 2, box.y + box.height / 2] as const;
      await page.clock.pauseAt(await page.evaluate(() => Date.now() + 20_000));
      await page.mouse.click(...point);
      await page.clock.runFor(100);
      await page.mouse.click(...point);
      // Completes any animation that the second tap started.
      await page.clock.runFor(1000);
      await page.clock.resume();
    },
    async fillFields(fields: Record<string, string>) {
      for (const [testID, text] of Object.entries(fields)) {
        await app.getElement(testID).fill(text);
      }
    },

    /** Jumps the time without running the timers in between, as a lock does. */
    advanceClock: (minutes: number, seconds = 0) =>
      page.clock.fastForward((minutes * 60 + seconds) * 1000),
    async getClockSeconds() {
      const text = await app.getElement('live-clock').innerText();
      const [minutes, seconds] = text.split(':').map(Number);
      return minutes * 60 + seconds;
    },
    /** Clicks a panel checkbox, which a phone-sized window hides. */
    togglePanelOption: (id: string) =>
      page.locator(`#${id}`).dispatchEvent('click'),
    async relaunchAndResume() {
      await page.reload();
      await app.tapElements('home-resume');
    },

    async fillSetup({
      homeName = 'Riverside',
      awayName = 'Rovers',
      format = '11',
      taps = [],
      fields = {},
    }: SetupOptions = {}) {
      await app.fillFields({
        'setup-home-name': homeName,
        'setup-away-name': awayName,
      });
      await app.tapElements(`setup-format-${format}`, ...taps);
      await app.fillFields(fields);
    },
    async kickOffMatch() {
      await app.tapElements('setup-kick-off');
      await app.getElement('live-clock').waitFor();
    },
    async startMatch(options?: SetupOptions) {
      await app.tapElements('home-new-match');
      await app.fillSetup(options);
      await app.kickOffMatch();
    },
    waitForSheetClose: () =>
      page.getByTestId('sheet').waitFor({ state: 'detached' }),
    async typePlayerName(name: string) {
      await app.fillFields({ 'player-input': name });
      await app.tapElements('player-save');
    },
    /** Logs an event from the action bar, typing `names` or skipping them. */
    async logEvent(
      action: 'goal' | 'yellow' | 'red' | 'sub' | 'corner' | 'sin-bin',
      team: Team,
      ...names: string[]
    ) {
      await (action === 'sin-bin'
        ? app.tapElements('action-yellow', `sin-bin-${team}`)
        : app.tapElements(`action-${action}`, `team-${team}`));
      for (const name of names) {
        await app.typePlayerName(name);
      }
      if (names.length === 0 && action !== 'corner') {
        await app.tapElements('player-skip');
      }
      await app.waitForSheetClose();
    },
    async tapAndConfirm(...targets: Target[]) {
      await app.tapElements(...targets, 'confirm-accept');
      await app.waitForSheetClose();
    },
    /** Ends the running period, then starts and ends `periodCount - 1` more. */
    async endPeriods(periodCount: number) {
      await app.tapAndConfirm('action-period');
      for (let index = 1; index < periodCount; index += 1) {
        await app.tapAndConfirm('action-period', 'action-period');
      }
    },
    finishMatch: () => app.tapAndConfirm('live-options', 'option-finish-match'),
    /** Records one kick for each character: `1` is scored and `0` is missed. */
    recordKicks: (outcomes: string) =>
      app.tapElements(
        ...[...outcomes].map(outcome =>
          outcome === '1' ? 'shootout-scored' : 'shootout-missed',
        ),
      ),

    expectText: (target: Target, expected: string | RegExp | string[]) =>
      expect(app.getElement(target)).toContainText(expected),
    expectMessage: (text: string) =>
      expect(page.getByText(text)).toBeInViewport(),
    async expectScore(home: number, away: number) {
      await expect(app.getElement('live-score-home')).toHaveText(`${home}`);
      await expect(app.getElement('live-score-away')).toHaveText(`${away}`);
    },
    /** Expects the whole event list, newest first. */
    expectEvents: (...expected: RegExp[]) =>
      expect(app.getElement('event-item')).toHaveText(expected),
  };
  return app;
}
