import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '@ui/shared/tapGuard';
import { waitForStableLayout } from './pageClock';

export type Target = string | Locator;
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

/**
 * Operates the preview as a user does. A string target is a test ID. Each tap
 * takes `DOUBLE_TAP_INTERVAL_MS` of page time, so the tap guard accepts the next.
 */
export function createAppDriver(page: Page) {
  let tapCount = 0;
  let keystrokeCount = 0;

  const app = {
    page,

    getElement: (target: Target) =>
      typeof target === 'string'
        ? page.getByTestId(target).filter({ visible: true })
        : target,
    getButton: (name: string) =>
      page.getByRole('button', { name, exact: true }),
    getPlayerOption: (name: string) =>
      app.getElement('player-option').filter({ hasText: name }),
    getEvent: (text: string | RegExp) =>
      app.getElement('event-item').filter({ hasText: text }),
    getDivider: (text: string | RegExp) =>
      app.getElement('event-divider').filter({ hasText: text }),
    getRecentTeam: (team: Team, name: string) =>
      app.getElement(`setup-${team}-recent`).filter({ hasText: name }),

    async tapElements(...targets: Target[]) {
      for (const target of targets) {
        await app.getElement(target).click();
        await page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS);
        tapCount += 1;
      }
    },
    tapDigits: (digits: string) =>
      app.tapElements(...[...digits].map(digit => `digit-${digit}`)),
    async saveDigits(digits: string) {
      await app.tapDigits(digits);
      await app.tapElements('digit-save');
    },
    async fillFields(fields: Record<string, string>) {
      for (const [testID, text] of Object.entries(fields)) {
        await app.getElement(testID).fill(text);
        tapCount += 1;
        keystrokeCount += text.length;
      }
    },
    /** Returns the input that `runSteps` took. Focusing a field is one tap. */
    async countInput(runSteps: () => Promise<void>) {
      tapCount = 0;
      keystrokeCount = 0;
      await runSteps();
      return { tapCount, keystrokeCount };
    },
    /** Scrolls the event list down until `row` is rendered and in view. */
    async scrollToRow(row: Locator) {
      await app.getElement('event-list').hover();
      await expect(async () => {
        await page.mouse.wheel(0, 200);
        await waitForStableLayout(page);
        // The list renders further rows on a timer.
        await page.clock.runFor(100);
        await expect(row).toBeInViewport({ timeout: 100 });
      }).toPass({ intervals: [0], timeout: 60_000 });
    },

    /** Jumps the time without running the timers in between, as a lock does. */
    advanceClock: (minutes: number, seconds = 0) =>
      page.clock.fastForward((minutes * 60 + seconds) * 1000),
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
    /** Enters a shirt number on the digit pad, and a name on the keyboard. */
    async typePlayerName(name: string) {
      await (/^\d+$/.test(name)
        ? app.tapDigits(name)
        : app.fillFields({ 'player-input': name }));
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

    expectText: (
      target: Target,
      expected: string | RegExp | (string | RegExp)[],
    ) => expect(app.getElement(target)).toContainText(expected),
    expectMessage: (text: string) =>
      expect(page.getByText(text).filter({ visible: true })).toBeInViewport(),
    async expectScore(home: number, away: number) {
      await expect(app.getElement('live-score-home')).toHaveText(`${home}`);
      await expect(app.getElement('live-score-away')).toHaveText(`${away}`);
    },
    /** Expects every row of the event list except dividers, newest first. */
    expectEvents: (...expected: RegExp[]) =>
      expect(app.getElement('event-item')).toHaveText(expected),
  };
  return app;
}
