import { startTestMatch } from '@test/createMatchDriver';
import { getAvailableActions } from './availableActions';

const PLAY = ['goal', 'corner'];
const PLAYERS = ['yellow', 'red', 'sinBin', 'subOut'];
const LIVE = [
  ...PLAY,
  ...PLAYERS,
  'periodEnd',
  'clockCorrection',
  'matchTermination',
];
const BREAK = [...PLAYERS, 'periodStart', 'matchTermination'];
const COMMANDS = [
  ...[...PLAY, ...PLAYERS].map(type => ({ type, team: 'home' })),
  ...[
    'stoppageStart',
    'stoppageEnd',
    'periodStart',
    'periodEnd',
    'matchTermination',
  ].map(type => ({ type })),
  { type: 'clockCorrection', correctionMs: 60_000 },
  { type: 'penalty', scored: true },
];

test.each([
  ['play', () => {}, [...LIVE, 'stoppageStart']],
  [
    'a stoppage',
    driver => driver.saveTimingEvent('stoppageStart'),
    [...LIVE, 'stoppageEnd'],
  ],
  ['half time', driver => driver.endPeriods(1), [...BREAK, ...PLAY]],
  ['the break before extra time', driver => driver.endPeriods(2), BREAK],
  [
    'the break in extra time',
    driver => driver.endPeriods(3),
    [...BREAK, ...PLAY],
  ],
  [
    'the shootout',
    driver => driver.endPeriods(4),
    ['penalty', 'matchTermination'],
  ],
  ['full time', driver => driver.saveTimingEvent('matchTermination'), []],
])(
  '%s offers and accepts exactly its events',
  (_, prepareState, expectedTypes) => {
    const driver = startTestMatch({
      tieBreak: 'extraTimeThenPens',
      sinBinEnabled: true,
    });
    prepareState(driver);
    const { saveEvent, undoLastEvent } = driver.store.actions;
    const actions = getAvailableActions(driver.getMatch());
    const at = driver.services.clock.getNowMs();

    for (const command of COMMANDS) {
      const { type } = command;
      const isOffered = type === 'subOut' ? actions.subOut.home : actions[type];
      const isAccepted = saveEvent({ ...command, at }) === 'committed';
      const isExpected = expectedTypes.includes(type);
      expect([type, isOffered, isAccepted]).toEqual([
        type,
        isExpected,
        isExpected,
      ]);
      if (isAccepted) {
        undoLastEvent();
      }
    }
  },
);

test('a sin bin is refused if the format has none', () => {
  const driver = startTestMatch({ sinBinEnabled: false });
  expect(driver.saveTeamEvent('sinBin', 'home')).toBe('actionUnavailable');
});

test('Undo is unavailable until the first event', () => {
  const driver = startTestMatch();
  expect(getAvailableActions(driver.getMatch()).undo).toBe(false);
  expect(driver.store.actions.undoLastEvent()).toBe('actionUnavailable');
  driver.saveTeamEvent('corner', 'home');
  expect(getAvailableActions(driver.getMatch()).undo).toBe(true);
});
