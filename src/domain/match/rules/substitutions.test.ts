import { attemptStep, continueScript, playScript } from '@test/matchScript';
import { getPositionAt } from '../timeline/positions';
import { getAvailableActions } from './availableActions';
import {
  countRemainingSubstitutions,
  countSubstitutions,
  countWindows,
  exceedsWindowLimit,
  getMinimumSubLimit,
  getWindowLimit,
} from './substitutions';

const SUB = 'subOut home';

/** Attempts 25 home substitutions and returns how many were saved. */
function exhaustSubstitutions(driver) {
  return Array.from({ length: 25 }, () => attemptStep(driver, SUB)).filter(
    result => result === 'committed',
  ).length;
}

describe('the limit', () => {
  test.each([
    [{ subLimit: 0 }, 0],
    [{ subLimit: 20 }, 20],
    [{ subLimit: null }, 25],
    [{ subLimit: 3, rollingSubs: true }, 3],
  ])('of %j allows %i of 25 substitutions', (rules, expectedCount) => {
    expect(exhaustSubstitutions(playScript('', rules))).toBe(expectedCount);
  });

  test('applies to each team separately', () => {
    const match = playScript(`${SUB}, ${SUB}, ${SUB}, subOut away`, {
      subLimit: 3,
    }).getMatch();
    expect(countSubstitutions(match, 'home')).toBe(3);
    expect(getMinimumSubLimit(match)).toBe(3);
    expect(countRemainingSubstitutions(match, 'away')).toBe(2);
    expect(getAvailableActions(match).subOut).toEqual({
      home: false,
      away: true,
    });
  });

  test('is freed by one Undo, which removes both players', () => {
    const { record } = playScript(`${SUB} Sam>Kim, undo, ${SUB} Sam>Kim`, {
      subLimit: 1,
    }).getMatch();
    expect(record.events).toMatchObject([
      { type: 'subOut', player: 'Sam', playerIn: 'Kim' },
    ]);
  });

  test.each([
    ['periodEnd, periodStart', 0],
    ['endPeriods 2', 2],
    ['endPeriods 2, periodStart', 2],
    ['endPeriods 3', 2],
    ['endPeriods 3, periodStart', 2],
  ])(
    'with 2 extra-time substitutes rises after "%s" by %i',
    (script, expectedCount) => {
      const driver = playScript(`${SUB}, ${script}`, {
        subLimit: 1,
        tieBreak: 'extraTime',
        extraTimeSubstitutionCount: 2,
      });
      expect(exhaustSubstitutions(driver)).toBe(expectedCount);
      continueScript(driver, 'finish');
      expect(countRemainingSubstitutions(driver.getMatch(), 'home')).toBe(0);
    },
  );

  // Moving the end of 2H takes Home's extra-time substitution into regulation.
  const EXCESS = `${SUB}, endPeriods 2, +1:00, ${SUB}, +1:00, setEnd 2H 2:00`;

  test.each([
    [SUB, `add 1 ${SUB}`, 'substitutionLimit'],
    [`${SUB}, subOut away`, 'setTeam 2 home', 'substitutionLimit'],
    [SUB, 'setTeam 1 away', 'committed'],
    [`${SUB}, endPeriods 3`, `add 80 ${SUB}`, 'substitutionLimit'],
    [`${SUB}, endPeriods 3`, `add HT ${SUB}`, 'substitutionLimit'],
    [`${SUB}, endPeriods 3`, `add Break ${SUB}`, 'committed'],
    [`${SUB}, endPeriods 3`, `add 95 ${SUB}`, 'committed'],
    [`${SUB}, endPeriods 2, ${SUB}`, 'setPosition 5 80', 'substitutionLimit'],
    [
      `${SUB}, periodEnd, periodStart, +50:00, subOut away, setEnd 2H 45:00, setTeam 4 home`,
      'undo',
      'committed',
    ],
    [EXCESS, 'setPlayer 1 player Sam', 'committed'],
    [`${EXCESS}, add 1 subOut away`, 'add 2 subOut away', 'substitutionLimit'],
  ])(
    'of 1, plus 1 in extra time: after "%s", "%s" is %s',
    (script, step, expectedResult) => {
      const driver = playScript(script, {
        subLimit: 1,
        tieBreak: 'extraTime',
        extraTimeSubstitutionCount: 1,
      });
      expect(attemptStep(driver, step)).toBe(expectedResult);
    },
  );
});

test.each([
  ['subOut away, +5:00', '0/1', false],
  [`${SUB}, +1:59`, '1/1', false],
  [`${SUB}, +1:00, ${SUB}, +1:00`, '1/1', true],
  [`${SUB}, +5:00, periodEnd`, '1/1', false],
  [`periodEnd, ${SUB}, periodStart, +5:00`, '0/1', false],
  [`+45:00, ${SUB}, periodEnd, periodStart`, '1/1', true],
  [`${SUB}, endPeriods 2, periodStart`, '1/2', false],
  [`${SUB}, endPeriods 2, periodStart, ${SUB}, +2:00`, '2/2', true],
])(
  'after "%s" the windows read %s, and whether the next is flagged is %s',
  (script, expectedText, isExpected) => {
    const driver = playScript(script, {
      substitutionWindowLimit: 1,
      tieBreak: 'extraTime',
    });
    const match = driver.getMatch();
    const position = getPositionAt(match, {
      type: 'subOut',
      at: driver.getNowMs(),
    });
    expect(`${countWindows(match, 'home')}/${getWindowLimit(match)}`).toBe(
      expectedText,
    );
    expect(exceedsWindowLimit(match, { ...position, team: 'home' })).toBe(
      isExpected,
    );
    continueScript(driver, SUB);
    expect(exceedsWindowLimit(driver.getMatch(), driver.getLastEvent())).toBe(
      isExpected,
    );
  },
);

test('without a window limit no substitution is flagged', () => {
  const driver = playScript(`${SUB}, +5:00, ${SUB}`);
  expect(exceedsWindowLimit(driver.getMatch(), driver.getLastEvent())).toBe(
    false,
  );
});
