import { formatClock, formatCountdown, formatDuration } from './duration';

const HOUR_MS = 3_600_000;

test.each([
  [0, '0:00', '00:00', '00:00'],
  [1, '0:00', '00:00', '00:01'],
  [150_999, '2:30', '02:30', '02:31'],
  [10 * HOUR_MS - 1000, '599:59', '599:59', '599:59'],
  [10 * HOUR_MS + 300_000, '10h 05m', '10h 05m', '10h 05m'],
  [24 * HOUR_MS, '1d 0h', '1d 0h', '1d 0h'],
  [170 * HOUR_MS, '7d 2h', '7d 2h', '7d 2h'],
])(
  '%i ms is the duration %s, the clock %s and the countdown %s',
  (durationMs, ...expectedTexts) => {
    expect(
      [formatDuration, formatClock, formatCountdown].map(formatTime =>
        formatTime(durationMs),
      ),
    ).toEqual(expectedTexts);
  },
);
