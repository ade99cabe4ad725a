import { getDefaultKitColors, KIT_COLORS } from './kitColors';

test.each([
  ['Rovers', 'United', 'green', 'blue'],
  ['Reading', 'Blackburn', 'green', 'blue'],
  ['Red Star', 'Sky Blues', 'red', 'sky'],
  ['U10-YELLOWS', 'Lions (white)', 'yellow', 'white'],
  ['Blues', 'United', 'blue', 'green'],
  ['Rovers', 'Forest Green', 'blue', 'green'],
  ['Reds', 'Red Star', 'red', 'blue'],
  ['Blues', 'Blue Star', 'blue', 'green'],
])('%s and %s start in %s and %s', (homeName, awayName, home, away) => {
  expect(getDefaultKitColors({ homeName, awayName })).toEqual({ home, away });
});

test.each([
  ['pink', null, 'pink', 'white'],
  [null, 'red', 'green', 'red'],
  ['white', null, 'white', 'blue'],
  ['black', 'black', 'black', 'white'],
] as const)(
  'Reds and Whites who chose %s and %s play in %s and %s',
  (chosenHome, chosenAway, home, away) => {
    expect(
      getDefaultKitColors(
        { homeName: 'Reds', awayName: 'Whites' },
        { home: chosenHome, away: chosenAway },
      ),
    ).toEqual({ home, away });
  },
);

test('the two colours always differ', () => {
  const names = ['Rovers', 'Blues', 'Greens'];
  const teams = names.flatMap(name =>
    [null, ...KIT_COLORS].map(color => ({ name, color })),
  );
  for (const home of teams) {
    for (const away of teams) {
      const colors = getDefaultKitColors(
        { homeName: home.name, awayName: away.name },
        { home: home.color, away: away.color },
      );
      expect(colors.home).not.toBe(colors.away);
    }
  }
});
