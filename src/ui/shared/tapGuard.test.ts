import {
  acceptPress,
  getTouchPoint,
  REPEAT_INTERVAL_MS,
  useIgnoredPressCount,
} from './tapGuard';

const createPoint = (timestampMs: number, distance = 0) => ({
  x: 100 + distance,
  y: 500,
  timestampMs,
});

beforeEach(() => {
  acceptPress(null, 'keyboard');
});

test.each([
  ['first', 499, 200, false],
  ['first', 500, 0, true],
  ['second', 499, 32, false],
  ['second', 500, 0, true],
  ['second', 1, 33, true],
])(
  'after "first", acceptPress of "%s" %i ms later and %i pt away is %s',
  (controlId, intervalMs, distance, expected) => {
    acceptPress(createPoint(0), 'first');
    expect(acceptPress(createPoint(intervalMs, distance), controlId)).toBe(
      expected,
    );
  },
);

test.each([
  [REPEAT_INTERVAL_MS, 299, false],
  [REPEAT_INTERVAL_MS, 300, true],
  [0, 0, true],
])(
  'with repeatIntervalMs %i, a repeat after %i ms is accepted: %s',
  (repeatIntervalMs, intervalMs, expected) => {
    acceptPress(createPoint(0), 'key', repeatIntervalMs);
    expect(acceptPress(createPoint(intervalMs), 'key', repeatIntervalMs)).toBe(
      expected,
    );
  },
);

test('a key that appears under the last press has the full interval', () => {
  acceptPress(createPoint(0), 'team');
  expect(acceptPress(createPoint(499), 'key', 0)).toBe(false);
});

test.each([
  [undefined, REPEAT_INTERVAL_MS],
  [REPEAT_INTERVAL_MS, undefined],
])(
  'a control whose interval changes from %s to %s has the longer one',
  (firstIntervalMs, secondIntervalMs) => {
    acceptPress(createPoint(0), 'undo', firstIntervalMs);
    expect(acceptPress(createPoint(499), 'undo', secondIntervalMs)).toBe(false);
  },
);

test('an ignored press is counted, and does not extend the interval', () => {
  const initialCount = useIgnoredPressCount.getState();
  expect(
    [0, 400, 600].map(timeMs => acceptPress(createPoint(timeMs), 'goal')),
  ).toEqual([true, false, true]);
  expect(useIgnoredPressCount.getState()).toBe(initialCount + 1);
});

test('alternating between two controls counts every press', () => {
  const results = [0, 1, 0, 1].map((controlIndex, index) =>
    acceptPress(
      createPoint(index * 220, controlIndex * 100),
      String(controlIndex),
    ),
  );
  expect(results).toEqual([true, true, true, true]);
});

test('a press without a position always counts', () => {
  acceptPress(createPoint(0), 'goal');
  expect(acceptPress(null, 'goal')).toBe(true);
  expect(acceptPress(null, 'goal')).toBe(true);
});

test.each([
  [
    'a native touch',
    { pageX: 0, pageY: 2, timestamp: 3 },
    { x: 0, y: 2, timestampMs: 3 },
  ],
  ['a DOM click', { pageX: 1, pageY: 2 }, { x: 1, y: 2, timestampMs: 9 }],
  ['a keyboard click', { pageX: 0, pageY: 0 }, null],
  ['a screen reader activation', {}, null],
])('getTouchPoint reads %s', (_name, nativeEvent, expected) => {
  expect(getTouchPoint({ nativeEvent, timeStamp: 9 })).toEqual(expected);
});
