import { attemptStep, continueScript, playScript } from '@test/matchScript';
import { getKickingTeam } from '../rules/shootout';

describe('Edit match', () => {
  test.each([
    [
      { halfLengthMin: 30 },
      '+32:00, goal home, periodEnd, red home, periodStart, +10:05, goal home',
      ['goal 30+3', 'red HT', 'goal 41'],
      '2H',
    ],
    [{ periodCount: 4 }, '+10:05, goal home', ['goal 11'], 'Q1'],
    [
      { halfLengthMin: 30 },
      'endPeriods 3, periodStart, +10:05, corner home, periodEnd, add PENS red home',
      ['corner 86', 'red PENS'],
      'PENS',
    ],
    [
      { tieBreak: 'extraTime' },
      'endPeriods 3, periodStart, +10:05, periodEnd, add PENS red home',
      ['red FT'],
      'ET2',
    ],
  ])(
    'with %j after "%s" gives %j in %s',
    (rules, script, expectedEvents, expectedPeriod) => {
      const driver = playScript(script, {
        halfLengthMin: 35,
        tieBreak: 'extraTimeThenPens',
      });
      expect(driver.editMatch(rules)).toBe('committed');
      driver.relaunchStore();
      expect(driver.listTeamEvents()).toEqual(expectedEvents);
      expect(driver.getMatch().currentPeriod).toBe(expectedPeriod);
      expect(driver.getClockText()).toBe('10:05');
    },
  );

  test('changes names, colours and rosters after the match', () => {
    const driver = playScript('endPeriods 2');
    const teams = {
      homeName: 'Reds',
      awayName: 'Whites',
      kitColors: { home: 'red', away: 'white' },
      rosters: { home: ['Sam'], away: ['Kim'] },
    };
    driver.editMatch({}, teams);
    driver.relaunchStore();
    expect(driver.getMatch().record).toMatchObject(teams);
  });

  test.each([
    [[], '7', ['#7 Sam Lee'], '#7 Sam Lee'],
    [[], 'sam lee', ['#7 Sam Lee'], '#7 Sam Lee'],
    [[], 'Lee', ['#7 Sam Lee'], 'Lee'],
    [[], '7', ['#7 Sam Lee', '#7 Kim'], '#7'],
    [['Jose'], 'Jose', ['José'], 'José'],
    [['Lee'], 'Lee', ['Sam Lee', 'Kim Lee'], 'Lee'],
    [['Lee', 'Sam Lee'], 'Lee', ['Sam Lee'], 'Lee'],
    [['Sam'], 'Sam', [], 'Sam'],
  ])(
    'with the roster %j, a scorer %j and the new roster %j gives %j',
    (roster, text, nextRoster, expectedLabel) => {
      const driver = playScript(
        `goal home ${text}`,
        {},
        { rosters: { home: roster, away: [] } },
      );
      driver.editMatch({}, { rosters: { home: nextRoster, away: [] } });
      expect(driver.getLastEvent().player).toBe(expectedLabel);
    },
  );

  test("relabels each of that side's players, and warns of a second yellow", () => {
    const driver = playScript(
      'goal away 7, setGoalType 1 ownGoal, goal away 7, subOut home >7, yellow home 7, yellow home Sam',
    );
    driver.editMatch({}, { rosters: { home: ['#7 Sam'], away: [] } });
    expect(driver.getMatch().record.events).toMatchObject([
      { player: '#7 Sam' },
      { player: '#7' },
      { player: null, playerIn: '#7 Sam' },
      { player: '#7 Sam', type: 'yellow' },
      { player: '#7 Sam', type: 'secondYellowRed' },
    ]);
    expect(driver.store.getState().lastChange.secondCaution.seq).toBe(5);
  });
});

describe('the first team of a shootout', () => {
  test('is Home by default, and changing it swaps only the kicks', () => {
    const driver = playScript('corner home, endPeriods 2', {
      tieBreak: 'pens',
    });
    expect(getKickingTeam(driver.getMatch())).toBe('home');
    continueScript(driver, 'setFirstTeam away, relaunch');
    expect(getKickingTeam(driver.getMatch())).toBe('away');
    continueScript(
      driver,
      'setFirstTeam home, kicks 10 1, setFirstTeam away, relaunch',
    );
    const match = driver.getMatch();
    expect(match.shootout.score).toEqual({ home: 0, away: 2 });
    expect(getKickingTeam(match)).toBe('home');
    expect(match.record.events[0].team).toBe('home');
  });

  test.each([
    ['periodEnd', 'away'],
    ['endPeriods 2, kicks 1', 'home'],
  ])('after "%s" cannot be set to %s', (script, team) => {
    expect(
      attemptStep(
        playScript(script, { tieBreak: 'pens' }),
        `setFirstTeam ${team}`,
      ),
    ).toBe('actionUnavailable');
  });
});
