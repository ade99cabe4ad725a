import type { MatchSummary } from '@data/db/historyRepository';
import { formatTeamName, joinParts } from '@domain/match/report/eventText';
import { describeEnding, describeScore } from '@domain/match/report/result';
import type { PerTeam, TeamNames } from '@domain/team/teams';
import { isolateText } from '@domain/text';
import { formatDate, formatTimeOfDay } from '@ui/shared/dateText';

/** Returns `Riverside 2–1 Rovers`, or `Riverside v Rovers` without a score. */
export function describeMatch(
  names: TeamNames,
  score?: PerTeam<number>,
): string {
  return score
    ? describeScore(names, score)
    : `${formatTeamName(names, 'home')} v ${formatTeamName(names, 'away')}`;
}

function formatKickOff(
  { createdAt }: MatchSummary,
  formatTime: (timeMs: number) => string,
): string | null {
  const timeMs = Date.parse(createdAt);
  return Number.isNaN(timeMs) ? null : formatTime(timeMs);
}

export function getDayText(match: MatchSummary): string {
  return formatKickOff(match, formatDate) ?? 'Unknown date';
}

/** Returns the kick-off time or day, and how the match ended or else its format. */
export function getSummaryCaption(
  match: MatchSummary,
  showsDay = false,
): string {
  return joinParts(
    formatKickOff(match, showsDay ? formatDate : formatTimeOfDay),
    match.result
      ? (describeEnding(match, match.result) ?? isolateText(match.formatName))
      : 'This match cannot be read',
  );
}

export function getSummaryLabel(match: MatchSummary): string {
  return `${describeMatch(match, match.result?.score)}, ${getDayText(match)}, ${getSummaryCaption(match)}`;
}
