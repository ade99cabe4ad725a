import * as z from 'zod';
import { countCharacters, getNameKey, sanitizeText } from '../text';
import {
  DEFAULT_RULES,
  DEFAULT_SUB_LIMIT,
  PRESET_FORMATS,
  UNSAVED_FORMAT,
} from './presets';
import { hasExtraTime } from './tieBreak';
import { SHOOTOUT_KICK_COUNTS, TIE_BREAKS } from './types';
import type { Format, FormatRules } from './types';

const MAX_FORMAT_NAME_LENGTH = 30;

export const INTEGER_FIELDS = {
  halfLengthMin: { min: 1, max: 60, noun: 'a half length', unit: 'minutes' },
  subLimit: { min: 0, max: 20, noun: 'a limit', unit: 'substitutions' },
  etHalfMin: { min: 1, max: 30, noun: 'an extra-time half', unit: 'minutes' },
  extraTimeSubstitutionCount: {
    min: 0,
    max: 2,
    noun: 'an allowance',
    unit: 'extra substitutions',
  },
  sinBinMin: { min: 1, max: 20, noun: 'a sin bin length', unit: 'minutes' },
} as const;

export type IntegerFieldName = keyof typeof INTEGER_FIELDS;

/** Returns the integer that `text` spells in digits, or null. */
export function parseInteger(text: string): number | null {
  const digits = sanitizeText(text).normalize('NFKC');
  // Adding 0 converts -0 to 0.
  return /^[+-]?\d+$/.test(digits) ? Number(digits) + 0 : null;
}

const rulesInputSchema = z.object({
  halfLengthMin: z.string(),
  clockStopsForStoppage: z.boolean(),
  hasUnlimitedSubs: z.boolean(),
  subLimit: z.string(),
  rollingSubs: z.boolean(),
  tieBreak: z.enum(TIE_BREAKS),
  etHalfMin: z.string(),
  goldenGoal: z.boolean(),
  extraTimeSubstitutionCount: z.string(),
  shootoutKickCount: z.literal(SHOOTOUT_KICK_COUNTS),
  sinBinEnabled: z.boolean(),
  sinBinMin: z.string(),
});

/** Format rules as a form holds them, with numbers as typed. */
export type RulesInput = z.infer<typeof rulesInputSchema>;

/**
 * Converts form input to `FormatRules`. An invalid field that does not apply,
 * such as `sinBinMin` with sin bins off, takes its default and raises no issue.
 */
export const rulesSchema = rulesInputSchema.transform(
  ({ hasUnlimitedSubs, ...input }, context): FormatRules => {
    function readInteger(name: IntegerFieldName, isRequired: boolean): number {
      const { min, max, noun, unit } = INTEGER_FIELDS[name];
      const value = parseInteger(input[name]);
      if (value !== null && value >= min && value <= max) {
        return value;
      }
      if (isRequired) {
        const isMalformed = value === null && input[name].trim() !== '';
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `Enter ${noun} from ${min} to ${max} ${unit}.${isMalformed ? ' Use a whole number.' : ''}`,
        });
      }
      return DEFAULT_RULES[name] ?? DEFAULT_SUB_LIMIT;
    }

    const withExtraTime = hasExtraTime(input.tieBreak);
    return {
      ...input,
      halfLengthMin: readInteger('halfLengthMin', true),
      subLimit: hasUnlimitedSubs ? null : readInteger('subLimit', true),
      etHalfMin: readInteger('etHalfMin', withExtraTime),
      extraTimeSubstitutionCount: readInteger(
        'extraTimeSubstitutionCount',
        withExtraTime && !hasUnlimitedSubs,
      ),
      sinBinMin: readInteger('sinBinMin', input.sinBinEnabled),
    };
  },
);

export function createRulesInput(rules: FormatRules): RulesInput {
  return {
    halfLengthMin: String(rules.halfLengthMin),
    clockStopsForStoppage: rules.clockStopsForStoppage,
    hasUnlimitedSubs: rules.subLimit === null,
    subLimit: String(rules.subLimit ?? DEFAULT_SUB_LIMIT),
    rollingSubs: rules.rollingSubs,
    tieBreak: rules.tieBreak,
    etHalfMin: String(rules.etHalfMin),
    goldenGoal: rules.goldenGoal,
    extraTimeSubstitutionCount: String(rules.extraTimeSubstitutionCount),
    shootoutKickCount: rules.shootoutKickCount,
    sinBinEnabled: rules.sinBinEnabled,
    sinBinMin: String(rules.sinBinMin),
  };
}

/**
 * Returns the schema of a format name that differs from every built-in name
 * and from those of `otherFormats`. It accepts an empty name.
 */
export function createFormatNameSchema(
  otherFormats: readonly Format[],
): z.ZodString {
  const takenKeys = [...PRESET_FORMATS, UNSAVED_FORMAT, ...otherFormats].map(
    format => getNameKey(format.name),
  );
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(
      name => countCharacters(name) <= MAX_FORMAT_NAME_LENGTH,
      `Use at most ${MAX_FORMAT_NAME_LENGTH} characters for the format name.`,
    )
    .refine(
      name => !takenKeys.includes(getNameKey(name)),
      'There is already a format with this name. Choose another.',
    );
}

/** Returns the first valid name of the form `<name> copy`, `<name> copy 2`. */
export function createCopyName(
  name: string,
  otherFormats: readonly Format[],
): string {
  const nameSchema = createFormatNameSchema(otherFormats);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const prefix = Array.from(name.normalize('NFC'))
      .slice(0, MAX_FORMAT_NAME_LENGTH - suffix.length)
      .join('');
    const result = nameSchema.safeParse(prefix.trimEnd() + suffix);
    if (result.success) {
      return result.data;
    }
  }
}
