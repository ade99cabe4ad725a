import { playScript } from '@test/matchScript';
import { deriveMatchState } from '../deriveMatchState';

test('a record that starts more periods than its format has is rejected', () => {
  const { record } = playScript('periodEnd, periodStart').getMatch();
  const formatSnapshot = { ...record.formatSnapshot, periodCount: 1 };
  expect(() => deriveMatchState({ ...record, formatSnapshot })).toThrow(
    'starts more periods than its format has',
  );
});

test('a period whose end row is missing ends when the next one starts', () => {
  const { record } = playScript(
    '+45:00, periodEnd, +15:00, periodStart',
  ).getMatch();
  const [, startEvent] = record.events;
  expect(
    deriveMatchState({ ...record, events: [startEvent] }).periodRuns[0].endedAt,
  ).toBe(startEvent.at);
});
