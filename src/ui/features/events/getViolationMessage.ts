import { formatClock } from '@domain/duration';
import { MAX_NOTE_LENGTH } from '@domain/match/events/editCommands';
import type { RuleViolation } from '@domain/match/events/MatchChange';
import { describeEvent } from '@domain/match/report/eventText';
import type { PlayerStatus } from '@domain/match/rules/playerChecks';
import { MAX_CLOCK_MS } from '@domain/match/timeline/clockDisplay';
import type { MatchState } from '@domain/match/types';
import { MAX_PLAYER_LABEL_LENGTH } from '@domain/team/playerLabel';
import { isolateText } from '@domain/text';

const STATUS_PHRASES: Record<PlayerStatus, string> = {
  sentOff: 'has already been sent off',
  inSameSubstitution: 'cannot replace themselves',
  replaced: 'has already been replaced, and this format has no rolling subs',
  cameOn: 'is already on the pitch',
  inSinBin: 'is in the sin bin',
  cautioned: 'is on a yellow',
  off: 'is off the pitch',
  on: 'is on the pitch',
};

export function describePlayerStatus(
  label: string,
  status: PlayerStatus,
): string {
  return `${isolateText(label)} ${STATUS_PHRASES[status]}.`;
}

/** Says, in the user's words, why the rules refused a command. */
export function getViolationMessage(
  match: MatchState,
  violation: RuleViolation,
): string {
  switch (violation.reason) {
    case 'playerRefused':
      return describePlayerStatus(violation.label, violation.status);
    case 'nameTooLong':
      return `Use at most ${MAX_PLAYER_LABEL_LENGTH} characters for a name.`;
    case 'noteTooLong':
      return `Use at most ${MAX_NOTE_LENGTH} characters for a reason.`;
    case 'positionUnavailable':
      return 'That minute has not been played.';
    case 'substitutionLimit':
      return 'That team has used all its substitutions.';
    case 'clockOutOfRange':
      return `Enter a time from the start of the period to ${formatClock(MAX_CLOCK_MS)}.`;
    case 'futureTime':
      return 'That would be in the future.';
    case 'timingConflict':
      return `“${describeEvent(match, violation.obstacle)}” is in the way. Change that first.`;
    case 'settingLocked':
    case 'actionUnavailable':
      return 'That is not possible at this point in the match.';
  }
}
