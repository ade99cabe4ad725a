// Both fixtures hold invented rosters with model-labelled results.
// referenceCases has one for each kind of pasted text (`id`), and
// additionalCases has more of each kind, from other languages and apps.
import additionalCases from './fixtures/additionalCases.json';
import referenceCases from './fixtures/referenceCases.json';
import { formatRoster, parseRoster } from '.';

describe.each([...referenceCases, ...additionalCases])(
  'model-labelled case $#, $id',
  ({ text, expectedPlayers, alternativePlayers }) => {
    test('has the expected players and alternative', () => {
      const { players, ambiguity } = parseRoster(text);
      expect(players).toEqual(expectedPlayers);
      expect(ambiguity?.alternativePlayers).toEqual(alternativePlayers);
    });

    test('round-trips as one unquoted label a line', () => {
      expect(formatRoster(expectedPlayers)).toBe(expectedPlayers.join('\n'));
      expect(parseRoster(expectedPlayers.join('\n')).players).toEqual(
        expectedPlayers,
      );
    });

    test('has the same players in upper and lower case', () => {
      for (const method of ['toUpperCase', 'toLowerCase'] as const) {
        expect(parseRoster(text[method]()).players).toEqual(
          expectedPlayers.map(label => label[method]()),
        );
      }
    });
  },
);

test.each<[string, (text: string) => string]>([
  ['CRLF line ends', text => text.replace(/\r?\n/g, '\r\n')],
  ['CR line ends', text => text.replace(/\r?\n/g, '\r')],
  ['surrounding blank lines', text => `\n\n${text}\n\n`],
  ['no blank lines', text => text.replace(/(\r?\n)+/g, '\n')],
  ['indentation', text => text.replace(/^/gm, '\t')],
  ['a title row', text => `Riverside U12 squad\n${text}`],
  ['a heading', text => `Lions:\n${text}`],
  ['a title block', text => `Riverside FC\nExported 06/03/2027\n\n${text}`],
])('every reference case has the same players with %s', (_, transformText) => {
  for (const { text, expectedPlayers } of referenceCases) {
    expect(parseRoster(transformText(text)).players).toEqual(expectedPlayers);
  }
});

test.each([';', '\t', '|', '，', '،'])(
  '%j is equivalent to a comma between names or cells',
  separator => {
    for (const { text, expectedPlayers } of referenceCases.filter(
      ({ id }) => id !== 'last-first',
    )) {
      expect(parseRoster(text.replaceAll(',', separator)).players).toEqual(
        expectedPlayers,
      );
    }
  },
);

test.each([
  ['no text', '', []],
  ['separators only', ' ,;\n\n', []],
  ['invisible characters only', '\u3164\n\u200d', []],
  ['a header only', 'First Name,Last Name,Position', []],
  ['one name', 'Sam Lee', ['Sam Lee']],
  ['commas and semicolons', 'Sam, Alex;Kim ,, ', ['Sam', 'Alex', 'Kim']],
  ['one line with a line break', '\nSam, Alex\n', ['Sam', 'Alex']],
  [
    'a blank line after the first name',
    'Sam Lee\n\nAlex\nKim',
    ['Sam Lee', 'Alex', 'Kim'],
  ],
  ['a surname and initial', 'Lee, S.\nKim', ['Lee, S.', 'Kim']],
  ['lines that end in commas', 'Sam,\nAlex,\n', ['Sam', 'Alex']],
  ['mixed bullets', '- Sam\n• Alex\n* Jo-Ann', ['Sam', 'Alex', 'Jo-Ann']],
  ['equal names with shirt numbers', '7. Sam\n10. Sam', ['#7 Sam', '#10 Sam']],
  ['equal names with suffixes', 'Player 1,Player 2', ['Player 1', 'Player 2']],
  ['a spreadsheet row', 'Sam\tAlex', ['Sam', 'Alex']],
  ['spreadsheet columns', '7\tSam\n9\tAlex\t', ['#7 Sam', '#9 Alex']],
  ['quoted CSV', '"Lee, S.", "Ng, A.",Kim', ['Lee, S.', 'Ng, A.', 'Kim']],
  ['surrounding quotes', '"Sam"\n“Alex”\n- “Kim”', ['Sam', 'Alex', 'Kim']],
  ['a nickname', 'Sam "Ace" Lee, Kim', ['Sam "Ace" Lee', 'Kim']],
  ['an unbalanced quote', 'No,Name\n4,"Sam\n9,Kim', ['#4 Sam', '#9 Kim']],
  ['direction marks', '\u200e- \u2060Sam\n\u200b\n- Alex', ['Sam', 'Alex']],
  ['CJK separators', '李明、王芳，张伟', ['李明', '王芳', '张伟']],
  ['Arabic commas', 'علي، عمر', ['علي', 'عمر']],
  ['one name above a heading', 'Sam\nSubs:\nKim\nJo', ['Sam', 'Kim', 'Jo']],
  ['a formation', '4-4-2\nSam\nAlex', ['Sam', 'Alex']],
  ['an overlong name', `Kim,${'x'.repeat(41)}`, ['Kim', 'x'.repeat(41)]],
])('parseRoster reads %s', (_, text, expectedPlayers) => {
  expect(parseRoster(text)).toMatchObject({
    players: expectedPlayers,
    ambiguity: null,
  });
});

test.each([
  'age 11',
  '11 years',
  '(11 años)',
  '555-0100',
  '(555) 010-0100',
  '+44 7700 900123',
  '612 345 678',
  'Tel: 07700900123',
  'sam.lee7@example.com',
  '<sam@example.com>',
  '2015-03-04',
  '4/3/15',
  'b. 04.03.2015',
  '4 March 2015',
  'March 4, 2015',
  '(2015)',
])('%j beside a name is not kept', detail => {
  for (const separator of [' ', ', ', ' - ', ': ', '\t', '\n']) {
    const text = `Sam Lee${separator}${detail}\nKim Roe${separator}${detail}`;
    expect([text, parseRoster(text).players]).toEqual([
      text,
      ['Sam Lee', 'Kim Roe'],
    ]);
  }
});

test.each([
  [
    'Saturday squad:\n-----\n• Sam\n\nSubs:\n• Kim',
    ['Saturday squad:', 'Subs:'],
  ],
  [
    'Riverside U12;;\n;;\nNAME;AGE;NO.\nSam;11;1',
    ['Riverside U12', 'NAME;AGE;NO.'],
  ],
  ['1 Sam\n2 Kim\n3\n\nJo Bell\n\n1 Alex', ['Jo Bell']],
  ['Sam\nKim', []],
])('%j has the excluded lines %j', (text, expectedLines) => {
  expect(parseRoster(text).excludedLines).toEqual(expectedLines);
});

test.each([
  ['Lee, Sam\nRoe, Kim', 'surnameFirst'],
  ['1. Sam\n2. Kim', 'listNumbering'],
  ['1. Lee, Sam\n2. Roe, Kim', 'listNumbering'],
  ['1. Sam #1\n2. Kim', 'listNumbering'],
  ['#1 Sam\n#2 Kim', undefined],
  ['1\tSam\n2\tKim', undefined],
])('the ambiguity of %j is %s', (text, expectedKind) => {
  expect(parseRoster(text).ambiguity?.kind).toBe(expectedKind);
});
