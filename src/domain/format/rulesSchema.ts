import * as z from 'zod';

/** The inclusive range of every numeric rule. */
export const RULE_RANGES = {
  periodCount: { min: 1, max: 4 },
  halfLengthMin: { min: 1, max: 60 },
  breakMin: { min: 0, max: 30 },
  quarterBreakMin: { min: 0, max: 30 },
  subLimit: { min: 0, max: 20 },
  substitutionWindowLimit: { min: 1, max: 5 },
  extraTimePeriodCount: { min: 1, max: 2 },
  etHalfMin: { min: 1, max: 30 },
  extraTimeSubstitutionCount: { min: 0, max: 2 },
  shootoutKickCount: { min: 1, max: 5 },
  sinBinMin: { min: 1, max: 20 },
} as const;

export type NumericRuleName = keyof typeof RULE_RANGES;

function createIntegerSchema(name: NumericRuleName): z.ZodInt {
  return z.int().min(RULE_RANGES[name].min).max(RULE_RANGES[name].max);
}

/** A rule that has a default can be absent from a stored format or match. */
export const rulesSchema = z.object({
  periodCount: createIntegerSchema('periodCount').default(2),
  /** The length of each period, however many there are. */
  halfLengthMin: createIntegerSchema('halfLengthMin'),
  /** Half time, or each break between three periods. */
  breakMin: createIntegerSchema('breakMin').default(15),
  /** The break after Q1 and after Q3. */
  quarterBreakMin: createIntegerSchema('quarterBreakMin').default(2),
  clockDisplay: z.enum(['period', 'match', 'countdown']).default('period'),
  clockStopsForStoppage: z.boolean().default(true),
  /** Substitutions per team. Null means unlimited. */
  subLimit: createIntegerSchema('subLimit').nullable(),
  rollingSubs: z.boolean(),
  /** Windows per team in regulation time. Null means unlimited. */
  substitutionWindowLimit: createIntegerSchema('substitutionWindowLimit')
    .nullable()
    .default(null),
  tieBreak: z.enum(['none', 'extraTime', 'extraTimeThenPens', 'pens']),
  extraTimePeriodCount: createIntegerSchema('extraTimePeriodCount').default(2),
  etHalfMin: createIntegerSchema('etHalfMin'),
  goldenGoal: z.boolean(),
  /** Added to `subLimit` once regulation time ends. */
  extraTimeSubstitutionCount: createIntegerSchema(
    'extraTimeSubstitutionCount',
  ).default(0),
  shootoutKickCount: createIntegerSchema('shootoutKickCount').default(5),
  sinBinEnabled: z.boolean(),
  sinBinMin: createIntegerSchema('sinBinMin'),
  sinBinUsesPlayingTime: z.boolean().default(false),
  sinBinCountsAsYellow: z.boolean().default(false),
});

export const formatSchema = rulesSchema.extend({
  id: z.string(),
  name: z.string(),
  isPreset: z.boolean(),
});

export type FormatRules = z.output<typeof rulesSchema>;
export type Format = z.output<typeof formatSchema>;
export type RuleName = keyof FormatRules;
export type TieBreak = FormatRules['tieBreak'];
