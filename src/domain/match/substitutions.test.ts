import { startTestMatch } from '@test/createMatchDriver';
import { getAvailableActions } from './availableActions';
import { countRemainingSubstitutions } from './substitutions';

/** Attempts 25 home substitutions and returns how many were saved. */
function exhaustSubstitutions(driver) {
  return Array.from({ length: 25 }, () =>
    driver.saveTeamEvent('subOut', 'home'),
  ).filter(result => result === 'committed').length;
}

describe('the limit', () => {
  test.each([
    [{ subLimit: 0 }, 0],
    [{ subLimit: 20 }, 20],
    [{ subLimit: null }, 25],
    [{ subLimit: 3, rollingSubs: true }, 3],
  ])('of %j allows %i of 25 substitutions', (rules, expectedCount) => {
    expect(exhaustSubstitutions(startTestMatch(rules))).toBe(expectedCount);
  });

  test('applies to each team separately', () => {
    const driver = startTestMatch({ subLimit: 3 });
    exhaustSubstitutions(driver);
    driver.saveTeamEvent('subOut', 'away');
    const match = driver.getMatch();
    expect(match.substitutionCounts).toEqual({ home: 3, away: 1 });
    expect(getAvailableActions(match).subOut).toEqual({
      home: false,
      away: true,
    });
    expect(countRemainingSubstitutions(match, 'away')).toBe(2);
  });

  test('is freed by one Undo, which removes both players', () => {
    const driver = startTestMatch({ subLimit: 1 });
    driver.saveTeamEvent('subOut', 'home', 'Sam', 'Kim');
    driver.store.actions.undoLastEvent();
    expect(driver.saveTeamEvent('subOut', 'home', 'Sam', 'Kim')).toBe(
      'committed',
    );
    expect(driver.getMatch().record.events).toMatchObject([
      { type: 'subOut', player: 'Sam', playerIn: 'Kim' },
    ]);
  });

  test.each([
    ['2H', 1, true, 0],
    ['the break before extra time', 2, false, 2],
    ['ET1', 2, true, 2],
    ['the break in extra time', 3, false, 2],
    ['ET2', 3, true, 2],
  ])(
    'with 2 extra-time substitutes, in %s',
    (_, endedCount, startsPeriod, expectedCount) => {
      const driver = startTestMatch({
        subLimit: 3,
        tieBreak: 'extraTime',
        extraTimeSubstitutionCount: 2,
      });
      expect(exhaustSubstitutions(driver)).toBe(3);
      driver.endPeriods(endedCount);
      if (startsPeriod) {
        driver.saveTimingEvent('periodStart');
      }
      expect(exhaustSubstitutions(driver)).toBe(expectedCount);
      driver.saveTimingEvent('matchTermination');
      expect(countRemainingSubstitutions(driver.getMatch(), 'home')).toBe(0);
    },
  );
});

describe('eligibility', () => {
  /** Saves `off>on` pairs, in which a side can be empty; returns the results. */
  function saveSubstitutions(driver, pairs, team = 'home') {
    return pairs
      .split(' ')
      .map(pair => driver.saveTeamEvent('subOut', team, ...pair.split('>')));
  }

  test.each([
    ['Sam>Kim Kim>Lee', 'committed', 'committed'],
    ['Sam>Kim Lee>SAM', 'cannotReturn', 'committed'],
    ['Sam>Kim SAM>Lee', 'alreadyOff', 'alreadyOff'],
    ['Sam>Kim Lee>KIM', 'alreadyOn', 'alreadyOn'],
    ['Sam>SAM', 'replacesSelf', 'replacesSelf'],
    ['Sam>Kim > Sam>Lee', 'alreadyOff', 'committed'],
    ['Sam>Kim Jo> Lee>Kim', 'alreadyOn', 'committed'],
    ['Sam>Kim >Jo Lee>Jo', 'alreadyOn', 'committed'],
    ['> Sam>Kim Sam>Lee', 'alreadyOff', 'alreadyOff'],
  ])(
    'the last of "%s" is %s, and with rollingSubs %s',
    (pairs, ...expectedResults) => {
      const results = [false, true].map(rollingSubs =>
        saveSubstitutions(startTestMatch({ rollingSubs }), pairs).at(-1),
      );
      expect(results).toEqual(expectedResults);
    },
  );

  test("ignores the other team's substitutions", () => {
    const driver = startTestMatch({ rollingSubs: true });
    saveSubstitutions(driver, 'Sam>Kim');
    expect(saveSubstitutions(driver, 'Sam>Kim >', 'away')).toEqual([
      'committed',
      'committed',
    ]);
    expect(saveSubstitutions(driver, 'Sam>Lee')).toEqual(['alreadyOff']);
  });

  test.each([
    [1, 'player', 'Sam', 'committed'],
    [3, 'player', 'Sam', 'alreadyOff'],
    [1, 'playerIn', 'Sam', 'committed'],
    [3, 'playerIn', 'Sam', 'cannotReturn'],
    [2, 'player', 'Kim', 'replacesSelf'],
  ])(
    'is judged at seq %i, where %s %s is %s',
    (seq, field, name, expectedResult) => {
      const driver = startTestMatch();
      saveSubstitutions(driver, '> Sam>Kim >');
      expect(driver.store.actions.namePlayer({ seq, field, name })).toBe(
        expectedResult,
      );
    },
  );
});
