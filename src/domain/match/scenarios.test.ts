import { formatClock } from '@domain/duration';
import { dumpTables } from '@test/dumpTables';
import { flushPromises } from '@test/flushPromises';
import { continueScript, playScript } from '@test/matchScript';
import { needsConfirmation } from './events/needsConfirmation';
import {
  describeEnding,
  describeResult,
  formatScore,
  getMatchResult,
} from './report/result';
import { getScoreAt } from './report/statistics';
import { listDismissals } from './rules/cards';
import { resolveEventPlayer } from './rules/knownPlayers';
import { getRemainingMs } from './rules/sinBins';
import { countWindows, exceedsWindowLimit } from './rules/substitutions';
import { findMissedRestart } from './timeline/missedRestart';
import { readClock } from './timeline/readClock';

function getResultText(driver) {
  const match = driver.getMatch();
  return describeResult(match.record, getMatchResult(match));
}

function listHistoryResults({ store }) {
  store.actions.loadFirstHistoryPage();
  return store.getState().history.matches.map(({ result }) => result);
}

function getCountdownText(driver) {
  return formatClock(
    getRemainingMs(driver.getMatch().sinBins[0], driver.getNowMs()),
  );
}

/** Returns the wall time left until each pending alert. */
async function listAlertDelays({ services: { notifier, clock } }) {
  await flushPromises();
  return Array.from(notifier.pendingAlerts.values(), ({ firesAtMs }) =>
    formatClock(firesAtMs - clock.getWallTimeMs()),
  );
}

function listCandidates(driver, text) {
  return resolveEventPlayer(
    driver.getMatch().record,
    driver.getLastEvent(),
    'player',
    text,
  ).candidateLabels;
}

describe('corrections', () => {
  test("changing an early goal's team changes no minute", () => {
    const driver = playScript(
      '+11:00, goal home, +2:00, corner home, +2:00, yellow home, +2:00, subOut home, setTeam 1 away',
    );
    expect(formatScore(driver.getMatch().score)).toBe('0–1');
    expect(driver.listMinuteLabels()).toEqual(['12', '14', '16', '18']);
  });

  test('a goal added to 1H counts at half time, and Undo removes it', () => {
    const driver = playScript(
      '+45:00, periodEnd, periodStart, +14:00, add 23 goal away',
    );
    const match = driver.getMatch();
    expect(match.orderedEvents[0]).toMatchObject({
      type: 'goal',
      period: '1H',
    });
    expect(formatScore(getScoreAt(match, match.periodRuns[0].endEvent))).toBe(
      '0–1',
    );
    continueScript(driver, 'undo');
    expect(driver.listEventTypes()).toEqual(['periodEnd', 'periodStart']);
  });

  test('an earlier yellow makes the later one a red until it is deleted', () => {
    const driver = playScript(
      '+45:00, periodEnd, periodStart, +14:00, yellow home Sam, add 20 yellow home Sam',
    );
    expect(driver.listTeamEvents()).toEqual([
      'yellow 20',
      'secondYellowRed 60',
    ]);
    expect(driver.store.getState().lastChange.secondCaution.matchMinute).toBe(
      60,
    );
    continueScript(driver, 'delete 4');
    expect(driver.listTeamEvents()).toEqual(['yellow 60']);
  });

  test('three Put backs restore every table and the alert', async () => {
    const driver = playScript('corner home, goal home, sinBin home Sam', {
      sinBinEnabled: true,
    });
    const tables = dumpTables(driver.services.sqlConnection);
    await flushPromises();
    continueScript(driver, 'undo, undo, undo');
    expect(await listAlertDelays(driver)).toEqual([]);
    continueScript(driver, 'restore, restore, restore');
    expect(dumpTables(driver.services.sqlConnection)).toEqual(tables);
    expect(await listAlertDelays(driver)).toEqual(['10:00']);
  });

  test.each([
    ['none', false, 'finished', [{ winner: 'draw' }]],
    ['pens', true, 'shootout', []],
  ])(
    'an equaliser is added after a relaunch with tieBreak %s',
    (tieBreak, isConfirmed, status, expectedResults) => {
      const driver = playScript('goal home, endPeriods 2, relaunch', {
        tieBreak,
      });
      const command = {
        name: 'addEvent',
        type: 'goal',
        team: 'away',
        position: driver.getPosition('80'),
      };
      expect(
        needsConfirmation(
          driver.store.actions.previewCommand(command),
          driver.getNowMs(),
        ),
      ).toBe(isConfirmed);
      driver.dispatchCommand(command);
      expect(driver.getMatch().status).toBe(status);
      expect(listHistoryResults(driver)).toMatchObject(expectedResults);
    },
  );

  test('ET1 keeps running when a 1H goal is deleted', () => {
    const driver = playScript(
      'goal home, goal away, endPeriods 2, periodStart, delete 2',
      { tieBreak: 'extraTime' },
    );
    expect(driver.getMatch()).toMatchObject({
      status: 'live',
      currentPeriod: 'ET1',
      score: { home: 1, away: 0 },
    });
  });

  test('kicks survive a 2H goal that is added and then deleted', () => {
    const driver = playScript('endPeriods 2, kicks 11 01', {
      tieBreak: 'pens',
    });
    const match = driver.getMatch();
    continueScript(driver, 'add 80 goal home');
    expect(getResultText(driver)).toBe('Riverside win 1–0');
    expect(listHistoryResults(driver)).toMatchObject([{ shootoutScore: null }]);
    continueScript(driver, 'relaunch, delete 8');
    expect(driver.getMatch()).toEqual(match);
  });

  test('a match abandoned in ET1 keeps its score and has no winner', () => {
    const driver = playScript(
      'goal home, goal away, endPeriods 2, periodStart, goal home, +1:30, abandon',
      { tieBreak: 'extraTime' },
    );
    const [result] = listHistoryResults(driver);
    expect(getResultText(driver)).toBe("Abandoned at 92'");
    expect(describeEnding(driver.getMatch().record, result)).toBe(
      "Abandoned at 92'",
    );
    expect(result).toMatchObject({ winner: null, score: { home: 2, away: 1 } });
  });
});

describe('the clock', () => {
  test('a forgotten stoppage is given 2 min', () => {
    const driver = playScript('+10:00, stoppageStart, +12:00, goal home');
    expect(
      findMissedRestart(driver.getMatch(), driver.getLastEvent().id).seq,
    ).toBe(1);
    continueScript(driver, 'setLength 1 2:00');
    expect(driver.getClockText()).toBe('20:00');
    expect(driver.listTeamEvents()).toEqual(['goal 21']);
    expect(readClock(driver.getMatch(), driver.getNowMs()).stoppageMs).toBe(
      120_000,
    );
  });

  test('2H has already started', () => {
    const driver = playScript(
      '+45:00, periodEnd, +22:00, goal home, setStart 2H 7:00',
    );
    expect(driver.getClockText()).toBe('07:00');
    expect(driver.listTeamEvents()).toEqual(['goal 53']);
  });

  test('1H ended earlier, and Undo returns to half time with the goal', () => {
    const driver = playScript('+70:00, goal home, setEnd 1H 46:00 9:00');
    expect(driver.getMatch().goals).toMatchObject([
      { period: '2H', matchMinute: 55 },
    ]);
    continueScript(driver, 'undo');
    expect(driver.getMatch().status).toBe('halfTime');
    expect(driver.listTeamEvents()).toEqual(['goal 45+2']);
  });

  test("the phone's time goes back 1 h during a sin bin", async () => {
    const driver = playScript('+10:00, sinBin home', { sinBinEnabled: true });
    await flushPromises();
    driver.services.clock.shiftWallTime(-3_600_000);
    continueScript(driver, '+5:00, relaunch');
    await driver.store.actions.refreshAlerts();
    expect(driver.getClockText()).toBe('15:00');
    expect(getCountdownText(driver)).toBe('05:00');
    expect(await listAlertDelays(driver)).toEqual(['05:00']);
  });

  test('the phone reboots for 3 min', () => {
    const driver = playScript('+10:00');
    driver.services.clock.rebootPhone(180_000);
    driver.relaunchStore();
    expect(driver.getClockText()).toBe('13:00');
  });
});

describe('players', () => {
  test('a number and a name identify one roster player', () => {
    const driver = playScript(
      'yellow home 07, yellow home sam lee',
      {},
      { rosters: { home: ['#7 Sam Lee'], away: [] } },
    );
    expect(driver.getLastEvent()).toMatchObject({
      type: 'secondYellowRed',
      player: '#7 Sam Lee',
    });
    expect(listCandidates(driver, 'sam lee')).toEqual([]);
  });

  test('a similar name is another player until the user says Yes', () => {
    const driver = playScript('yellow home De Bruyne, yellow home DeBruyne');
    expect(listCandidates(driver, 'DeBruyne')).toEqual(['De Bruyne']);
    expect(driver.listEventTypes()).toEqual(['yellow', 'yellow']);
    continueScript(driver, 'setPlayer 2 player De Bruyne');
    expect(driver.listEventTypes()).toEqual(['yellow', 'secondYellowRed']);
  });

  test('with rolling substitutions, a player can go off twice', () => {
    const driver = playScript('subOut home A>B, subOut home A>C', {
      rollingSubs: true,
    });
    expect(driver.getMatch().substitutions).toMatchObject([
      { player: 'A', playerIn: 'B' },
      { player: 'A', playerIn: 'C' },
    ]);
  });
});

describe('formats', () => {
  test('03:20 into Q3 of 4 × 10 min is minute 24', () => {
    const driver = playScript('endPeriods 2, periodStart, +3:20, goal home', {
      periodCount: 4,
      halfLengthMin: 10,
    });
    expect(driver.listTeamEvents()).toEqual(['goal 24']);
  });

  test('one period, one golden period and one kick each decide a match', () => {
    const driver = playScript(
      '+12:00, periodEnd, periodStart, +3:00, periodEnd, kicks 10',
      {
        periodCount: 1,
        halfLengthMin: 12,
        tieBreak: 'extraTimeThenPens',
        extraTimePeriodCount: 1,
        etHalfMin: 3,
        goldenGoal: true,
        shootoutKickCount: 1,
      },
    );
    expect(getResultText(driver)).toBe('Riverside win 1–0 on penalties');
  });

  test('a sin bin in playing time alerts once, at 05:00 of 2H', async () => {
    const driver = playScript('+41:00, sinBin home', {
      sinBinEnabled: true,
      sinBinUsesPlayingTime: true,
    });
    await flushPromises();
    continueScript(driver, '+5:00, periodEnd');
    expect(await listAlertDelays(driver)).toEqual([]);
    continueScript(driver, '+15:00, periodStart');
    expect(getCountdownText(driver)).toBe('05:00');
    expect(await listAlertDelays(driver)).toEqual(['05:00']);
    continueScript(driver, '+5:00');
    expect(driver.services.notifier.firedAlerts).toHaveLength(1);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with sinBinCountsAsYellow %s, a sin bin and a yellow send off %i',
    (sinBinCountsAsYellow, expectedCount) => {
      const driver = playScript('sinBin home Sam, yellow home Sam', {
        sinBinEnabled: true,
        sinBinCountsAsYellow,
      });
      expect(listDismissals(driver.getMatch())).toHaveLength(expectedCount);
    },
  );

  test('the fifth substitution is in window 3, and the sixth is flagged', () => {
    const driver = playScript(
      ['+29:00', '+1:00', '+15:00, periodEnd', 'periodStart, +14:00', '+10:00']
        .map(steps => `${steps}, subOut home`)
        .join(', '),
      { subLimit: 6, substitutionWindowLimit: 3 },
    );
    expect(countWindows(driver.getMatch(), 'home')).toBe(3);
    continueScript(driver, '+10:00, subOut home');
    const match = driver.getMatch();
    expect(
      match.substitutions.filter(event => exceedsWindowLimit(match, event)),
    ).toMatchObject([{ matchMinute: 80 }]);
  });
});
