import {
  findRosterError,
  findRosterTextError,
  MAX_ROSTER_TEXT_LENGTH,
} from '.';

function createNames(nameCount: number): string[] {
  return Array.from({ length: nameCount }, (_, index) => `Player ${index + 1}`);
}

test('only text over the length limit is refused', () => {
  const text = 'x'.repeat(MAX_ROSTER_TEXT_LENGTH);
  expect(findRosterTextError(text)).toBeNull();
  expect(findRosterTextError(`${text}x`)).toBe(
    'This text is too long for a roster. Paste only the players.',
  );
});

test.each([
  ['no players', []],
  ['30 players', createNames(30)],
  ['a 40-character label', ['🧤'.repeat(40)]],
  ['a shared name or number', ['#7 Sam', '#9 Sam', '#7 Kim']],
])('a roster with %s is valid', (_, players) => {
  expect(findRosterError(players)).toBeNull();
});

test.each([
  ['a duplicate', ['José', 'Kim', 'JOSÉ'], '“JOSÉ” is listed twice'],
  [
    'a duplicate in another form',
    ['#7 Sam', '07 sam'],
    '“07 sam” is listed twice',
  ],
  ['a 31st player', createNames(32), 'this one has 32. “Player 31”'],
  ['an overlong label', ['x'.repeat(5000)], `“${'x'.repeat(39)}…” is longer`],
])(
  'a roster with %s has a message that quotes it',
  (_, players, expectedMessage) => {
    expect(findRosterError(players)).toContain(expectedMessage);
  },
);
