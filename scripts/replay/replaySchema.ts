import * as z from 'zod';
import { DEFAULT_RULES } from '@domain/format/presets';
import { createRulesInput, rulesSchema } from '@domain/format/schema';

const teamSchema = z.enum(['home', 'away']);
const countsSchema = z.object({ home: z.int(), away: z.int() });

const eventSchema = z.object({
  elapsedSec: z.int().nonnegative(),
  type: z.enum(['goal', 'yellow', 'red', 'substitution']),
  team: teamSchema,
  player: z.string().nullish(),
  playerIn: z.string().nullish(),
  expectedMinuteLabel: z.string(),
});

/** One line of a replay file. docs/testing.md describes the fields. */
export const replaySchema = z.object({
  id: z.string(),
  homeName: z.string(),
  awayName: z.string(),
  format: z
    .looseObject({})
    .transform(rules => createRulesInput({ ...DEFAULT_RULES, ...rules }))
    .pipe(rulesSchema),
  periods: z.array(
    z.object({
      period: z.string(),
      durationSec: z.int().nonnegative().nullable(),
      events: z.array(eventSchema),
    }),
  ),
  shootoutKicks: z.array(z.object({ team: teamSchema, scored: z.boolean() })),
  expected: z.object({
    winner: z.enum(['home', 'away', 'draw']),
    score: countsSchema,
    shootoutScore: countsSchema.nullable(),
    secondYellowCount: countsSchema,
    dismissalCount: countsSchema,
    substitutionCount: countsSchema,
  }),
});

export type Replay = z.output<typeof replaySchema>;
