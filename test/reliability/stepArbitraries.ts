import fc from 'fast-check';
import { MINUTE_MS } from '@domain/duration';
import type { CommandStep, Step } from './Step';
import {
  createSkewedArbitrary,
  durationMs,
  offset,
  roster,
  ruleChanges,
  rules,
  team,
  teamEventType,
  text,
} from './valueArbitraries';

type OmitName<Member> = Member extends unknown ? Omit<Member, 'name'> : never;

/** The compiler requires an entry for every name, so for every command. */
type StepTable<Steps extends Step> = {
  [Name in Steps['name']]: [
    weight: number,
    fields: fc.Arbitrary<OmitName<Extract<Steps, { name: Name }>>>,
  ];
};

const noFields = fc.constant({});
const positionIndex = fc.nat(30);
const signedMinutesMs = fc
  .integer({ min: -90, max: 90 })
  .map(minutes => minutes * MINUTE_MS);
// Mostly shorter than `durationMs`, since a repair into the future is refused.
const elapsedMs = createSkewedArbitrary(fc.nat(3 * MINUTE_MS), durationMs);

const eventInput = fc.oneof(
  {
    weight: 20,
    arbitrary: fc.record({
      type: teamEventType,
      team,
      tapAgeMs: fc.oneof(fc.constant(0), fc.nat(2 * MINUTE_MS)),
    }),
  },
  {
    weight: 16,
    arbitrary: fc.record({
      type: fc.constant('penalty'),
      scored: fc.boolean(),
    }),
  },
  fc.record({
    type: fc.constant('matchTermination'),
    isAbandoned: fc.boolean(),
  }),
);

const COMMAND_STEPS: Omit<
  StepTable<CommandStep>,
  'togglePeriod' | 'toggleStoppage'
> = {
  saveEvent: [50, eventInput],
  addEvent: [8, fc.record({ type: teamEventType, team, positionIndex })],
  undoLastEvent: [8, noFields],
  restorePreviousRecord: [6, noFields],
  deleteEvent: [5, fc.record({ offset })],
  setEventTeam: [3, fc.record({ offset, team })],
  setEventPlayer: [
    26,
    fc.record({
      offset,
      field: createSkewedArbitrary(
        fc.constant('player'),
        fc.constant('playerIn'),
      ),
      text,
    }),
  ],
  setEventPosition: [5, fc.record({ offset, positionIndex })],
  setGoalType: [
    2,
    fc.record({
      offset,
      goalType: fc.constantFrom(null, 'penalty', 'ownGoal'),
    }),
  ],
  setCardReason: [1, fc.record({ offset, note: text })],
  setStoppageDetails: [
    2,
    fc.record({ offset, team: fc.option(team), note: text }),
  ],
  toggleKick: [5, fc.record({ offset })],
  markSinBinReturned: [3, fc.record({ offset })],
  correctClock: [
    2,
    fc.record({ correctionMs: fc.constantFrom(MINUTE_MS, -MINUTE_MS) }),
  ],
  setClock: [2, fc.record({ elapsedMs })],
  setStoppageLength: [5, fc.record({ offset, lengthMs: elapsedMs })],
  setPeriodStart: [6, fc.record({ offset, elapsedMs })],
  setPeriodEnd: [
    8,
    fc.record({
      offset,
      elapsedMs,
      nextElapsedMs: fc.option(elapsedMs, { freq: 2, nil: undefined }),
    }),
  ],
  editMatch: [
    5,
    fc.record({
      rules: ruleChanges,
      setup: fc.record({
        homeName: fc.constantFrom('Riverside', 'Albion'),
        rosters: fc.record({ home: roster, away: roster }),
      }),
    }),
  ],
  setShootoutFirstTeam: [5, fc.record({ team })],
};

const startMatchFields = fc.record({
  rules,
  savesFormat: fc.boolean(),
  discardsMatch: createSkewedArbitrary(fc.constant(false), fc.boolean()),
});

const ALL_STEPS: StepTable<Step> = {
  ...COMMAND_STEPS,
  togglePeriod: [24, noFields],
  toggleStoppage: [10, noFields],
  advanceClock: [30, fc.record({ durationMs })],
  shiftWallTime: [2, fc.record({ offsetMs: signedMinutesMs })],
  reboot: [1, fc.record({ durationMs })],
  relaunch: [3, noFields],
  startMatch: [8, startMatchFields],
  saveFormat: [2, fc.record({ rules, offset: fc.option(offset, { freq: 2 }) })],
  deleteFormat: [1, fc.record({ offset })],
  deleteMatch: [1, fc.record({ offset })],
  setKeepsScreenOn: [1, fc.record({ keepsScreenOn: fc.boolean() })],
  saveSetupDraft: [1, fc.record({ draft: fc.option(text) })],
};

export const COMMAND_NAMES = Object.keys(COMMAND_STEPS);

function createStepArbitrary(
  name: string,
  fields: fc.Arbitrary<object>,
): fc.Arbitrary<Step> {
  return fields.map(values => ({ name, ...values }) as Step);
}

const stepArbitrary: fc.Arbitrary<Step> = fc.oneof(
  ...Object.entries(ALL_STEPS).map(([name, [weight, fields]]) => ({
    weight,
    arbitrary: createStepArbitrary(name, fields),
  })),
);

/** A kick-off under a random format, followed by up to 200 random steps. */
export const stepSequenceArbitrary: fc.Arbitrary<Step[]> = fc
  .tuple(
    createStepArbitrary('startMatch', startMatchFields),
    fc.array(stepArbitrary, { maxLength: 200, size: 'max' }),
  )
  .map(([firstStep, steps]) => [firstStep, ...steps]);
