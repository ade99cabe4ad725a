import { attemptStep, playScript } from '@test/matchScript';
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
const BREAK = [...PLAYERS, 'periodStart', 'matchTermination', 'undo'];
const STEPS = {
  ...Object.fromEntries(
    [...PLAY, ...PLAYERS].map(type => [type, `${type} home`]),
  ),
  stoppageStart: 'stoppageStart',
  stoppageEnd: 'stoppageEnd',
  periodStart: 'periodStart',
  periodEnd: 'periodEnd',
  matchTermination: 'finish',
  clockCorrection: 'correctClock 1:00',
  penalty: 'kicks 1',
  shootoutOrderChange: 'setFirstTeam away',
  undo: 'undo',
};

test.each([
  ['kick-off', '', [...LIVE, 'stoppageStart']],
  ['play', 'corner home', [...LIVE, 'stoppageStart', 'undo']],
  ['a stoppage', 'stoppageStart', [...LIVE, 'stoppageEnd', 'undo']],
  ['half time', 'stoppageStart, periodEnd', [...BREAK, ...PLAY]],
  ['the break before extra time', 'endPeriods 2', BREAK],
  ['the break in extra time', 'endPeriods 3', [...BREAK, ...PLAY]],
  [
    'the shootout',
    'endPeriods 4',
    ['penalty', 'matchTermination', 'shootoutOrderChange', 'undo'],
  ],
  ['full time', 'finish', ['undo']],
])('%s offers and accepts exactly its actions', (_, script, expectedNames) => {
  const names = Object.keys(STEPS);
  const createDriver = () =>
    playScript(script, { tieBreak: 'extraTimeThenPens', sinBinEnabled: true });
  const actions = getAvailableActions(createDriver().getMatch());
  const offeredNames = names.filter(
    name => actions[name].home ?? actions[name],
  );
  const acceptedNames = names.filter(
    name => attemptStep(createDriver(), STEPS[name]) === 'committed',
  );
  expect(new Set(offeredNames)).toEqual(new Set(expectedNames));
  expect(acceptedNames).toEqual(offeredNames);
});
