import { executeStep, playScript } from '@test/matchScript';
import { createPlayerChecker, listPlayerOptions } from './playerChecks';

const RULES = { sinBinEnabled: true, subLimit: null, tieBreak: 'pens' };
const ROLES = [
  ['goal', 'player'],
  ['yellow', 'player'],
  ['red', 'player'],
  ['sinBin', 'player'],
  ['subOut', 'player'],
  ['subOut', 'playerIn'],
];

/** Names SAM in the event `seq`, and returns `accepts`, `asks` or `refuses`. */
function getVerdict(driver, seq, field) {
  const match = driver.getMatch();
  const event = match.record.events[seq - 1];
  const { refusal, question } = createPlayerChecker(match, event, field)('SAM');
  expect(executeStep(driver, `setPlayer ${seq} ${field} SAM`)).toEqual(
    refusal
      ? { reason: 'playerRefused', label: 'Sam', status: refusal }
      : 'committed',
  );
  if (refusal) {
    return 'refuses';
  }
  return question ? 'asks' : 'accepts';
}

test.each([
  ['yellow home Sam', false, 'accepts accepts accepts accepts accepts accepts'],
  ['red away Sam', false, 'accepts accepts accepts accepts accepts accepts'],
  ['red home Sam', true, 'asks asks asks asks refuses refuses'],
  [
    'yellow home Sam, yellow home Sam',
    false,
    'asks asks asks asks refuses refuses',
  ],
  ['sinBin home Sam', false, 'asks accepts accepts asks asks asks'],
  ['subOut home Sam>Kim', false, 'asks accepts accepts asks refuses refuses'],
  [
    'subOut home Sam>Kim, subOut home',
    false,
    'asks accepts accepts asks refuses refuses',
  ],
  [
    'subOut home Kim>Sam, subOut home Jo',
    false,
    'accepts accepts accepts accepts accepts refuses',
  ],
  [
    'subOut home >Sam, subOut home Sam',
    false,
    'asks accepts accepts asks refuses refuses',
  ],
  [
    'subOut away Sam>Kim',
    false,
    'accepts accepts accepts accepts accepts accepts',
  ],
  [
    'subOut home Sam>Kim',
    true,
    'accepts accepts accepts accepts accepts accepts',
  ],
  [
    'subOut home Kim>Sam',
    true,
    'accepts accepts accepts accepts accepts accepts',
  ],
])(
  'after "%s" with rollingSubs %s, Sam in a goal, yellow, red, sin bin, off and on: %s',
  (script, rollingSubs, expectedVerdicts) => {
    const verdicts = ROLES.map(([type, field]) => {
      const driver = playScript(`${script}, ${type} home`, {
        ...RULES,
        rollingSubs,
      });
      return getVerdict(driver, driver.getLastEvent().seq, field);
    });
    expect(verdicts.join(' ')).toBe(expectedVerdicts);
  },
);

test.each([
  ['yellow home, red home Sam', 1, 'player', 'accepts'],
  ['yellow home, red home Sam', 2, 'player', 'accepts'],
  ['subOut home, subOut home Sam>Kim', 1, 'player', 'accepts'],
  ['subOut home, subOut home Sam>Kim', 1, 'playerIn', 'accepts'],
  ['+9:00, red home Sam, add 5 subOut home', 2, 'player', 'accepts'],
  ['+9:00, subOut home, add 5 red home Sam', 1, 'player', 'refuses'],
  ['red home Sam, goal away, setGoalType 2 ownGoal', 2, 'player', 'asks'],
  ['sinBin home Sam, +9:59, goal home, +5:00', 2, 'player', 'asks'],
  ['sinBin home Sam, +10:00, goal home', 2, 'player', 'accepts'],
  ['sinBin home Sam, markReturned 1, goal home', 2, 'player', 'accepts'],
  ['subOut home Kim', 1, 'playerIn', 'accepts'],
  ['goal home, sinBin home Sam', 1, 'player', 'accepts'],
])(
  'after "%s", for Sam in seq %i as %s the app %s',
  (script, seq, field, expectedVerdict) => {
    expect(getVerdict(playScript(script, RULES), seq, field)).toBe(
      expectedVerdict,
    );
  },
);

test.each([
  [false, 'Sam', 'playerIn'],
  [true, 'Sam', 'playerIn'],
  [true, '>Sam', 'player'],
])(
  'with rollingSubs %s, nobody replaces themselves in "%s"',
  (rollingSubs, players, field) => {
    expect(
      getVerdict(
        playScript(`subOut home ${players}`, { rollingSubs }),
        1,
        field,
      ),
    ).toBe('refuses');
  },
);

describe('the picker', () => {
  function listOptions(script, field, rules?) {
    const rosters = { home: ['A', 'B', 'C', 'D', 'E'], away: ['F'] };
    const driver = playScript(script, { ...RULES, ...rules }, { rosters });
    return listPlayerOptions(driver.getMatch(), driver.getLastEvent(), field);
  }

  test.each([
    ['yellow home A', {}, []],
    ['yellow away A, goal home', {}, []],
    ['yellow home A, goal home', {}, ['cautioned']],
    ['yellow home A, yellow home A, goal home', {}, ['sentOff', 'cautioned']],
    ['sinBin home A, goal home', {}, ['inSinBin']],
    [
      'sinBin home A, goal home',
      { sinBinCountsAsYellow: true },
      ['inSinBin', 'cautioned'],
    ],
    [
      'sinBin home A, periodEnd, +15:00, red home',
      { sinBinUsesPlayingTime: true },
      ['inSinBin'],
    ],
    ['subOut home A, goal home', {}, ['replaced']],
    [
      'subOut home >A, yellow home A, sinBin home A, goal home',
      {},
      ['inSinBin', 'cautioned', 'cameOn'],
    ],
    ['subOut home A, goal home', { rollingSubs: true }, ['off']],
    ['subOut home >A, goal home', { rollingSubs: true }, ['on']],
    ['yellow home A, endPeriods 2, add PENS red home', {}, []],
    [
      'endPeriods 2, add PENS yellow home A, add PENS red home',
      {},
      ['cautioned'],
    ],
  ])('after "%s" with %j marks A as %j', (script, rules, expectedStatuses) => {
    expect(
      listOptions(script, 'player', rules).find(({ label }) => label === 'A')
        .statuses,
    ).toEqual(expectedStatuses);
  });

  test.each([
    ['goal', 'player', true, 'DECAB'],
    ['goal', 'player', false, 'DEABC'],
    ['red', 'player', true, 'BDECA'],
    ['red', 'player', false, 'BDECA'],
    ['subOut', 'player', true, 'DECBA'],
    ['subOut', 'playerIn', true, 'CEDBA'],
    ['subOut', 'playerIn', false, 'EBACD'],
  ])(
    'with A sent off, B in the sin bin and C off for D, orders %s.%s with rollingSubs %s as %s',
    (type, field, rollingSubs, expectedLabels) => {
      const options = listOptions(
        `red home A, sinBin home B, subOut home C>D, ${type} home`,
        field,
        { rollingSubs },
      );
      expect(options.map(({ label }) => label).join('')).toBe(expectedLabels);
    },
  );

  test('offers a player who is off first to come on', () => {
    expect(
      listOptions('subOut home E, subOut home', 'playerIn', {
        rollingSubs: true,
      })[0].label,
    ).toBe('E');
  });
});
