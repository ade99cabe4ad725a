import { rosterSchema, teamNameSchema } from './setupSchema';

function createNames(nameCount) {
  return Array.from({ length: nameCount }, (_, index) => `Player ${index + 1}`);
}

describe('a team name', () => {
  test.each(['A', ' Rovers ', 'x'.repeat(30), '🧤'.repeat(30)])(
    'can be %j',
    name => {
      expect(teamNameSchema.parse(name)).toBe(name.trim());
    },
  );

  test.each([
    ['', 'Enter a team name.'],
    [' \u200b ', 'Enter a team name.'],
    ['x'.repeat(31), 'at most 30 characters'],
  ])('cannot be %j', (name, expectedMessage) => {
    expect(() => teamNameSchema.parse(name)).toThrow(expectedMessage);
  });
});

describe('a roster', () => {
  test.each([
    ['no text', '', []],
    ['separators only', ' ,;\n\n', []],
    ['one name', 'Sam Lee', ['Sam Lee']],
    ['commas and semicolons', 'Sam, Alex;Kim ,, ', ['Sam', 'Alex', 'Kim']],
    ['one line with a line break', '\nSam, Alex\n', ['Sam', 'Alex']],
    ['Windows lines', 'Sam\r\n\r\n Alex \r\n', ['Sam', 'Alex']],
    ['surname-first lines', 'Lee, S.\nNg, A.', ['Lee, S.', 'Ng, A.']],
    ['lines that end in commas', 'Sam,\nAlex,\n', ['Sam', 'Alex']],
    ['a bulleted list', '- Sam\n• Alex\n* Jo-Ann', ['Sam', 'Alex', 'Jo-Ann']],
    ['shirt numbers', '7. Sam\n10. Sam', ['7. Sam', '10. Sam']],
    ['a spreadsheet row', 'Sam\tAlex', ['Sam', 'Alex']],
    ['spreadsheet columns', '7\tSam\n9\tAlex\t', ['7 Sam', '9 Alex']],
    ['quoted CSV', '"Lee, S.", "Ng, A.",Kim', ['Lee, S.', 'Ng, A.', 'Kim']],
    ['a nickname', 'Sam "Ace" Lee, Kim', ['Sam "Ace" Lee', 'Kim']],
    ['a chat message', '\u200e- \u2060Sam\n\u200b\n- Alex', ['Sam', 'Alex']],
    ['CJK separators', '李明、王芳，张伟', ['李明', '王芳', '张伟']],
    ['Arabic commas', 'علي، عمر', ['علي', 'عمر']],
    ['a 40-character name', 'x'.repeat(40), ['x'.repeat(40)]],
    ['30 names', createNames(30).join('\n'), createNames(30)],
  ])('is read from %s', (_, text, expectedNames) => {
    expect(rosterSchema.parse(text)).toEqual(expectedNames);
  });

  test.each([
    ['a duplicate', 'José\nKim\n JOSÉ', '“JOSÉ” is listed twice'],
    [
      'a list under a title',
      'Squad\nSam, Lee, Kim',
      '“Sam, Lee, Kim” looks like several names',
    ],
    ['a 31st name', createNames(31).join(','), '“Player 31”'],
    ['a long name', `Kim,${'x'.repeat(41)}`, `“${'x'.repeat(41)}”`],
  ])('with %s gets a message that names it', (_, text, expectedMessage) => {
    expect(() => rosterSchema.parse(text)).toThrow(expectedMessage);
  });
});
