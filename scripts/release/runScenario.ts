import assert from 'node:assert/strict';
import type { SqlConnection, SqlValue } from '@data/db/SqlConnection';
import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import { createAppDriver } from './createAppDriver';
import type { AppDriver } from './createAppDriver';
import { expectAlert } from './expectAlert';
import { launchApp } from './launchApp';
import type { Device } from './launchApp';
import { listEvaluatedPackages } from './listEvaluatedPackages';

/** 15 minutes after the kick-off of the fixture's live match. */
export const LAUNCH_TIME_MS = Date.parse('2027-03-06T16:15:00Z');

// The fraction shows that a trigger's timestamp is rounded up to a second.
const KICK_OFF_MS = Date.parse('2027-03-06T16:20:00.400Z');
const FORM_PACKAGES = ['@hookform/resolvers', 'papaparse', 'react-hook-form'];
const ROSTER_CSV = "No,Name\n7,Sam Lee\n9,José Núñez\n10,Kim O'Neill";

/**
 * Upgrades the schema version 1 fixture on `device` and plays a new match.
 * `connection` is a second connection to the app's database file.
 */
export async function runScenario(
  device: Device,
  connection: SqlConnection,
): Promise<void> {
  const { bundle, clock, pendingAlerts } = device;
  let app: AppDriver;
  let matchId: string;

  function selectRows(sql: string, ...parameters: SqlValue[]): SqlValue[][] {
    return connection.executeSql(sql, parameters).map(Object.values);
  }

  function expectText(testID: string, expectedText: string): void {
    assert.deepEqual(app.getTexts(testID), [expectedText]);
  }

  function expectSinBinAlert(utcTime: string): void {
    expectAlert(device, {
      id: `${matchId}:2`,
      body: '#9 José Núñez (Rose & Crown) may return',
      timestamp: Date.parse(`2027-03-06T${utcTime}Z`),
    });
  }

  function suspendUntil(wallTimeMs: number): Promise<void> {
    return app.suspendProcess(wallTimeMs - clock.getWallTimeMs());
  }

  async function listFormPackages(
    action: () => Promise<void>,
  ): Promise<string[]> {
    const packageNames = await listEvaluatedPackages(bundle, action);
    return FORM_PACKAGES.filter(name => packageNames.has(name));
  }

  async function launchAndResume(): Promise<void> {
    app = createAppDriver(await launchApp(device), clock);
    await app.pressView('home-resume');
  }

  async function resumeFixtureMatch(): Promise<void> {
    await launchAndResume();
    // It has a stoppage of 2 minutes and a correction of +1 minute.
    expectText('live-clock', '14:00');
    expectAlert(device, {
      id: 'n0wmosg0-iwm1l31u:6',
      body: 'Kim (Rovers) may return',
      timestamp: Date.parse('2027-03-06T16:22:00Z'),
    });
    await app.pressViews('action-goal', 'team-home', 'player-skip');
  }

  async function startNewMatch(): Promise<void> {
    await app.pressViews('header-back', 'home-new-match', 'confirm-finish');
    assert.deepEqual([...pendingAlerts.keys()], []);

    await app.enterText('setup-home-name', 'Rose & Crown');
    await app.enterText('setup-away-name', 'Athletic');
    await app.pressView('setup-home-players');
    await app.enterText('setup-home-roster', ROSTER_CSV);
    await app.pressViews('setup-format-11', 'format-sin-bin');
    await suspendUntil(KICK_OFF_MS);
    await app.pressView('setup-kick-off');
    matchId = String(
      selectRows("SELECT id FROM matches WHERE status = 'live'")[0]?.[0],
    );
  }

  async function recordGoalWithDoubleTap(): Promise<void> {
    await suspendUntil(KICK_OFF_MS + 3 * MINUTE_MS);
    await app.pressView('action-goal');
    // The roster is prerendered by now, and must be hidden.
    assert.deepEqual(app.getTexts('player-option'), []);
    const point = await app.pressView('team-home');
    // The second touch lands on the button that has replaced the team's.
    await app.pressView('player-option', { text: 'Kim', point });
    expectText('double-tap-notice', 'Double tap ignored');
    await app.pressView('player-option', { text: 'Sam' });
  }

  async function recordSinBin(): Promise<void> {
    await suspendUntil(KICK_OFF_MS + 8 * MINUTE_MS);
    await app.pressViews('action-yellow', 'sin-bin-home');
    await app.pressView('player-option', { text: 'José' });
    expectSinBinAlert('16:38:01');
  }

  async function correctSinBinMinute(): Promise<void> {
    await app.pressView('event-item', { text: 'José' });
    await app.pressViews('event-minute', 'digit-6', 'digit-save');
    expectSinBinAlert('16:35:01');
  }

  async function changeWallTime(): Promise<void> {
    await suspendUntil(KICK_OFF_MS + 10 * MINUTE_MS);
    clock.shiftWallTime(-60 * MINUTE_MS);
    await app.advanceTime(30.5 * SECOND_MS);
    expectText('live-clock', '10:30');
    expectSinBinAlert('15:35:01');
  }

  async function relaunchAfterForceStop(): Promise<void> {
    app.killProcess();
    pendingAlerts.clear();
    clock.advanceTime(2 * MINUTE_MS);
    await launchAndResume();
    expectText('live-clock', '12:30');
    expectText('live-score-home', '1');
    assert.match(app.getTexts('sin-bin-countdown').join(), /02:30/);
    expectSinBinAlert('15:35:01');
  }

  function expectStoredRows(): void {
    assert.deepEqual(
      selectRows(
        'SELECT homeName, awayName, status, ending, homeScore, awayScore FROM matches ORDER BY rowid',
      ),
      [
        ['Riverside', 'Rovers', 'finished', 'shootout', 0, 0],
        ['Riverside', 'Rovers', 'finished', 'endedEarly', 2, 0],
        ['Rose & Crown', 'Athletic', 'live', null, null, null],
      ],
    );
    assert.deepEqual(
      selectRows(
        'SELECT period, startedAt, endedAt FROM period_runs WHERE matchId = ?',
        matchId,
      ),
      [['1H', KICK_OFF_MS, null]],
    );
    assert.deepEqual(
      selectRows(
        'SELECT team, players FROM rosters WHERE matchId = ? ORDER BY team',
        matchId,
      ),
      [
        ['away', '[]'],
        ['home', '["#7 Sam Lee","#9 José Núñez","#10 Kim O\'Neill"]'],
      ],
    );
    assert.deepEqual(
      selectRows(
        'SELECT type, team, player, matchMinute, isMinuteManual, at FROM events WHERE matchId = ? ORDER BY seq',
        matchId,
      ),
      [
        ['goal', 'home', '#7 Sam Lee', 4, 0, KICK_OFF_MS + 3 * MINUTE_MS],
        ['sinBin', 'home', '#9 José Núñez', 6, 1, KICK_OFF_MS + 5 * MINUTE_MS],
      ],
    );
    const eventId = `${matchId}:2`;
    assert.deepEqual(
      selectRows(
        'SELECT endsAt, notificationId, returned FROM sin_bins WHERE eventId = ?',
        eventId,
      ),
      [[KICK_OFF_MS + 15 * MINUTE_MS, eventId, 0]],
    );
  }

  async function finishMatch(): Promise<void> {
    await app.pressViews(
      'live-options',
      'option-finish-match',
      'confirm-accept',
    );
    assert.deepEqual([...pendingAlerts.keys()], []);
    await app.pressViews('full-time-copy', 'full-time-done', 'home-history');
    assert.match(device.clipboardText, /Rose & Crown 1–0 Athletic/);
    assert.equal(app.getTexts('history-item').length, 3);
    app.killProcess();
  }

  // Metro's inline requires defer the form packages until a form opens.
  assert.deepEqual(await listFormPackages(resumeFixtureMatch), []);
  assert.deepEqual(await listFormPackages(startNewMatch), FORM_PACKAGES);
  await recordGoalWithDoubleTap();
  await recordSinBin();
  await correctSinBinMinute();
  await changeWallTime();
  await relaunchAfterForceStop();
  expectStoredRows();
  await finishMatch();
}
