import { createMatchSetup } from '@test/createMatchDriver';
import { parseCommand, playScript } from '@test/matchScript';
import { needsConfirmation } from './needsConfirmation';

const RUNNING_CLOCK = { clockStopsForStoppage: false };
const GOLDEN_GOAL = { tieBreak: 'extraTime', goldenGoal: true };
const SHOOTOUT = { tieBreak: 'pens' };
const EXTRA_TIME = 'endPeriods 2, periodStart';

test.each([
  ['corner home', 'undo', {}, false],
  ['periodEnd', 'undo', {}, true],
  ['periodEnd, periodStart', 'undo', {}, true],
  ['finish', 'undo', {}, true],
  ['stoppageStart, +1:00', 'undo', {}, false],
  ['stoppageStart, +1:01', 'undo', {}, true],
  ['stoppageStart, +10:00', 'undo', RUNNING_CLOCK, true],
  ['stoppageStart, +5:00, stoppageEnd, +1:00', 'undo', {}, false],
  ['stoppageStart, stoppageEnd, +1:01', 'undo', {}, true],
  ['stoppageStart, stoppageEnd, +20:00', 'undo', RUNNING_CLOCK, true],
  ['+5:00, correctClock 1:00', 'undo', {}, false],
  ['setClock 23:40', 'undo', {}, true],
  [`${EXTRA_TIME}, goal home`, 'undo', GOLDEN_GOAL, true],
  [
    'endPeriods 3, +0:30, goal home, setStart ET2 0:10',
    'undo',
    GOLDEN_GOAL,
    true,
  ],
  [
    'goal home, goal away, endPeriods 3, delete 2, setPosition 1 91',
    'undo',
    GOLDEN_GOAL,
    true,
  ],
  [`${EXTRA_TIME}, goal home`, 'delete 5', GOLDEN_GOAL, true],
  [`${EXTRA_TIME}, goal home`, 'setTeam 5 away', GOLDEN_GOAL, false],
  [
    `${EXTRA_TIME}, +1:00, goal home, setStart ET1 0:00, +1:00`,
    'setStart ET1 0:30',
    GOLDEN_GOAL,
    false,
  ],
  ['goal home, goal away, endPeriods 2', 'setTeam 1 away', SHOOTOUT, true],
  ['goal home, endPeriods 2', 'delete 1', {}, false],
  ['endPeriods 2, kicks 10 10 11', 'toggleKick 9', SHOOTOUT, true],
  ['endPeriods 2, undo', 'restore', {}, true],
  ['setClock 23:40', 'delete 1', {}, false],
  ['periodEnd, periodStart, +50:00', 'setEnd 2H 46:00', {}, false],
  [
    'periodEnd, periodStart, +55:00, goal home, periodEnd',
    'setEnd 2H 46:00 4:00',
    { tieBreak: 'extraTime' },
    true,
  ],
])(
  'after "%s", whether "%s" with %j asks first is %s',
  (script, step, rules, isExpected) => {
    const driver = playScript(script, rules);
    const transition = driver.store.actions.previewCommand(
      parseCommand(driver, step),
    );
    expect(needsConfirmation(transition, driver.getNowMs())).toBe(isExpected);
  },
);

test('a golden goal is saved without a question', () => {
  const driver = playScript(EXTRA_TIME, GOLDEN_GOAL);
  const at = driver.getNowMs();
  const transition = driver.store.actions.previewCommand({
    name: 'saveEvent',
    type: 'goal',
    team: 'home',
    at,
  });
  expect(needsConfirmation(transition, at)).toBe(false);
});

test.each([
  ['corner home', false],
  ['endPeriods 2', true],
])(
  'after "%s", whether removing the tie-break asks first is %s',
  (script, isExpected) => {
    const driver = playScript(script, SHOOTOUT);
    const transition = driver.store.actions.previewCommand({
      name: 'editMatch',
      setup: createMatchSetup(),
    });
    expect(transition.change).toMatchObject({ kind: 'edited', event: null });
    expect(needsConfirmation(transition, driver.getNowMs())).toBe(isExpected);
  },
);
