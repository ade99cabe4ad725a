import type { AppDriver } from '../createAppDriver';
import { LONG_PLAYER_NAME, LONG_TEAM_NAMES, ROSTER } from '../longNames';
import type { InspectState } from './InspectState';

async function visitShootout(app: AppDriver, inspectState: InspectState) {
  await app.startMatch({ ...LONG_TEAM_NAMES, taps: ['format-shootout'] });
  await app.logEvent('red', 'away', LONG_PLAYER_NAME);
  for (let goalIndex = 0; goalIndex < 20; goalIndex += 1) {
    await app.advanceClock(2, 30);
    await app.logEvent(
      'goal',
      goalIndex < 10 ? 'home' : 'away',
      ROSTER[1 + (goalIndex % 3)],
    );
  }
  await inspectState('live-two-digit-score');
  await app.endPeriods(2);
  await inspectState('shootout-start');
  await app.recordKicks('11001111110011');
  await app.tapElements('shootout-undo');
  await inspectState('shootout-sudden-death');
  await app.tapElements('header-back');
  await inspectState('home-shootout');
  await app.tapElements('home-resume', 'live-options');
  await inspectState('step-shootout-options');
  await app.tapElements('option-events');
  await inspectState('step-event-list');
  await app.tapElements(app.getElement('event-item').first());
  await inspectState('step-kick');
  await app.tapElements('sheet-close');
  await app.togglePanelOption('fail-write');
  await app.recordKicks('0');
  await inspectState('shootout-save-error');
  await app.tapElements('save-retry');
}

export async function visitResults(app: AppDriver, inspectState: InspectState) {
  await app.startMatch({ homeName: 'Riverside Lions', awayName: 'Eastbourne' });
  await app.tapElements(
    'live-options',
    'option-finish-match',
    'finish-abandon',
  );
  await inspectState('full-time-abandoned');
  await app.tapElements('full-time-done');

  await visitShootout(app, inspectState);
  await inspectState('full-time');
  await app.getElement('full-time-cards').scrollIntoViewIfNeeded();
  await inspectState('full-time-cards');
  await app.getElement('event-add').scrollIntoViewIfNeeded();
  await inspectState('full-time-events');
  await app.tapElements('full-time-done');
  await inspectState('home-last-match');
  await app.tapElements('home-history');
  await inspectState('history');
  await app.tapElements(app.getElement('history-item').first());
  await inspectState('past-match');
  await app.tapElements('full-time-delete');
  await inspectState('past-match-delete');
  await app.tapAndConfirm();
  await app.tapAndConfirm('history-item', 'full-time-delete');
  await inspectState('history-empty');

  await app.page.evaluate(() => localStorage.setItem('kvvfs-local-1', 'FFFF'));
  await app.page.reload();
  await app.getElement('error-retry').waitFor();
  await inspectState('error');
}
