import fc from 'fast-check';
import { SHOOTOUT_KICK_COUNTS, TIE_BREAKS } from '@domain/format/types';
import type { FormatRules } from '@domain/format/types';
import { MINUTE_MS } from '@domain/match/clock';
import { TEAMS } from '@domain/match/teams';
import type { Step } from './applyStep';

const DAY_MS = 24 * 60 * MINUTE_MS;

/** Draws from `common` four times as often as from `rare`. */
function createSkewedArbitrary<Common, Rare>(
  common: fc.Arbitrary<Common>,
  rare: fc.Arbitrary<Rare>,
): fc.Arbitrary<Common | Rare> {
  return fc.oneof({ arbitrary: common, weight: 4 }, rare);
}

const rules = fc.record<FormatRules>({
  halfLengthMin: fc.integer({ min: 1, max: 60 }),
  clockStopsForStoppage: fc.boolean(),
  subLimit: createSkewedArbitrary(
    fc.nat(2),
    fc.option(fc.nat(20), { freq: 2 }),
  ),
  rollingSubs: fc.boolean(),
  tieBreak: fc.constantFrom(...TIE_BREAKS),
  etHalfMin: fc.integer({ min: 1, max: 30 }),
  goldenGoal: fc.boolean(),
  extraTimeSubstitutionCount: fc.nat(2),
  shootoutKickCount: fc.constantFrom(...SHOOTOUT_KICK_COUNTS),
  sinBinEnabled: createSkewedArbitrary(fc.constant(true), fc.constant(false)),
  sinBinMin: fc.integer({ min: 1, max: 20 }),
});
const team = fc.constantFrom(...TEAMS);
const offset = fc.nat(3);
const codeUnit = fc.nat(0xffff).map(code => String.fromCharCode(code));
// Few distinct names, so that cards and substitutions repeat a player.
const text = createSkewedArbitrary(
  fc.constantFrom('Sam', ' SAM ', 'sam', 'José', 'JOSE\u0301', ''),
  fc.string({ unit: codeUnit, maxLength: 50, size: 'max' }),
);

const startMatchStep = fc.record({
  kind: fc.constant('startMatch'),
  rules,
  savesFormat: fc.boolean(),
  discardsMatch: createSkewedArbitrary(fc.constant(false), fc.boolean()),
});

const WEIGHTED_STEPS: [number, fc.Arbitrary<Step>][] = [
  [
    28,
    fc.record({
      kind: fc.constant('teamEvent'),
      // Few goals, so that many matches are level and reach a tie-break.
      type: createSkewedArbitrary(
        fc.constantFrom('yellow', 'subOut', 'sinBin'),
        fc.constantFrom('goal', 'red', 'corner'),
      ),
      team,
      tapAgeMs: fc.nat(2 * MINUTE_MS),
    }),
  ],
  [
    24,
    fc.record({
      kind: fc.constant('namePlayer'),
      offset,
      field: createSkewedArbitrary(
        fc.constant('player'),
        fc.constant('playerIn'),
      ),
      name: text,
    }),
  ],
  [
    14,
    fc.record({
      kind: fc.constant('advanceClock'),
      durationMs: createSkewedArbitrary(
        fc.integer({ min: -3 * MINUTE_MS, max: 10 * MINUTE_MS }),
        fc.integer({ min: -DAY_MS, max: DAY_MS }),
      ),
    }),
  ],
  [18, fc.constant({ kind: 'togglePeriod' })],
  [24, fc.record({ kind: fc.constant('kick'), scored: fc.boolean() })],
  [8, fc.constant({ kind: 'toggleStoppage' })],
  [8, fc.constant({ kind: 'undo' })],
  [8, startMatchStep],
  [3, fc.constant({ kind: 'relaunch' })],
  [
    4,
    fc.record({
      kind: fc.constant('correctClock'),
      minutes: fc.constantFrom(1, -1),
    }),
  ],
  [
    3,
    fc.record({
      kind: fc.constant('describeStoppage'),
      offset,
      team: fc.constantFrom(null, ...TEAMS),
      note: text,
    }),
  ],
  [3, fc.record({ kind: fc.constant('returnPlayer'), offset })],
  [6, fc.record({ kind: fc.constant('setShootoutFirstTeam'), team })],
  [2, fc.constant({ kind: 'terminateMatch' })],
  [
    2,
    fc.record({
      kind: fc.constant('saveFormat'),
      rules,
      offset: fc.oneof(offset, fc.constant(null)),
    }),
  ],
  [1, fc.record({ kind: fc.constant('deleteFormat'), offset })],
  [1, fc.record({ kind: fc.constant('deleteMatch'), offset })],
];

export const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  ...WEIGHTED_STEPS.map(([weight, arbitrary]) => ({ weight, arbitrary })),
);

/** A kick-off under a random format, followed by up to 120 random steps. */
export const stepSequenceArbitrary: fc.Arbitrary<Step[]> = fc
  .tuple(
    startMatchStep,
    fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
  )
  .map(([firstStep, steps]) => [firstStep, ...steps]);
