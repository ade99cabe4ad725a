import { startTestMatch } from '@test/createMatchDriver';

describe('Undo', () => {
  test('removes the last event and ignores later updates', () => {
    const driver = startTestMatch({ sinBinEnabled: true });
    const { namePlayer, returnPlayer, undoLastEvent } = driver.store.actions;
    driver.saveTeamEvent('sinBin', 'home');
    driver.saveTeamEvent('corner', 'away');
    namePlayer({ seq: 1, field: 'player', name: 'Sam' });
    returnPlayer(driver.getMatch().sinBins[0].eventId);
    undoLastEvent();
    expect(driver.listEventTypes()).toEqual(['sinBin']);
    expect(driver.getMatch().sinBins).toMatchObject([
      { player: 'Sam', returned: true },
    ]);
  });

  test('of the final whistle at 30:00 resumes the match 20 s later at 30:20', () => {
    const driver = startTestMatch();
    driver.endPeriods(1);
    driver.saveTimingEvent('periodStart');
    driver.advanceClock(30);
    driver.endPeriods(1);
    driver.advanceClock(0, 20);
    driver.store.actions.undoLastEvent();
    driver.relaunchStore();
    expect(driver.getMatch()).toMatchObject({
      status: 'live',
      currentPeriod: '2H',
      winner: null,
    });
    expect(driver.getClockText()).toBe('30:20');
  });

  test("of a period's start returns to the break", () => {
    const driver = startTestMatch();
    driver.endPeriods(1);
    driver.saveTimingEvent('periodStart');
    driver.store.actions.undoLastEvent();
    expect(driver.getMatch().status).toBe('halfTime');
  });

  test('of a correction restores the clock', () => {
    const driver = startTestMatch();
    driver.advanceClock(10);
    driver.correctClock(-1);
    driver.store.actions.undoLastEvent();
    expect(driver.getClockText()).toBe('10:00');
  });
});

describe('naming a player', () => {
  test.each([
    [' de  JONG ', 'committed', 'de  JONG'],
    [' ', 'committed', null],
    ['🧤'.repeat(40), 'committed', '🧤'.repeat(40)],
    ['x'.repeat(41), 'nameTooLong', 'Sam'],
  ])('%j is %s and changes no other field', (name, expectedResult, player) => {
    const driver = startTestMatch();
    driver.saveTeamEvent('goal', 'home', 'Sam');
    const [goal] = driver.getMatch().record.events;
    driver.advanceClock(20);
    expect(
      driver.store.actions.namePlayer({ seq: 1, field: 'player', name }),
    ).toBe(expectedResult);
    driver.relaunchStore();
    expect(driver.getMatch().record.events).toEqual([{ ...goal, player }]);
  });

  test.each([
    ['corner', 1, 'player'],
    ['goal', 1, 'playerIn'],
    ['goal', 2, 'player'],
  ])('after one %s is refused for seq %i and field %s', (type, seq, field) => {
    const driver = startTestMatch();
    driver.saveTeamEvent(type, 'home');
    expect(driver.store.actions.namePlayer({ seq, field, name: 'Sam' })).toBe(
      'actionUnavailable',
    );
  });
});

test.each([
  [1, 'x'.repeat(80), 'committed', { team: null, note: 'x'.repeat(80) }],
  [1, ' ', 'committed', { team: null, note: null }],
  [1, 'x'.repeat(81), 'noteTooLong', { team: 'away', note: 'Injury' }],
  [2, 'Drinks', 'actionUnavailable', { team: 'away', note: 'Injury' }],
])(
  'describing stoppage event %i as %j is %s',
  (seq, note, expectedResult, expectedDetails) => {
    const driver = startTestMatch();
    const { describeStoppage } = driver.store.actions;
    driver.saveTimingEvent('stoppageStart');
    describeStoppage({ seq: 1, team: 'away', note: 'Injury' });
    driver.saveTimingEvent('stoppageEnd');
    expect(describeStoppage({ seq, team: null, note })).toBe(expectedResult);
    driver.relaunchStore();
    expect(driver.getMatch().record.events[0]).toMatchObject(expectedDetails);
  },
);
