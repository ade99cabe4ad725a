import { playScript } from '@test/matchScript';
import { listMinutePositions, listUntimedPositions } from './positionChoices';

const SECOND_HALF = '+46:30, periodEnd, +15:00, periodStart, +10:05';

test.each([
  [SECOND_HALF, 0, []],
  [SECOND_HALF, 1, ['1']],
  [SECOND_HALF, 45, ['45']],
  [SECOND_HALF, 47, ['45+2', '47']],
  [SECOND_HALF, 48, ['48']],
  [SECOND_HALF, 56, ['56']],
  [SECOND_HALF, 57, []],
  ['+20:00, periodEnd', 45, ['45']],
  ['+20:00, periodEnd, +40:00', 46, []],
  ['endPeriods 2', 90, ['90']],
])('after "%s", a typed %i can be %j', (script, minute, expectedLabels) => {
  const driver = playScript(script);
  expect(
    listMinutePositions(driver.getMatch(), minute, driver.getNowMs()).map(
      driver.getPositionLabel,
    ),
  ).toEqual(expectedLabels);
});

test.each([
  ['', [], []],
  ['periodEnd', ['HT'], []],
  ['periodEnd, periodStart', ['HT'], []],
  ['+5:00, finish', [], ['FT']],
  ['periodEnd, finish', ['HT'], []],
  ['goal home, endPeriods 2', ['HT'], ['FT']],
  ['endPeriods 4', ['HT', 'Break', 'ET HT'], ['PENS']],
  ['endPeriods 4, kicks 10 10 10', ['HT', 'Break', 'ET HT'], ['PENS', 'FT']],
])(
  'after "%s" the breaks are %j, and a card can also be in %j',
  (script, breaks, cardLabels) => {
    const driver = playScript(script, { tieBreak: 'extraTimeThenPens' });
    expect(
      ['goal', 'corner', 'subOut', 'sinBin', 'red'].map(type =>
        listUntimedPositions(driver.getMatch(), type).map(
          driver.getPositionLabel,
        ),
      ),
    ).toEqual([[], [], breaks, breaks, [...breaks, ...cardLabels]]);
  },
);

test.each([
  ['goal', '2H', 57, false],
  ['goal', '2H', 30, false],
  ['goal', '1H', 47, true],
  ['yellow', '1H', 30, true],
  ['yellow', '2H', 56, true],
  ['yellow', 'PENS', 56, false],
])(
  'at 56 minutes, a %s cannot be in %s minute %i with isInBreak %s',
  (type, period, matchMinute, isInBreak) => {
    const driver = playScript(`${SECOND_HALF}, ${type} home`);
    const position = { period, matchMinute, isInBreak };
    expect(
      [
        { name: 'addEvent', type, team: 'home', position },
        {
          name: 'setEventPosition',
          eventId: driver.getLastEvent().id,
          position,
        },
      ].map(command => driver.dispatchCommand(command).reason),
    ).toEqual(['positionUnavailable', 'positionUnavailable']);
  },
);
