import { playScript } from '@test/matchScript';
import { getSettingLocks } from './lockedRules';

const RULES = { tieBreak: 'extraTimeThenPens', sinBinEnabled: true };

function createLocks(reason, ...names) {
  return Object.fromEntries(names.map(name => [name, reason]));
}

const PERIOD_LOCK = createLocks('The first period is over.', 'periodCount');

test.each([
  ['goal home, correctClock 1:00', {}, {}],
  ['periodEnd, periodStart', {}, PERIOD_LOCK],
  ['endPeriods 2', {}, PERIOD_LOCK],
  [
    'endPeriods 2, periodStart',
    {},
    {
      ...PERIOD_LOCK,
      ...createLocks(
        'Extra time has started.',
        'extraTime',
        'extraTimePeriodCount',
        'etHalfMin',
        'goldenGoal',
      ),
    },
  ],
  ['endPeriods 2', { tieBreak: 'pens' }, PERIOD_LOCK],
  [
    'endPeriods 2, kicks 1',
    { tieBreak: 'pens' },
    {
      ...PERIOD_LOCK,
      ...createLocks(
        'The shootout has started.',
        'extraTime',
        'shootout',
        'shootoutKickCount',
      ),
    },
  ],
  [
    'sinBin home',
    {},
    createLocks(
      'A sin bin is recorded.',
      'sinBinEnabled',
      'sinBinMin',
      'sinBinUsesPlayingTime',
      'sinBinCountsAsYellow',
    ),
  ],
  ['sinBin home, undo', {}, {}],
  [
    'stoppageStart, periodEnd, periodStart',
    {},
    {
      ...PERIOD_LOCK,
      ...createLocks('A stoppage is recorded.', 'clockStopsForStoppage'),
    },
  ],
])(
  '"%s" with %j locks only what it has fixed',
  (script, rules, expectedLocks) => {
    expect(
      getSettingLocks(playScript(script, { ...RULES, ...rules }).getMatch()),
    ).toEqual(expectedLocks);
  },
);

test('after the match, that is the reason for every lock', () => {
  const locks = getSettingLocks(playScript('endPeriods 2').getMatch());
  expect(new Set(Object.values(locks))).toEqual(
    new Set(['The match is over.']),
  );
});

test.each([
  ['periodEnd', { periodCount: 4 }, 'settingLocked'],
  ['endPeriods 2', { tieBreak: 'none' }, 'committed'],
  ['endPeriods 3', { tieBreak: 'pens' }, 'settingLocked'],
  ['endPeriods 3', { tieBreak: 'extraTime' }, 'committed'],
  ['endPeriods 4, kicks 1', { tieBreak: 'extraTime' }, 'settingLocked'],
  ['finish', { halfLengthMin: 30 }, 'settingLocked'],
  ['subOut home, subOut away, subOut home', { subLimit: 2 }, 'committed'],
  [
    'subOut home, subOut away, subOut home',
    { subLimit: 1 },
    'substitutionLimit',
  ],
  [
    'endPeriods 2, subOut home',
    { subLimit: 0, extraTimeSubstitutionCount: 1 },
    'committed',
  ],
  [
    'endPeriods 2, subOut home',
    { subLimit: 0, extraTimeSubstitutionCount: 1, tieBreak: 'pens' },
    'substitutionLimit',
  ],
])('after "%s", editing %j is %s', (script, rules, expectedResult) => {
  const result = playScript(script, RULES).editMatch(rules);
  expect(result.reason ?? result).toBe(expectedResult);
});
