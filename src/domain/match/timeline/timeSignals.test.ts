import { formatDuration, MINUTE_MS, SECOND_MS } from '@domain/duration';
import { playScript } from '@test/matchScript';
import { findTimeSignal } from './timeSignals';

test.each([
  ['+43:00', ['2:00 periodExpired']],
  ['+45:00', []],
  ['periodEnd, +14:00', ['1:00 breakExpired']],
  [
    '+44:00, stoppageStart, +0:10',
    ['0:50 stoppageMinute', '1:50 stoppageMinute'],
  ],
  ['sinBin home, +5:00, sinBin away, +4:00', ['1:00 sinBinExpired']],
  ['sinBin home, +9:00, markReturned 1', []],
  ['+35:00, sinBin home, +9:00', ['1:00 periodExpired']],
])('the 2:30 after "%s" signal %j', (script, expectedSignals) => {
  const driver = playScript(script, { sinBinEnabled: true });
  const signals = [];
  for (
    let offsetMs = SECOND_MS;
    offsetMs <= 2.5 * MINUTE_MS;
    offsetMs += SECOND_MS
  ) {
    const toMs = driver.getNowMs() + offsetMs;
    const signal = findTimeSignal(driver.getMatch(), toMs - SECOND_MS, toMs);
    if (signal) {
      signals.push(`${formatDuration(offsetMs)} ${signal}`);
    }
  }
  expect(signals).toEqual(expectedSignals);
});
