import fc from 'fast-check';
import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import { RULE_RANGES, rulesSchema } from '@domain/format/rulesSchema';
import type { FormatRules } from '@domain/format/rulesSchema';
import { TEAMS } from '@domain/team/teams';

/** Draws from `common` four times as often as from `rare`. */
export function createSkewedArbitrary<Common, Rare>(
  common: fc.Arbitrary<Common>,
  rare: fc.Arbitrary<Rare>,
): fc.Arbitrary<Common | Rare> {
  return fc.oneof({ arbitrary: common, weight: 4 }, rare);
}

export const rules = fc.record<FormatRules>({
  periodCount: fc.integer(RULE_RANGES.periodCount),
  halfLengthMin: fc.integer(RULE_RANGES.halfLengthMin),
  breakMin: fc.integer(RULE_RANGES.breakMin),
  quarterBreakMin: fc.integer(RULE_RANGES.quarterBreakMin),
  clockDisplay: fc.constantFrom(
    ...rulesSchema.shape.clockDisplay.unwrap().options,
  ),
  clockStopsForStoppage: fc.boolean(),
  // Mostly low limits, so that many matches reach them.
  subLimit: createSkewedArbitrary(
    fc.nat(2),
    fc.option(fc.integer(RULE_RANGES.subLimit), { freq: 2 }),
  ),
  rollingSubs: fc.boolean(),
  substitutionWindowLimit: fc.option(
    fc.integer(RULE_RANGES.substitutionWindowLimit),
  ),
  tieBreak: fc.constantFrom(...rulesSchema.shape.tieBreak.options),
  extraTimePeriodCount: fc.integer(RULE_RANGES.extraTimePeriodCount),
  etHalfMin: fc.integer(RULE_RANGES.etHalfMin),
  goldenGoal: fc.boolean(),
  extraTimeSubstitutionCount: fc.integer(
    RULE_RANGES.extraTimeSubstitutionCount,
  ),
  shootoutKickCount: fc.integer(RULE_RANGES.shootoutKickCount),
  sinBinEnabled: createSkewedArbitrary(fc.constant(true), fc.constant(false)),
  sinBinMin: fc.integer(RULE_RANGES.sinBinMin),
  sinBinUsesPlayingTime: fc.boolean(),
  sinBinCountsAsYellow: fc.boolean(),
});

/** At most three rules, since Edit match refuses all if play has fixed one. */
export const ruleChanges: fc.Arbitrary<Partial<FormatRules>> = fc
  .tuple(rules, fc.subarray(rulesSchema.keyof().options, { maxLength: 3 }))
  .map(([values, names]) =>
    Object.fromEntries(names.map(name => [name, values[name]])),
  );

export const team = fc.constantFrom(...TEAMS);

export const offset = fc.oneof(fc.constant(0), fc.nat(6));

// Few goals, so that many matches are level and reach a tie-break.
export const teamEventType = createSkewedArbitrary(
  fc.constantFrom('yellow', 'yellow', 'subOut', 'sinBin'),
  fc.constantFrom('goal', 'goal', 'red', 'corner'),
);

const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));

// Few distinct names, so that cards and substitutions repeat a player.
export const text = createSkewedArbitrary(
  fc.constantFrom('Sam', ' SAM ', '07', 'José', 'JOSE\u0301', ''),
  fc.string({ unit: codeUnit, maxLength: 50, size: 'max' }),
);

export const roster = fc.subarray(['#7 Sam', 'José', 'Alex']);

export const durationMs = createSkewedArbitrary(
  fc.nat(10 * MINUTE_MS),
  fc.constantFrom(0, SECOND_MS, MINUTE_MS, 70 * MINUTE_MS, 1440 * MINUTE_MS),
);
