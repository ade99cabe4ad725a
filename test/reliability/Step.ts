import type { StoreCommand } from '@data/store/matchActions';
import type { FormatRules } from '@domain/format/rulesSchema';
import type { MatchSetup } from '@domain/match/types';

type OmitStateFields<Command> = Command extends unknown
  ? Omit<Command, 'eventId' | 'position' | 'period' | 'at'>
  : never;

/** A command without the fields that depend on the match. */
export type CommandStep = (
  | OmitStateFields<Exclude<StoreCommand, { name: 'editMatch' }>>
  | {
      name: 'editMatch';
      setup?: Partial<MatchSetup>;
      rules?: Partial<FormatRules>;
    }
  | { name: 'togglePeriod' }
  | { name: 'toggleStoppage' }
) & {
  /** Selects the event or period among those that fit, from the latest. */
  offset?: number;
  /** Selects among the available positions, from the earliest minute. */
  positionIndex?: number;
  tapAgeMs?: number;
};

/** One user action or environment change, as JSON. It makes at most one write. */
export type Step =
  | CommandStep
  | { name: 'advanceClock'; durationMs: number }
  | { name: 'shiftWallTime'; offsetMs: number }
  | { name: 'reboot'; durationMs: number }
  | { name: 'relaunch' }
  | {
      name: 'startMatch';
      rules: FormatRules;
      savesFormat?: boolean;
      discardsMatch?: boolean;
    }
  | { name: 'saveFormat'; rules: FormatRules; offset: number | null }
  | { name: 'deleteFormat'; offset: number }
  | { name: 'deleteMatch'; offset: number }
  | { name: 'setKeepsScreenOn'; keepsScreenOn: boolean }
  | { name: 'saveSetupDraft'; draft: unknown };
