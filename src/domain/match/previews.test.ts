import { startTestMatch } from '@test/createMatchDriver';
import {
  needsUndoConfirmation,
  previewPeriodEnd,
  previewUndo,
} from './previews';

function isConfirmationNeeded(driver) {
  return needsUndoConfirmation(
    driver.getMatch(),
    driver.services.clock.getNowMs(),
  );
}

test.each([
  [[], 0, {}, false],
  [['periodEnd'], 0, {}, true],
  [['periodEnd', 'periodStart'], 0, {}, true],
  [['matchTermination'], 0, {}, true],
  [['stoppageStart'], 60, {}, false],
  [['stoppageStart'], 61, {}, true],
  [['stoppageStart'], 600, { clockStopsForStoppage: false }, false],
  [['stoppageStart', 'stoppageEnd'], 60, {}, false],
  [['stoppageStart', 'stoppageEnd'], 61, {}, true],
])(
  'whether Undo confirms after %j and %i s with %j is %s',
  (types, seconds, rules, isExpected) => {
    const driver = startTestMatch(rules);
    types.forEach(driver.saveTimingEvent);
    driver.advanceClock(0, seconds);
    expect(isConfirmationNeeded(driver)).toBe(isExpected);
  },
);

test.each([
  ['a corner', false, driver => driver.saveTeamEvent('corner', 'home')],
  ['a correction', false, driver => driver.correctClock(1)],
  ['a golden goal', true, driver => driver.saveTeamEvent('goal', 'home')],
])('whether Undo of %s confirms is %s', (_, isExpected, saveEvent) => {
  const driver = startTestMatch({ tieBreak: 'extraTime', goldenGoal: true });
  driver.endPeriods(2);
  driver.saveTimingEvent('periodStart');
  saveEvent(driver);
  expect(isConfirmationNeeded(driver)).toBe(isExpected);
});

test('a preview equals the state that the action then publishes', () => {
  const driver = startTestMatch();
  driver.advanceClock(45);
  const endedMatch = previewPeriodEnd(
    driver.getMatch(),
    driver.services.clock.getNowMs(),
  );
  driver.saveTimingEvent('periodEnd');
  expect(driver.getMatch()).toEqual(endedMatch);

  const undoneMatch = previewUndo(driver.getMatch());
  driver.store.actions.undoLastEvent();
  expect(driver.getMatch()).toEqual(undoneMatch);
});
