export const TIE_BREAKS = [
  'none',
  'extraTime',
  'extraTimeThenPens',
  'pens',
] as const;

export type TieBreak = (typeof TIE_BREAKS)[number];

export const SHOOTOUT_KICK_COUNTS = [3, 5] as const;

export type ShootoutKickCount = (typeof SHOOTOUT_KICK_COUNTS)[number];

export interface FormatRules {
  halfLengthMin: number;
  clockStopsForStoppage: boolean;
  /** Substitutions per team. Null means unlimited. */
  subLimit: number | null;
  rollingSubs: boolean;
  tieBreak: TieBreak;
  etHalfMin: number;
  goldenGoal: boolean;
  /** Added to `subLimit` once regulation time ends. */
  extraTimeSubstitutionCount: number;
  shootoutKickCount: ShootoutKickCount;
  sinBinEnabled: boolean;
  sinBinMin: number;
}

export interface Format extends FormatRules {
  id: string;
  name: string;
  isPreset: boolean;
}
