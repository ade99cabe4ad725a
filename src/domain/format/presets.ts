import type { Format, FormatRules } from './types';

export const DEFAULT_SUB_LIMIT = 5;

export const DEFAULT_RULES: FormatRules = {
  halfLengthMin: 45,
  clockStopsForStoppage: true,
  subLimit: DEFAULT_SUB_LIMIT,
  rollingSubs: false,
  tieBreak: 'none',
  etHalfMin: 15,
  goldenGoal: false,
  extraTimeSubstitutionCount: 0,
  shootoutKickCount: 5,
  sinBinEnabled: false,
  sinBinMin: 10,
};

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
  createPreset(7, { halfLengthMin: 25, subLimit: null, rollingSubs: true }),
  createPreset(5, { halfLengthMin: 20, subLimit: null, rollingSubs: true }),
] as const;

/** The starting point of a format that is played once and not saved. */
export const UNSAVED_FORMAT: Format = {
  id: 'custom',
  name: 'Custom',
  isPreset: false,
  ...DEFAULT_RULES,
};
