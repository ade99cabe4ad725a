import { rulesSchema } from './rulesSchema';
import type { Format, FormatRules } from './rulesSchema';

export const DEFAULT_SUB_LIMIT = 5;

export const DEFAULT_RULES: FormatRules = rulesSchema.parse({
  halfLengthMin: 45,
  subLimit: DEFAULT_SUB_LIMIT,
  rollingSubs: false,
  tieBreak: 'none',
  etHalfMin: 15,
  goldenGoal: false,
  sinBinEnabled: false,
  sinBinMin: 10,
});

const UNLIMITED_ROLLING_SUBS = { subLimit: null, rollingSubs: true };

function createPreset(
  playerCount: number,
  rules: Partial<FormatRules>,
): Format {
  return {
    id: String(playerCount),
    name: `${playerCount}-a-side`,
    isPreset: true,
    ...DEFAULT_RULES,
    ...rules,
  };
}

export const PRESET_FORMATS = [
  createPreset(11, {}),
  createPreset(7, {
    halfLengthMin: 25,
    breakMin: 10,
    ...UNLIMITED_ROLLING_SUBS,
  }),
  createPreset(5, {
    halfLengthMin: 20,
    breakMin: 5,
    ...UNLIMITED_ROLLING_SUBS,
  }),
] as const;

/** The starting point of a format that is played once and not saved. */
export const UNSAVED_FORMAT: Format = {
  id: 'custom',
  name: 'Custom',
  isPreset: false,
  ...DEFAULT_RULES,
};
