import { formatDuration } from '@domain/duration';
import { START_TIME_MS } from '@test/createFakeClock';
import { playScript } from '@test/matchScript';

test.each([
  [45, '1H', '0:00', '1'],
  [45, '1H', '0:59', '1'],
  [45, '1H', '1:00', '2'],
  [45, '1H', '44:59', '45'],
  [45, '1H', '45:00', '45+1'],
  [45, '1H', '46:30', '45+2'],
  [45, '2H', '10:05', '56'],
  [45, '2H', '45:00', '90+1'],
  [45, 'ET1', '0:00', '91'],
  [45, 'ET1', '15:00', '105+1'],
  [45, 'ET2', '0:00', '106'],
  [45, 'ET2', '16:00', '120+2'],
  [1, '1H', '1:00', '1+1'],
  [20, '2H', '0:00', '21'],
  [60, 'ET2', '14:59', '150'],
])(
  'with %i min halves, a goal in %s at %s is in minute %s',
  (halfLengthMin, period, elapsed, expectedLabel) => {
    const earlierPeriods = 'periodEnd, periodStart, '.repeat(
      ['1H', '2H', 'ET1', 'ET2'].indexOf(period),
    );
    const driver = playScript(`${earlierPeriods}+${elapsed}, goal home`, {
      halfLengthMin,
      tieBreak: 'extraTime',
    });
    expect(driver.getLastEvent().period).toBe(period);
    expect(driver.listTeamEvents()).toEqual([`goal ${expectedLabel}`]);
  },
);

test.each([
  ['yellow', 1, 'HT'],
  ['red', 1, 'HT'],
  ['subOut', 1, 'HT'],
  ['goal', 1, '45+3'],
  ['corner', 1, '45+3'],
  ['yellow', 2, 'Break'],
  ['subOut', 3, 'ET HT'],
  ['goal', 3, '105'],
])(
  'a %s in the break after period %i is labelled %s',
  (type, endedCount, expectedLabel) => {
    const periods = [
      '+47:26, periodEnd',
      '+45:26, periodEnd',
      '+14:26, periodEnd',
    ]
      .slice(0, endedCount)
      .join(', periodStart, ');
    const driver = playScript(`${periods}, +5:00, ${type} home`, {
      tieBreak: 'extraTime',
    });
    expect(driver.listTeamEvents()).toEqual([`${type} ${expectedLabel}`]);
  },
);

const STOPPAGES =
  '+5:30, stoppageStart, +2:00, stoppageEnd, +4:30, stoppageStart, +3:00';

test.each([
  ['+30:00', '23', '22:00'],
  ['+46:00, periodEnd, +15:00, periodStart, +20:00', '56', '71:00'],
  ['+46:30, periodEnd, +15:00', 'HT', '46:30'],
  ['periodEnd, periodStart, +46:30, periodEnd, +5:00', 'PENS', '46:30'],
  ['+20:00, periodEnd, +30:00', '40', '20:00'],
  [STOPPAGES, '6', '5:00'],
  [STOPPAGES, '7', '8:00'],
  [STOPPAGES, '11', '12:00'],
  [`${STOPPAGES}, stoppageEnd, +5:00`, '12', '16:00'],
  ['+0:10, setClock 23:40, +5:00', '12', '0:10'],
  ['+0:10, setClock 23:40, +5:00', '25', '0:30'],
  ['+10:00, setClock 5:00, +5:00', '6', '10:00'],
  ['+10:00, setClock 5:00, +5:00', '8', '12:00'],
  ['+1:00, stoppageStart, +5:00, setClock 9:00', '3', '6:00'],
])(
  'after "%s", position %s starts %s after kick-off',
  (script, label, expectedOffset) => {
    const driver = playScript(`${script}, add ${label} yellow home`, {
      tieBreak: 'pens',
    });
    expect(formatDuration(driver.getLastEvent().at - START_TIME_MS)).toBe(
      expectedOffset,
    );
  },
);
