import * as z from 'zod';
import { parseInteger } from '../text';
import { getPeriodNoun, getPeriodSequence } from './periods';
import type { PeriodNoun } from './periods';
import { DEFAULT_RULES, DEFAULT_SUB_LIMIT } from './presets';
import { RULE_RANGES, rulesSchema } from './rulesSchema';
import type { FormatRules } from './rulesSchema';
import { hasExtraTime, hasShootout } from './tieBreak';

/** The value in Law 3. */
const DEFAULT_WINDOW_LIMIT = 3;

const textRulesSchema = z.object({
  halfLengthMin: z.string(),
  breakMin: z.string(),
  quarterBreakMin: z.string(),
  subLimit: z.string(),
  substitutionWindowLimit: z.string(),
  etHalfMin: z.string(),
  extraTimeSubstitutionCount: z.string(),
  sinBinMin: z.string(),
});

/** Checks the shape of a `RulesInput`, and not the numbers in its text. */
export const rulesInputSchema = rulesSchema.extend({
  ...textRulesSchema.shape,
  hasUnlimitedSubs: z.boolean(),
  hasWindowLimit: z.boolean(),
});

/** Format rules as a form holds them, with numbers as typed. */
export type RulesInput = z.output<typeof rulesInputSchema>;

export type TextRuleName = keyof typeof textRulesSchema.shape;

type PeriodCounts = Pick<RulesInput, 'periodCount' | 'extraTimePeriodCount'>;

function mapTextRules<Value>(
  getValue: (name: TextRuleName) => Value,
): Record<TextRuleName, Value> {
  const names = Object.keys(textRulesSchema.shape) as TextRuleName[];
  return Object.fromEntries(
    names.map(name => [name, getValue(name)]),
  ) as Record<TextRuleName, Value>;
}

/** For a limit that is off, returns the number that switching it on offers. */
function getRuleNumber(rules: FormatRules, name: TextRuleName): number {
  return (
    rules[name] ??
    (name === 'subLimit' ? DEFAULT_SUB_LIMIT : DEFAULT_WINDOW_LIMIT)
  );
}

export function createRulesInput(rules: FormatRules): RulesInput {
  return {
    // Parsing removes the id and the name of a `Format`.
    ...rulesSchema.parse(rules),
    ...mapTextRules(name => String(getRuleNumber(rules, name))),
    hasUnlimitedSubs: rules.subLimit === null,
    hasWindowLimit: rules.substitutionWindowLimit !== null,
  };
}

/** Returns `nextBase` with each field in which `input` differs from `base`. */
export function rebaseRulesInput(
  input: RulesInput,
  base: RulesInput,
  nextBase: RulesInput,
): RulesInput {
  const changes = Object.entries(input).filter(
    ([name, value]) => value !== base[name as keyof RulesInput],
  );
  return { ...nextBase, ...Object.fromEntries(changes) };
}

/** False if the other fields of `input` leave the field `name` no effect. */
export function isRuleApplicable(
  input: RulesInput,
  name: keyof RulesInput,
): boolean {
  switch (name) {
    case 'breakMin':
      return input.periodCount > 1;
    case 'quarterBreakMin':
      return getPeriodNoun(input.periodCount) === 'quarter';
    case 'subLimit':
      return !input.hasUnlimitedSubs;
    case 'substitutionWindowLimit':
      return input.hasWindowLimit;
    case 'etHalfMin':
    case 'extraTimePeriodCount':
    case 'goldenGoal':
      return hasExtraTime(input.tieBreak);
    case 'extraTimeSubstitutionCount':
      return hasExtraTime(input.tieBreak) && !input.hasUnlimitedSubs;
    case 'shootoutKickCount':
      return hasShootout(input.tieBreak);
    case 'sinBinMin':
    case 'sinBinUsesPlayingTime':
    case 'sinBinCountsAsYellow':
      return input.sinBinEnabled;
    default:
      return true;
  }
}

/** Returns what `halfLengthMin` is the length of. */
export function getLengthNoun(periodCount: number): PeriodNoun | 'match' {
  return periodCount === 1 ? 'match' : getPeriodNoun(periodCount);
}

/** Returns what `etHalfMin` is the length of. */
export function getExtraTimeNoun({
  periodCount,
  extraTimePeriodCount,
}: PeriodCounts): PeriodNoun {
  const periods = getPeriodSequence({
    ...DEFAULT_RULES,
    periodCount,
    extraTimePeriodCount,
    tieBreak: 'extraTime',
  });
  return periods.at(-1)?.noun ?? 'period';
}

function getRangeMessage(input: RulesInput, name: TextRuleName): string {
  const [noun, unit] = {
    halfLengthMin: [`a ${getLengthNoun(input.periodCount)} length`, 'minutes'],
    breakMin: ['a break', 'minutes'],
    quarterBreakMin: ['a break', 'minutes'],
    subLimit: ['a limit', 'substitutions'],
    substitutionWindowLimit: ['a limit', 'windows'],
    etHalfMin: [`an extra-time ${getExtraTimeNoun(input)}`, 'minutes'],
    extraTimeSubstitutionCount: ['an allowance', 'extra substitutions'],
    sinBinMin: ['a sin bin length', 'minutes'],
  }[name];
  const { min, max } = RULE_RANGES[name];
  const isMalformed =
    parseInteger(input[name]) === null && input[name].trim() !== '';
  return `Enter ${noun} from ${min} to ${max} ${unit}.${isMalformed ? ' Use a whole number.' : ''}`;
}

export function getMinimumSubLimitMessage(minSubLimit: number): string {
  return `A team has already used ${minSubLimit}, so the limit cannot be lower.`;
}

/**
 * Returns the schema that converts form input to `FormatRules`. An invalid
 * field that does not apply raises no issue, and keeps its `baseRules` value.
 */
export function createRulesFormSchema(
  baseRules = DEFAULT_RULES,
  minSubLimit = 0,
): z.ZodType<FormatRules, RulesInput> {
  return z.custom<RulesInput>().transform((input, context) => {
    function addIssue(name: TextRuleName, message: string): void {
      if (isRuleApplicable(input, name)) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
    }

    const numbers = mapTextRules(name => {
      const { min, max } = RULE_RANGES[name];
      const value = parseInteger(input[name]);
      if (value === null || value < min || value > max) {
        addIssue(name, getRangeMessage(input, name));
        return getRuleNumber(baseRules, name);
      }
      if (name === 'subLimit' && value < minSubLimit) {
        addIssue(name, getMinimumSubLimitMessage(minSubLimit));
      }
      return value;
    });
    const { hasUnlimitedSubs, hasWindowLimit, ...rules } = input;
    return {
      ...rules,
      ...numbers,
      subLimit: hasUnlimitedSubs ? null : numbers.subLimit,
      substitutionWindowLimit: hasWindowLimit
        ? numbers.substitutionWindowLimit
        : null,
    };
  });
}
