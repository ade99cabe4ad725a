import { DEFAULT_RULES, PRESET_FORMATS } from './presets';
import {
  createRulesFormSchema,
  createRulesInput,
  rebaseRulesInput,
} from './rulesInput';

/** Parses a form in which every field applies, unless `overrides` hides it. */
function parseRules(overrides, schema = createRulesFormSchema()) {
  return schema.safeParse({
    ...createRulesInput(DEFAULT_RULES),
    tieBreak: 'extraTimeThenPens',
    sinBinEnabled: true,
    periodCount: 4,
    hasWindowLimit: true,
    ...overrides,
  });
}

describe.each([
  ['halfLengthMin', 1, 60],
  ['breakMin', 0, 30],
  ['quarterBreakMin', 0, 30],
  ['subLimit', 0, 20],
  ['substitutionWindowLimit', 1, 5],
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

test.each([
  [{ periodCount: 1, halfLengthMin: '0' }, 'a match length from 1 to 60'],
  [{ periodCount: 2, halfLengthMin: '0' }, 'a half length from 1 to 60'],
  [{ periodCount: 3, halfLengthMin: '0' }, 'a period length from 1 to 60'],
  [{ periodCount: 4, halfLengthMin: '0' }, 'a quarter length from 1 to 60'],
  [{ periodCount: 2, etHalfMin: '0' }, 'an extra-time half from 1 to 30'],
  [{ periodCount: 4, etHalfMin: '0' }, 'an extra-time period from 1 to 30'],
])('the message for %j asks for %s minutes', (input, expectedPhrase) => {
  expect(parseRules(input).error.issues[0].message).toBe(
    `Enter ${expectedPhrase} minutes.`,
  );
});

test.each([' 30 ', '030', '３０', '٣٠', '۳۰', '३०'])(
  '%j is read as 30',
  halfLengthMin => {
    expect(parseRules({ halfLengthMin }).data.halfLengthMin).toBe(30);
  },
);

test('all invalid fields are reported together', () => {
  const { error } = parseRules({ halfLengthMin: '', sinBinMin: '21' });
  expect(error.issues.map(({ path }) => path)).toEqual([
    ['halfLengthMin'],
    ['sinBinMin'],
  ]);
});

test.each([
  [{ subLimit: '2' }, false],
  [{ subLimit: '3' }, true],
  [{ subLimit: '2', hasUnlimitedSubs: true }, true],
])('with a minSubLimit of 3, the validity of %j is %s', (input, isValid) => {
  const schema = createRulesFormSchema(DEFAULT_RULES, 3);
  expect(parseRules(input, schema).success).toBe(isValid);
});

test('a hidden invalid field keeps the value of baseRules', () => {
  const schema = createRulesFormSchema({ ...DEFAULT_RULES, sinBinMin: 7 });
  const { data } = parseRules({ sinBinEnabled: false, sinBinMin: '' }, schema);
  expect(data.sinBinMin).toBe(7);
});

test.each([
  ['breakMin', { periodCount: 1 }, 15],
  ['quarterBreakMin', { periodCount: 3 }, 2],
  ['substitutionWindowLimit', { hasWindowLimit: false }, null],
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
    periodCount: 3,
    halfLengthMin: 30,
    breakMin: 0,
    quarterBreakMin: 4,
    clockDisplay: 'countdown',
    substitutionWindowLimit: 2,
    extraTimePeriodCount: 1,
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
    sinBinUsesPlayingTime: true,
    sinBinCountsAsYellow: true,
  };
  expect(createRulesFormSchema().parse(createRulesInput(rules))).toEqual(rules);
});

test('rebaseRulesInput keeps the changed fields and replaces the others', () => {
  const [base, nextBase] = PRESET_FORMATS.map(createRulesInput);
  const changes = { sinBinEnabled: true, sinBinMin: 'abc' };
  expect(rebaseRulesInput({ ...base, ...changes }, base, nextBase)).toEqual({
    ...nextBase,
    ...changes,
  });
});
