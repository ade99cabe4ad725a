import { startTestMatch } from '@test/createMatchDriver';
import { findNewSecondYellow } from './cards';

test.each([
  ['yellow', 'Sam', 'yellow', 'home', ' sAM ', 'secondYellowRed'],
  ['yellow', 'Sam', 'yellow', 'away', 'Sam', 'yellow'],
  ['yellow', 'Sam', 'yellow', 'home', 'Samuel', 'yellow'],
  ['yellow', null, 'yellow', 'home', null, 'yellow'],
  ['yellow', null, 'yellow', 'home', 'Sam', 'yellow'],
  ['yellow', 'Sam', 'sinBin', 'home', 'Sam', 'sinBin'],
  ['sinBin', 'Sam', 'yellow', 'home', 'Sam', 'yellow'],
])(
  'after a home %s for %j, a %s for %s player %j is stored as %s',
  (firstType, firstPlayer, type, team, player, expectedType) => {
    const driver = startTestMatch({ sinBinEnabled: true });
    driver.saveTeamEvent(firstType, 'home', firstPlayer);
    expect(driver.saveTeamEvent(type, team, player)).toBe('committed');
    driver.relaunchStore();
    expect(driver.listEventTypes()).toEqual([firstType, expectedType]);
  },
);

test.each([
  [['Sam', null], 2, 'Sam', [2], 2],
  [[null, 'José'], 1, ' JOSÉ ', [2], 2],
  [['Sam', 'Sam'], 1, 'Kim', [], undefined],
  [['Sam', 'Sam'], 2, '', [], undefined],
  [['Sam', 'Sam'], 2, 'SAM', [2], undefined],
  [['Sam', 'Sam', null], 3, 'Kim', [2], undefined],
  [['Sam', 'Kim', 'Sam'], 3, 'Kim', [3], 3],
  [[null, 'Sam', 'Sam'], 1, 'Sam', [2], 2],
])(
  'with yellows for %j, naming seq %i %j leaves second yellows at %j and warns of %s',
  (players, seq, name, expectedSeqs, expectedWarningSeq) => {
    const driver = startTestMatch();
    players.forEach(player => driver.saveTeamEvent('yellow', 'home', player));
    const previousEvents = driver.getMatch().record.events;

    driver.store.actions.namePlayer({ seq, field: 'player', name });

    const { events } = driver.getMatch().record;
    expect(findNewSecondYellow(previousEvents, events)?.seq).toBe(
      expectedWarningSeq,
    );
    driver.relaunchStore();
    expect(driver.listEventTypes()).toEqual(
      events.map(event =>
        expectedSeqs.includes(event.seq) ? 'secondYellowRed' : 'yellow',
      ),
    );
  },
);

test('Undo of a second yellow leaves the player on one yellow', () => {
  const driver = startTestMatch();
  driver.saveTeamEvent('yellow', 'home', 'Sam');
  driver.saveTeamEvent('yellow', 'home', 'Sam');
  driver.store.actions.undoLastEvent();
  expect(driver.listEventTypes()).toEqual(['yellow']);
  driver.saveTeamEvent('yellow', 'home', 'Sam');
  expect(driver.listEventTypes()).toEqual(['yellow', 'secondYellowRed']);
});
