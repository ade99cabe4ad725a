import type { StoreCommand } from '@data/store/matchActions';
import {
  isCardEvent,
  isPlayerEvent,
  isTeamEvent,
} from '@domain/match/events/MatchEvent';
import type {
  EventPosition,
  MatchEvent,
} from '@domain/match/events/MatchEvent';
import { getRunningStoppage } from '@domain/match/timeline/buildTimeline';
import {
  getLastMinute,
  listUntimedPositions,
} from '@domain/match/timeline/positionChoices';
import type { MatchState } from '@domain/match/types';
import { selectFromEnd } from './selectFromEnd';
import type { CommandStep } from './Step';

/** Returns each period's first, middle and last minute, then the untimed positions. */
function listPositions(match: MatchState, nowMs: number): EventPosition[] {
  return match.periodRuns
    .flatMap((run): EventPosition[] => {
      const firstMinute = run.offsetMin + 1;
      const lastMinute = getLastMinute(match, run, nowMs);
      return [
        firstMinute,
        Math.floor((firstMinute + lastMinute) / 2),
        lastMinute,
      ].map(matchMinute => ({
        period: run.period,
        matchMinute,
        isInBreak: false,
      }));
    })
    .concat(listUntimedPositions(match, 'yellow'));
}

/** Completes `step` for `match`. The rules may refuse the result. */
export function createCommand(
  match: MatchState,
  step: CommandStep,
  nowMs: number,
): StoreCommand {
  const { record, status } = match;
  const at = nowMs - (step.tapAgeMs ?? 0);

  function selectEvent(predicate: (event: MatchEvent) => boolean): {
    eventId: string;
  } {
    return {
      eventId:
        selectFromEnd(record.events.filter(predicate), step.offset)?.id ?? '',
    };
  }

  function selectPosition(): EventPosition {
    const positions = listPositions(match, nowMs);
    return positions[(step.positionIndex ?? 0) % positions.length]!;
  }

  switch (step.name) {
    case 'saveEvent':
      return { ...step, at };
    case 'togglePeriod':
      return {
        name: 'saveEvent',
        type: status === 'live' ? 'periodEnd' : 'periodStart',
        at,
      };
    case 'toggleStoppage':
      return {
        name: 'saveEvent',
        type: getRunningStoppage(match) ? 'stoppageEnd' : 'stoppageStart',
        at,
      };
    case 'addEvent':
      return { ...step, position: selectPosition() };
    case 'setEventPosition':
      return {
        ...step,
        ...selectEvent(isTeamEvent),
        position: selectPosition(),
      };
    case 'deleteEvent':
      return { ...step, ...selectEvent(() => true) };
    case 'setEventTeam':
      return { ...step, ...selectEvent(isTeamEvent) };
    case 'setEventPlayer':
      return { ...step, ...selectEvent(isPlayerEvent) };
    case 'setCardReason':
      return { ...step, ...selectEvent(isCardEvent) };
    case 'setGoalType':
      return { ...step, ...selectEvent(({ type }) => type === 'goal') };
    case 'toggleKick':
      return { ...step, ...selectEvent(({ type }) => type === 'penalty') };
    case 'markSinBinReturned':
      return { ...step, ...selectEvent(({ type }) => type === 'sinBin') };
    case 'setStoppageDetails':
    case 'setStoppageLength':
      return {
        ...step,
        ...selectEvent(({ type }) => type === 'stoppageStart'),
      };
    case 'setPeriodStart':
    case 'setPeriodEnd': {
      const startsNextPeriod =
        step.name === 'setPeriodStart' && status !== 'live' && !step.offset;
      const { period } =
        (startsNextPeriod && match.nextPeriod) ||
        selectFromEnd(match.periodRuns, step.offset)!;
      return { ...step, period };
    }
    case 'editMatch':
      return {
        name: step.name,
        setup: {
          ...record,
          ...step.setup,
          formatSnapshot: { ...record.formatSnapshot, ...step.rules },
        },
      };
    default:
      return step;
  }
}
