import { playScript } from '@test/matchScript';
import { describeAttempt, describeChange } from './changeText';

function getLastChange(script) {
  return playScript(script, {
    sinBinEnabled: true,
    tieBreak: 'pens',
  }).store.getState().lastChange;
}

test.each([
  ['periodEnd, periodStart, +10:05, goal away', "Saved: Goal 56' for Rovers"],
  [
    'goal home, setGoalType 1 penalty',
    "Changed: Penalty goal 1' for Riverside",
  ],
  ['goal home, setGoalType 1 ownGoal', "Changed: Own goal 1' for Riverside"],
  [
    'yellow away Sam, yellow away Sam',
    "Changed: Second yellow, red 1' for Rovers",
  ],
  [
    'yellow away Sam, yellow away Sam, setTeam 2 home',
    "Team changed: Yellow 1' for Riverside",
  ],
  ['periodEnd, subOut away', 'Saved: Sub at HT for Rovers'],
  ['finish, add FT red away', 'Added: Red at FT for Rovers'],
  ['corner away', "Saved: Corner 1' for Rovers"],
  ['stoppageStart', "Saved: Stoppage at 1'"],
  ['stoppageStart, setDetails 1 away', "Changed: Stoppage at 1' for Rovers"],
  ['stoppageStart, stoppageEnd', "Saved: End of stoppage at 1'"],
  ['+50:00, setEnd 1H 45:00', 'Time changed: End of 1H'],
  ['periodEnd, periodStart, undo', 'Removed: Start of 2H'],
  ['+5:00, correctClock -1:00', "Time changed: Clock −1 min at 6'"],
  ['setClock 23:40', "Time changed: Clock +23:40 at 1'"],
  ['finish', "Saved: Ended early at 1'"],
  ['abandon', "Saved: Abandoned at 1'"],
  ['endPeriods 2, kicks 1', 'Saved: Penalty scored for Riverside'],
  ['endPeriods 2, kicks 10', 'Saved: Penalty missed for Rovers'],
  ['endPeriods 2, setFirstTeam away', 'Changed: Match settings'],
])('the last change of "%s" reads "%s"', (script, expectedText) => {
  expect(describeChange(getLastChange(script))).toBe(expectedText);
});

test.each([
  ['sinBin away', 'Saved: ', ''],
  ['add 1 sinBin away', 'Added: ', ''],
  ['sinBin away Sam', 'Changed: ', 'Change to '],
  ['sinBin home, setTeam 1 away', 'Team changed: ', 'Change to '],
  ['sinBin away, undo', 'Removed: ', 'Undo of '],
  ['sinBin away, delete 1', 'Removed: ', 'Deleting '],
  [
    'sinBin away, +9:59, markReturned 1',
    'Returned early: ',
    'Early return from ',
  ],
  ['sinBin away, +10:00, markReturned 1', 'Changed: ', 'Change to '],
  ['sinBin away, undo, restore', 'Put back: ', 'Putting back '],
])(
  '"%s" starts with %j if stored, and with %j if not',
  (script, donePrefix, attemptPrefix) => {
    const change = getLastChange(script);
    expect(describeChange(change)).toBe(`${donePrefix}Sin bin 1' for Rovers`);
    expect(describeAttempt(change)).toBe(
      `${attemptPrefix}Sin bin 1' for Rovers`,
    );
  },
);

test('a period is named by its label on screen', () => {
  const driver = playScript(
    'endPeriods 2, periodStart, +20:00, setEnd ET1 15:00',
    { tieBreak: 'extraTime', extraTimePeriodCount: 1 },
  );
  expect(describeAttempt(driver.store.getState().lastChange)).toBe('End of ET');
});
