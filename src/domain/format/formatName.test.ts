import { createCopyName, createFormatNameSchema } from './formatName';

describe('a format name', () => {
  const nameSchema = createFormatNameSchema([{ name: 'Copa Élite' }]);

  test.each(['A', ' Cup ', 'x'.repeat(30), '🏆'.repeat(30)])(
    'can be %j',
    name => {
      expect(nameSchema.parse(name)).toBe(name.trim());
    },
  );

  test.each(['', ' ', '\u200b', '\u3164\u2800'])('is empty for %j', name => {
    expect(nameSchema.parse(name)).toBe('');
  });

  test.each([
    ['x'.repeat(31), 'at most 30 characters'],
    ['Copa Élite', 'already a format with this name'],
    [' copa  éLITE ', 'already a format with this name'],
    ['11-A-SIDE', 'already a format with this name'],
    ['custom', 'already a format with this name'],
  ])('cannot be %j', (name, expectedMessage) => {
    expect(() => nameSchema.parse(name)).toThrow(expectedMessage);
  });
});

test.each([
  ['7-a-side', [], '7-a-side copy'],
  ['Cup', ['Cup', 'CUP COPY', 'Cup copy 2'], 'Cup copy 3'],
  ['🏆'.repeat(30), [], `${'🏆'.repeat(25)} copy`],
])('a duplicate of %s beside %j is named %s', (name, names, expectedName) => {
  const formats = names.map(otherName => ({ name: otherName }));
  expect(createCopyName(name, formats)).toBe(expectedName);
});
