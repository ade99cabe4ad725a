import { DEFAULT_RULES } from './presets';
import { rulesSchema } from './rulesSchema';

function listValidValues(name, values) {
  return values.filter(
    value => rulesSchema.safeParse({ ...DEFAULT_RULES, [name]: value }).success,
  );
}

test.each([
  ['periodCount', [1, 4]],
  ['halfLengthMin', [1, 60]],
  ['breakMin', [0, 30]],
  ['quarterBreakMin', [0, 30]],
  ['subLimit', [0, 20, null]],
  ['substitutionWindowLimit', [1, 5, null]],
  ['extraTimePeriodCount', [1, 2]],
  ['etHalfMin', [1, 30]],
  ['extraTimeSubstitutionCount', [0, 2]],
  ['shootoutKickCount', [1, 5]],
  ['sinBinMin', [1, 20]],
])('%s is an integer with the limits %j', (name, limits) => {
  const [min, max] = limits;
  expect(
    listValidValues(name, [min - 1, min, min + 0.5, max, max + 1, null]),
  ).toEqual(limits);
});

test.each([
  ['clockDisplay', ['period', 'match', 'countdown']],
  ['tieBreak', ['none', 'extraTime', 'extraTimeThenPens', 'pens']],
])('%s is one of %j', (name, values) => {
  expect(listValidValues(name, [...values, 'other'])).toEqual(values);
});

test('stored rules without an added field get its default', () => {
  const storedRules = {
    halfLengthMin: 30,
    subLimit: null,
    rollingSubs: true,
    tieBreak: 'pens',
    etHalfMin: 5,
    goldenGoal: true,
    sinBinEnabled: true,
    sinBinMin: 2,
  };
  expect(rulesSchema.parse(storedRules)).toEqual({
    ...storedRules,
    periodCount: 2,
    breakMin: 15,
    quarterBreakMin: 2,
    clockDisplay: 'period',
    clockStopsForStoppage: true,
    substitutionWindowLimit: null,
    extraTimeSubstitutionCount: 0,
    extraTimePeriodCount: 2,
    shootoutKickCount: 5,
    sinBinUsesPlayingTime: false,
    sinBinCountsAsYellow: false,
  });
});
