import { formatDuration } from '@domain/duration';
import type {
  KickEvent,
  MatchEvent,
  PlayerEvent,
  TeamEvent,
} from '@domain/match/events/MatchEvent';
import {
  describePlayers,
  formatNote,
  formatTeamName,
  getEventName,
  joinParts,
} from '@domain/match/report/eventText';
import { describeEventDetails } from '@domain/match/report/reportText';
import {
  describeTermination,
  formatScore,
  getMatchResult,
} from '@domain/match/report/result';
import { getScoreAt } from '@domain/match/report/statistics';
import { isKickCounted } from '@domain/match/rules/shootout';
import { exceedsWindowLimit } from '@domain/match/rules/substitutions';
import {
  findRun,
  findStoppage,
  getRunningStoppage,
} from '@domain/match/timeline/buildTimeline';
import { getClockText } from '@domain/match/timeline/clockDisplay';
import { getStoppageLengthMs } from '@domain/match/timeline/elapsedTime';
import { formatPosition } from '@domain/match/timeline/positionLabels';
import type { MatchState } from '@domain/match/types';
import { formatTimeOfDay } from '@ui/shared/dateText';
import type { EventItemContent } from './EventItem';

function getPlayerPrompt({ type }: PlayerEvent): string {
  if (type === 'goal') {
    return 'Tap to add scorer';
  }
  return type === 'subOut' ? 'Tap to add players' : 'Tap to add player';
}

function getTitleSuffix(
  match: MatchState,
  event: TeamEvent | KickEvent,
): string | false {
  switch (event.type) {
    case 'goal':
      return formatScore(getScoreAt(match, event));
    case 'subOut':
      return exceedsWindowLimit(match, event) && 'Over the window limit';
    case 'sinBin':
      return match.secondCautions.includes(event) && 'Sent off';
    case 'penalty':
      return !isKickCounted(match, event) && 'Not counted';
    default:
      return false;
  }
}

export function getItemContent(
  match: MatchState,
  event: TeamEvent | KickEvent,
  isEditable: boolean,
): EventItemContent {
  const { type, team } = event;
  const isUncounted = type === 'penalty' && !isKickCounted(match, event);
  return {
    type,
    tone: isUncounted ? 'disabled' : match.record.kitColors[team],
    time: formatPosition(match, event),
    title: joinParts(getEventName(match, event), getTitleSuffix(match, event)),
    detail:
      type === 'penalty' || type === 'corner'
        ? formatTeamName(match.record, team)
        : joinParts(
            describeEventDetails(match, event),
            isEditable && !describePlayers(event) && getPlayerPrompt(event),
          ),
  };
}

function describePeriodEnd(match: MatchState, event: MatchEvent): string {
  const run = findRun(match, event.period);
  const name = event.period === '1H' ? 'Half time' : getEventName(match, event);
  const isFullTime =
    match.status === 'finished' &&
    event === match.currentRun.endEvent &&
    run?.isDecisive;
  return joinParts(
    isFullTime ? 'Full time' : name,
    formatScore(getScoreAt(match, event)),
    getClockText(match, event.at, run),
  );
}

export function getDividerText(match: MatchState, event: MatchEvent): string {
  const heading = `${getEventName(match, event)} at ${formatPosition(match, event)}`;
  switch (event.type) {
    case 'periodStart':
      return `${findRun(match, event.period)?.label} started at ${formatTimeOfDay(event.at)}`;
    case 'periodEnd':
      return describePeriodEnd(match, event);
    case 'stoppageStart': {
      const stoppage =
        event !== getRunningStoppage(match) && findStoppage(match, event);
      return joinParts(
        heading,
        stoppage
          ? formatDuration(
              getStoppageLengthMs(stoppage.run, stoppage, Infinity),
            )
          : 'running',
        formatNote(event),
        event.team && formatTeamName(match.record, event.team),
      );
    }
    case 'matchTermination': {
      const result = getMatchResult(match);
      return (result && describeTermination(result)) ?? heading;
    }
    default:
      return heading;
  }
}
