import type { PlayerStatus } from '../rules/playerChecks';
import type { MatchRecord } from '../types';
import type { CardEvent, MatchEvent } from './MatchEvent';

export type ChangeKind =
  | 'saved'
  | 'added'
  | 'edited'
  | 'teamChanged'
  | 'undone'
  | 'deleted'
  | 'returnedEarly'
  | 'timingUpdated'
  | 'restored';

/** What a command did, for toasts, vibrations and announcements. */
export interface MatchChange {
  kind: ChangeKind;
  /** The event that was written or removed. Null for a change of settings. */
  event: MatchEvent | null;
  /** The subject in the user's words, such as `Goal 56' for Rovers`. */
  description: string;
  /** A card that this change made a player's second caution. */
  secondCaution: CardEvent | null;
}

/** The reason why the rules refuse a command. */
export type RuleViolation =
  | {
      reason:
        | 'actionUnavailable'
        | 'nameTooLong'
        | 'noteTooLong'
        | 'positionUnavailable'
        | 'substitutionLimit'
        | 'clockOutOfRange'
        | 'futureTime'
        | 'settingLocked';
    }
  | { reason: 'playerRefused'; label: string; status: PlayerStatus }
  | { reason: 'timingConflict'; obstacle: MatchEvent };

export type CommandResult =
  | (Pick<MatchChange, 'kind' | 'event'> & { record: MatchRecord })
  | RuleViolation;

export const ACTION_UNAVAILABLE: RuleViolation = {
  reason: 'actionUnavailable',
};

export function isViolation(result: unknown): result is RuleViolation {
  return typeof result === 'object' && result !== null && 'reason' in result;
}

const RESTORABLE_KINDS: ChangeKind[] = [
  'undone',
  'deleted',
  'returnedEarly',
  'teamChanged',
  'timingUpdated',
];

export function isRestorable({ kind }: MatchChange): boolean {
  return RESTORABLE_KINDS.includes(kind);
}
