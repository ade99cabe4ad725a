import { startTestMatch } from '@test/createMatchDriver';

test('a goal tapped at 11:58 and committed at 12:04 is in minute 12', () => {
  const driver = startTestMatch();
  driver.advanceClock(11, 58);
  const at = driver.services.clock.getNowMs();
  driver.advanceClock(0, 6);
  driver.store.actions.saveEvent({ type: 'goal', team: 'home', at });
  expect(driver.getMatch().record.events).toMatchObject([
    { at, matchMinute: 12 },
  ]);
});

test.each([
  ['yellow', 1, 'HT'],
  ['red', 1, 'HT'],
  ['subOut', 1, 'HT'],
  ['goal', 1, '45+3'],
  ['corner', 1, '45+3'],
  ['yellow', 2, 'Break'],
  ['subOut', 3, 'HT'],
  ['goal', 3, '105'],
])(
  'a %s in the break after period %i is labelled %s',
  (type, endedCount, expectedLabel) => {
    const driver = startTestMatch({ tieBreak: 'extraTime' });
    for (const minutes of [47, 45, 14].slice(0, endedCount)) {
      driver.saveTimingEvent('periodStart');
      driver.advanceClock(minutes, 26);
      driver.endPeriods(1);
    }
    driver.advanceClock(5);
    expect(driver.saveTeamEvent(type, 'home')).toBe('committed');
    expect(driver.listMinuteLabels().at(-1)).toBe(expectedLabel);
  },
);

test('timing events have no team', () => {
  const driver = startTestMatch();
  driver.correctClock(1);
  [
    'stoppageStart',
    'stoppageEnd',
    'periodEnd',
    'periodStart',
    'matchTermination',
  ].forEach(driver.saveTimingEvent);
  expect(driver.getMatch().record.events).toMatchObject(
    [1, 2, 3, 4, 5, 6].map(seq => ({ seq, team: null })),
  );
});
