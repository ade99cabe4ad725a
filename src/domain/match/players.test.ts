import { startTestMatch } from '@test/createMatchDriver';
import { listPlayerOptions } from './players';

describe.each([[['red']], [['yellow', 'yellow']]])(
  'after %j for Sam',
  cards => {
    test.each([
      ['home', 'yellow', 'player', 'sentOff', 'Kim'],
      ['home', 'red', 'player', 'sentOff', 'Kim'],
      ['home', 'sinBin', 'player', 'sentOff', 'Kim'],
      ['home', 'subOut', 'player', 'sentOff', 'Kim'],
      ['home', 'subOut', 'playerIn', 'sentOff', 'Kim'],
      ['home', 'goal', 'player', 'committed', 'SAM'],
      ['away', 'red', 'player', 'committed', 'SAM'],
    ])(
      'naming Sam in %s %s.%s is %s',
      (team, type, field, expectedResult, expectedName) => {
        const driver = startTestMatch({ sinBinEnabled: true });
        const { namePlayer } = driver.store.actions;
        cards.forEach(card => driver.saveTeamEvent(card, 'home', 'Sam'));
        driver.saveTeamEvent(type, team);
        const seq = cards.length + 1;
        namePlayer({ seq, field, name: 'Kim' });

        expect(namePlayer({ seq, field, name: 'SAM' })).toBe(expectedResult);
        expect(driver.getMatch().record.events.at(-1)).toMatchObject({
          type,
          [field]: expectedName,
        });
      },
    );
  },
);

test('only an earlier sending-off causes a refusal', () => {
  const driver = startTestMatch();
  driver.saveTeamEvent('yellow', 'home');
  driver.saveTeamEvent('red', 'home', 'Sam');
  const results = [1, 2].map(seq =>
    driver.store.actions.namePlayer({ seq, field: 'player', name: 'Sam' }),
  );
  expect(results).toEqual(['committed', 'committed']);
});

test('a substituted player can be carded', () => {
  const driver = startTestMatch();
  driver.saveTeamEvent('subOut', 'home', 'Sam', 'Kim');
  expect(driver.saveTeamEvent('red', 'home', 'Sam')).toBe('committed');
});

test("the picker lists the roster and the team's typed names once each", () => {
  const driver = startTestMatch(
    {},
    { rosters: { home: ['Sam', 'Alex'], away: ['Jo'] } },
  );
  driver.saveTeamEvent('yellow', 'home', 'SAM');
  driver.saveTeamEvent('yellow', 'away', 'Alex');
  driver.saveTeamEvent('goal', 'away', 'Pat');
  driver.saveTeamEvent('subOut', 'home', 'Alex', 'Kim');
  driver.saveTeamEvent('red', 'home', 'Lee');
  driver.saveTeamEvent('yellow', 'home', 'Kim');
  const { record } = driver.getMatch();
  expect(listPlayerOptions(record, record.events.at(-1), 'player')).toEqual([
    { name: 'Sam', hasYellowCard: true, violation: null },
    { name: 'Alex', hasYellowCard: false, violation: null },
    { name: 'Kim', hasYellowCard: false, violation: null },
    { name: 'Lee', hasYellowCard: false, violation: 'sentOff' },
  ]);
});
