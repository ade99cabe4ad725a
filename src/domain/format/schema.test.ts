import { DEFAULT_RULES } from './presets';
import {
  createCopyName,
  createFormatNameSchema,
  createRulesInput,
  rulesSchema,
} from './schema';

/** Parses a form in which every field applies, unless `overrides` hides it. */
function parseRules(overrides) {
  return rulesSchema.safeParse({
    ...createRulesInput(DEFAULT_RULES),
    tieBreak: 'extraTimeThenPens',
    sinBinEnabled: true,
    ...overrides,
  });
}

describe.each([
  ['halfLengthMin', 1, 60],
  ['subLimit', 0, 20],
  ['etHalfMin', 1, 30],
  ['extraTimeSubstitutionCount', 0, 2],
  ['sinBinMin', 1, 20],
])('%s', (field, min, max) => {
  test.each([min, max])('accepts %i', value => {
    expect(parseRules({ [field]: String(value) }).data[field]).toBe(value);
  });

  test.each([
    `${min - 1}`,
    `${max + 1}`,
    '',
    ' ',
    '2.5',
    '2,5',
    'abc',
    '1e0',
    '0x1',
  ])('refuses %j with one message at the field', text => {
    expect(parseRules({ [field]: text }).error.issues).toMatchObject([
      {
        path: [field],
        message: expect.stringContaining(`from ${min} to ${max} `),
      },
    ]);
  });
});

test('the message is in the words of the user', () => {
  expect(parseRules({ halfLengthMin: '0' }).error.issues[0].message).toBe(
    'Enter a half length from 1 to 60 minutes.',
  );
});

test.each([' 30 ', '030', '３０'])('%j is read as 30', halfLengthMin => {
  expect(parseRules({ halfLengthMin }).data.halfLengthMin).toBe(30);
});

test('all invalid fields are reported together', () => {
  const { error } = parseRules({ halfLengthMin: '', sinBinMin: '21' });
  expect(error.issues.map(({ path }) => path)).toEqual([
    ['halfLengthMin'],
    ['sinBinMin'],
  ]);
});

test.each([
  [2, false],
  [3, true],
  [4, false],
  [5, true],
  [6, false],
])(
  'whether shootoutKickCount can be %i is %s',
  (shootoutKickCount, isValid) => {
    expect(parseRules({ shootoutKickCount }).success).toBe(isValid);
  },
);

test.each([
  ['subLimit', { hasUnlimitedSubs: true }, null],
  ['etHalfMin', { tieBreak: 'none' }, 15],
  ['etHalfMin', { tieBreak: 'pens' }, 15],
  ['extraTimeSubstitutionCount', { tieBreak: 'pens' }, 0],
  ['extraTimeSubstitutionCount', { hasUnlimitedSubs: true }, 0],
  ['sinBinMin', { sinBinEnabled: false }, 10],
])(
  'an invalid %s does not block saving with %j',
  (field, input, expectedValue) => {
    expect(parseRules({ ...input, [field]: 'abc' }).data[field]).toBe(
      expectedValue,
    );
  },
);

test.each([0, null])('rules with subLimit %s survive the form', subLimit => {
  const rules = {
    halfLengthMin: 30,
    clockStopsForStoppage: false,
    subLimit,
    rollingSubs: true,
    tieBreak: 'extraTimeThenPens',
    etHalfMin: 10,
    goldenGoal: true,
    extraTimeSubstitutionCount: 1,
    shootoutKickCount: 3,
    sinBinEnabled: true,
    sinBinMin: 8,
  };
  expect(rulesSchema.parse(createRulesInput(rules))).toEqual(rules);
});

describe('a format name', () => {
  const nameSchema = createFormatNameSchema([{ name: 'Copa Élite' }]);

  test.each(['A', ' Cup ', 'x'.repeat(30), '🏆'.repeat(30)])(
    'can be %j',
    name => {
      expect(nameSchema.parse(name)).toBe(name.trim());
    },
  );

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
