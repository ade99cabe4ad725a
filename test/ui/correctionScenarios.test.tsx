import { startTestMatch } from '@test/createMatchDriver';
import { dumpTables } from '@test/dumpTables';
import {
  advanceClock,
  expectAbsent,
  expectEvents,
  expectScore,
  expectText,
  getEventRow,
  loadStoredMatch,
  pressElements,
  relaunchApp,
  resumeMatch,
  saveDigits,
} from '@test/ui/renderApp';

async function addEvent(type: string, team: string, minute: string) {
  await pressElements(
    'live-options',
    'option-add-event',
    `event-type-${type}`,
    `team-${team}`,
  );
  await saveDigits(minute);
}

function playToMinute60(driver) {
  driver.advanceClock(45);
  driver.endPeriods(1);
  driver.saveTimingEvent('periodStart');
  driver.advanceClock(14);
}

function startExtraTimeLevel() {
  const driver = startTestMatch({ tieBreak: 'extraTime' });
  driver.saveTeamEvent('goal', 'home', 'Sam');
  driver.saveTeamEvent('goal', 'away', 'Lee');
  driver.endPeriods(2);
  driver.saveTimingEvent('periodStart');
  driver.advanceClock(1, 30);
  return driver;
}

test("changing an early goal's team changes no minute", async () => {
  const driver = startTestMatch();
  for (const type of ['goal', 'corner', 'yellow', 'subOut']) {
    driver.advanceClock(11);
    driver.saveTeamEvent(type, 'home');
  }
  await resumeMatch(driver);
  await pressElements(
    getEventRow(/Goal/),
    'event-edit',
    'team-away',
    'event-done',
  );
  expectScore(0, 1);
  expectEvents(/^45'/, /^34'/, /^23'/, /^12'.*Rovers/);
  expectText('restore-row', "Team changed: Goal 12' for Rovers");
});

test('a goal added in 1H is listed there, and Undo removes it', async () => {
  const driver = startTestMatch();
  playToMinute60(driver);
  await resumeMatch(driver);
  await addEvent('goal', 'away', '23');
  await pressElements('player-skip');
  expectText('event-list', /2H started.*Half time · 0–1.*23'.*Goal/);
  await pressElements('action-undo');
  expectEvents();
  expectText('live-period', "2H · 60'");
});

test('adding and deleting an earlier yellow reclassifies the later one', async () => {
  const driver = startTestMatch();
  playToMinute60(driver);
  driver.saveTeamEvent('yellow', 'home', 'Sam');
  await resumeMatch(driver);
  await addEvent('yellow', 'home', '20');
  await pressElements('player-option');
  expectEvents(/^60'.*Second yellow, red/, /^20'.*Yellow/);
  expectText('toast', 'Sam is sent off.');
  await pressElements(getEventRow(/^20'/), 'event-delete');
  expectEvents(/^60'.*Yellow/);
  expectAbsent('toast');
});

test('three Undos and three Put backs restore every table and the alert', async () => {
  const driver = startTestMatch({ sinBinEnabled: true });
  const { notifier, sqlConnection } = driver.services;
  driver.saveTeamEvent('corner', 'home');
  driver.saveTeamEvent('goal', 'home', 'Sam');
  driver.saveTeamEvent('sinBin', 'away', 'Lee');
  await resumeMatch(driver);
  const expectedTables = dumpTables(sqlConnection);
  await pressElements('action-undo', 'action-undo', 'action-undo');
  expectEvents();
  expect(notifier.pendingAlerts.size).toBe(0);
  await pressElements('event-restore', 'event-restore', 'event-restore');
  expectAbsent('event-restore');
  expect(dumpTables(sqlConnection)).toEqual(expectedTables);
  expect(notifier.pendingAlerts.size).toBe(1);
});

describe('an equaliser added from Last match after a relaunch', () => {
  async function addEqualiser(tieBreak) {
    const driver = startTestMatch({ tieBreak });
    playToMinute60(driver);
    driver.saveTeamEvent('goal', 'home');
    await resumeMatch(driver);
    await pressElements('action-period', 'confirm-accept', 'full-time-done');
    await relaunchApp(driver);
    await pressElements('home-last-match');
    await addEvent('goal', 'away', '80');
  }

  test('gives a draw in History without a tie-break', async () => {
    await addEqualiser('none');
    await pressElements('player-skip', 'full-time-done', 'home-history');
    expectText('history-item', '1–1');
    await pressElements('history-item');
    expectText('full-time-result', 'Draw, 1–1');
  });

  test('asks, and then opens Shootout, with penalties', async () => {
    await addEqualiser('pens');
    expectText('sheet', 'This reopens the match.');
    await pressElements('confirm-accept', 'player-skip');
    expectText('shootout-turn', 'Match score 1–1');
  });
});

test('extra time keeps running when a 1H goal is deleted', async () => {
  const driver = startExtraTimeLevel();
  await resumeMatch(driver);
  await pressElements(getEventRow(/Lee/), 'event-delete');
  await advanceClock(driver, 1);
  expectScore(1, 0);
  expectText('live-period', "ET1 · 93'");
});

test('kicks stay stored while an added goal decides the match', async () => {
  const driver = startTestMatch({ tieBreak: 'pens' });
  driver.endPeriods(2);
  [true, false, true, true].forEach(driver.saveKick);
  await resumeMatch(driver);
  await addEvent('goal', 'home', '70');
  expectText('sheet', 'This finishes the match.');
  await pressElements('confirm-accept', 'player-skip');
  expectText('full-time-result', /^Riverside win 1–0$/);
  await pressElements(
    getEventRow(/Goal/),
    'event-edit',
    'event-delete',
    'confirm-accept',
  );
  expectText('shootout-turn', 'Round 3 of 5');
  expect(loadStoredMatch(driver).kicks).toEqual(driver.getMatch().kicks);
});

test('a match abandoned in extra time keeps its score and has no winner', async () => {
  const driver = startExtraTimeLevel();
  driver.saveTeamEvent('goal', 'home');
  await resumeMatch(driver);
  await pressElements('live-options', 'option-finish-match', 'finish-abandon');
  expectText('full-time-result', /^Abandoned at 92'$/);
  await pressElements('full-time-done', 'home-history');
  expectText('history-item', /2–1.*Abandoned at 92'/);
  expect(dumpTables(driver.services.sqlConnection).matches).toMatchObject([
    { winner: null },
  ]);
});
