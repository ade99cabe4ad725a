import * as z from 'zod';
import { TIMED_PERIODS } from '@domain/format/periods';
import { DEFAULT_RULES } from '@domain/format/presets';
import { rulesSchema } from '@domain/format/rulesSchema';
import { TEAMS } from '@domain/team/teams';

const teamSchema = z.enum(TEAMS);
const countsSchema = z.object({ home: z.int(), away: z.int() });

const eventSchema = z.object({
  elapsedSec: z.int().nonnegative(),
  type: z.enum(['goal', 'yellow', 'red', 'substitution']),
  team: teamSchema,
  player: z.string().nullish(),
  playerIn: z.string().nullish(),
  goalType: z.enum(['penalty', 'ownGoal']).nullable().default(null),
  expectedMinuteLabel: z.string(),
});

/** One line of a replay file. docs/testing.md describes the fields. */
export const replaySchema = z.object({
  id: z.string(),
  homeName: z.string(),
  awayName: z.string(),
  format: z
    .looseObject({})
    .transform((rules): unknown => ({ ...DEFAULT_RULES, ...rules }))
    .pipe(rulesSchema),
  periods: z.array(
    z.object({
      period: z.enum(TIMED_PERIODS),
      durationSec: z.int().nonnegative().nullable(),
      events: z.array(eventSchema),
    }),
  ),
  shootoutKicks: z.array(z.object({ team: teamSchema, scored: z.boolean() })),
  expected: z.object({
    winner: z.enum(['home', 'away', 'draw']),
    score: countsSchema,
    shootoutScore: countsSchema.nullable(),
    penaltyGoalCount: countsSchema.optional(),
    ownGoalCount: countsSchema.optional(),
    secondYellowCount: countsSchema,
    dismissalCount: countsSchema,
    substitutionCount: countsSchema,
  }),
});

export type Replay = z.output<typeof replaySchema>;
export type ReplayPeriod = Replay['periods'][number];
export type ReplayEvent = ReplayPeriod['events'][number];
