import { formatCountdown } from '@domain/duration';
import { playScript } from '@test/matchScript';
import { getRemainingMs, listOpenSinBins } from './sinBins';

const RULES = { sinBinEnabled: true, sinBinMin: 8, tieBreak: 'pens' };

function listCountdowns(script, rules?) {
  const driver = playScript(`${script}, relaunch`, { ...RULES, ...rules });
  return listOpenSinBins(driver.getMatch()).map(
    sinBin =>
      formatCountdown(getRemainingMs(sinBin, driver.getNowMs())) +
      (sinBin.endsAt === null ? ' paused' : ''),
  );
}

test.each([
  ['+0:00', ['08:00']],
  ['+0:48', ['07:12']],
  ['+7:59.5', ['00:01']],
  ['+8:00', ['00:00']],
  ['+60:00', ['00:00']],
  ['stoppageStart, +2:00, periodEnd, +3:00', ['03:00']],
  ['+5:30, setPosition 1 4', ['05:30']],
  ['markReturned 1', []],
  ['+9:00, markReturned 1', []],
  ['+1:00, sinBin home Kim, markReturned 2', ['07:00']],
  ['sinBin home Kim, markReturned 2, markReturned 1', []],
  ['sinBin home Kim, markReturned 2, delete 1', []],
  ['sinBin home Kim, markReturned 1, markReturned 2', []],
  ['markReturned 1, restore', ['08:00']],
  ['markReturned 1, undo, sinBin away', ['08:00']],
  ['red home SAM', []],
  ['red home SAM, undo', ['08:00']],
  ['yellow home Sam', ['08:00']],
  ['yellow home Sam, yellow home Sam', []],
  ['red home Kim', ['08:00']],
  ['red away Sam', ['08:00']],
  ['sinBin home, red home', ['08:00', '08:00']],
  ['endPeriods 2', []],
  ['finish', []],
  ['finish, +1:00, undo', ['07:00']],
])('a sin bin for Sam and then "%s" leaves %j', (steps, expectedCountdowns) => {
  expect(listCountdowns(`sinBin home Sam, ${steps}`)).toEqual(
    expectedCountdowns,
  );
});

test.each([
  ['+5:00, sinBin home, +1:00', '07:00'],
  ['sinBin home, +1:00, stoppageStart, +9:00', '07:00 paused'],
  ['sinBin home, +1:00, stoppageStart, +9:00, stoppageEnd, +2:00', '05:00'],
  ['sinBin home, +1:00, stoppageStart, +5:00, setLength 2 2:00', '04:00'],
  ['+1:00, stoppageStart, +1:00, sinBin home, +9:00', '08:00 paused'],
  [
    'sinBin home, +3:00, stoppageStart, +1:00, periodEnd, +15:00',
    '05:00 paused',
  ],
  ['periodEnd, +1:00, sinBin home, +14:00, periodStart, +2:00', '06:00'],
  ['sinBin home, +8:00, stoppageStart, +1:00', '00:00'],
])('in playing time, "%s" leaves %s', (script, expectedCountdown) => {
  expect(listCountdowns(script, { sinBinUsesPlayingTime: true })).toEqual([
    expectedCountdown,
  ]);
});

test('a sin bin that is a second caution has no countdown', () => {
  expect(
    listCountdowns('yellow home Sam, sinBin home Sam', {
      sinBinCountsAsYellow: true,
    }),
  ).toEqual([]);
});

test('neither expiry, a sending-off nor full time sets returned', () => {
  const { sinBins } = playScript(
    'sinBin home Sam, +9:00, red home Sam, finish, relaunch',
    RULES,
  ).getMatch();
  expect(sinBins).toMatchObject([
    { team: 'home', player: 'Sam', returned: false },
  ]);
});
