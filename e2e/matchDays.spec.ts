import type { AppDriver } from './support/createAppDriver';
import { expect, test } from './support/fixtures';

const PLAYERS = ['Sam', 'Lee', 'Kim', 'Ali', 'José', 'Noor', 'Max', 'Eli'];

test.use({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 });

async function saveScreenshot({ page }: AppDriver, name: string) {
  await page.getByTestId('system-notification').waitFor({ state: 'detached' });
  await page.clock.runFor(500);
  await page.screenshot({ path: `build/screenshots/match-days/${name}.png` });
}

test('a league match with sin bins, a second yellow and a forgotten stoppage', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.startMatch({ taps: ['format-sin-bin'] });
  await app.advanceClock(11);
  await app.logEvent('goal', 'home', 'Lee');
  await app.tapElements('action-stoppage', 'stoppage-banner');
  await app.tapElements('stoppage-injury', 'stoppage-away', 'stoppage-save');

  // Play restarts after two minutes, and the stoppage runs on for three more.
  await app.advanceClock(5);
  await app.tapElements(
    'action-stoppage',
    'live-options',
    'option-correct-clock',
  );
  await app.tapElements(...Array(3).fill('clock-add-minute'), 'clock-done');
  await app.expectText('live-clock', /^14:/);
  await app.advanceClock(20);
  await app.logEvent('goal', 'away', 'Noor');
  await app.advanceClock(11);
  await app.endPeriods(1);
  await saveScreenshot(app, 'half-time');

  await app.tapElements('action-period');
  await app.advanceClock(3);
  await app.tapElements('action-stoppage');
  await app.advanceClock(2, 30);
  await app.tapElements('action-stoppage');
  await app.advanceClock(2);
  await app.logEvent('yellow', 'away', 'Sam');
  await app.advanceClock(2);
  await app.logEvent('sin-bin', 'away', 'Max');
  await app.advanceClock(1);
  await app.logEvent('sub', 'home', 'Ali', 'José');
  await app.advanceClock(2);
  await app.logEvent('goal', 'home', 'José');
  await app.expectText(
    'live-stoppage',
    /^\+2:3\d stoppage, already allowed for/,
  );
  await saveScreenshot(app, 'live-match');
  await app.tapElements('header-back');
  await saveScreenshot(app, 'home');

  await app.tapElements('home-resume', 'action-yellow', 'team-away');
  await app.expectText(app.getPlayerOption('Sam'), 'On a yellow');
  await app.tapElements(app.getPlayerOption('Sam'));
  await app.advanceClock(35);
  await app.tapElements('sin-bin-countdown');
  await expect(app.getElement('sin-bin-countdown')).toHaveCount(0);
  await app.endPeriods(1);
  await app.expectText('full-time-result', 'Riverside win 2–1');
  for (const label of [
    'Yellow cards: home 0, away 2',
    'Red cards: home 0, away 1',
    'Sin bins: home 0, away 1',
    /^Stoppage, 7:\d\d in all: home 0:00, away 5:\d\d$/,
  ]) {
    await expect(page.getByLabel(label)).toBeVisible();
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot(app, 'full-time');
});

test('a youth 7-a-side with a pasted roster and twenty rolling substitutions', async ({
  app,
  page,
}) => {
  await app.startMatch({
    format: '7',
    taps: ['setup-rosters'],
    fields: { 'setup-home-roster': `\n ${PLAYERS.join(' ,\r\n\r\n')}\n` },
  });
  for (let index = 0; index < 20; index += 1) {
    const benchedName = PLAYERS[index % PLAYERS.length];
    await app.advanceClock(1);
    await app.tapElements('action-sub', 'team-home');
    if (index === 19) {
      await app.expectText(app.getPlayerOption(benchedName), 'Already off');
      await saveScreenshot(app, 'substitution');
    }
    await app.tapElements(
      app.getPlayerOption(PLAYERS[(index + 1) % PLAYERS.length]),
      app.getPlayerOption(benchedName),
    );
  }
  await app.waitForSheetClose();

  // A new event comes into view even if the list was scrolled away.
  await app.getElement('event-list').evaluate(list => (list.scrollTop = 600));
  await app.logEvent('corner', 'away');
  await app.expectMessage('Corner · Rovers');
  await app.endPeriods(2);
  await expect(page.getByLabel('Substitutions: home 20, away 0')).toBeVisible();
});

test('a cup final with extra time, 12 shootout rounds and a mis-tapped deciding kick', async ({
  app,
  page,
}) => {
  await app.tapElements('home-new-match', 'setup-formats', 'formats-new');
  await app.fillFields({
    'format-name': 'County Cup',
    'format-sub-limit': '3',
  });
  await app.tapElements(
    'format-tie-break-extraTimeThenPens',
    'format-extra-time-subs-plus',
  );
  await app.getElement('format-name').scrollIntoViewIfNeeded();
  await saveScreenshot(app, 'format-editor');
  await app.tapElements('format-save');
  await app.getElement('formats-new').waitFor();
  await app.tapElements('header-back');
  await app.fillSetup();
  await app.tapElements(page.getByRole('radio', { name: 'County Cup' }));
  await saveScreenshot(app, 'setup');
  await app.kickOffMatch();
  await app.expectText('live-score', 'Subs 0/3');
  await app.endPeriods(2);
  await app.expectText('live-score', 'Subs 0/4');
  await app.tapElements('action-period');
  await app.endPeriods(2);

  await app.tapElements('shootout-first-team');
  await app.relaunchAndResume();
  await app.expectText('shootout-turn', 'Rovers to kick');
  await app.recordKicks('1110011');
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(app, 'shootout');
  await app.recordKicks('1'.repeat(15));
  await expect(page.getByLabel('Rovers, kick 12, pending')).toBeInViewport();
  await app.recordKicks('01');
  await app.expectText('full-time-result', 'Riverside win 11–10 on penalties');
  await app.tapAndConfirm('full-time-undo');
  await app.recordKicks('010');
  await app.expectText('full-time-result', 'Rovers win 11–10 on penalties');
});
