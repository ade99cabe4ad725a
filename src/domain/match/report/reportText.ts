import type { Team } from '@domain/team/teams';
import { getNameKey, isolateText } from '@domain/text';
import type { PlayerEvent } from '../events/MatchEvent';
import type { PeriodRun } from '../timeline/buildTimeline';
import { formatPosition } from '../timeline/positionLabels';
import type { MatchState } from '../types';
import {
  describePlayers,
  formatNote,
  formatTeamName,
  getEventName,
  joinParts,
} from './eventText';
import {
  describeResult,
  describeScore,
  formatScore,
  getMatchResult,
} from './result';
import { getScoreAt } from './statistics';

const GOAL_SUFFIXES = { penalty: ' (pen)', ownGoal: ' (og)' };

function getPeriodScoreLabel(run: PeriodRun): string {
  if (run.isDecisive) {
    return `${run.offsetMin + run.lengthMin} min`;
  }
  return run.breakLabel === 'Break' ? run.label : run.breakLabel;
}

/** Returns `HT 1–1 · 90 min 2–2`, for each period end before the final one. */
export function describePeriodScores(state: MatchState): string {
  return joinParts(
    ...state.periodRuns.map(
      run =>
        !(run === state.currentRun && run.isDecisive) &&
        run.endEvent &&
        `${getPeriodScoreLabel(run)} ${formatScore(getScoreAt(state, run.endEvent))}`,
    ),
  );
}

/** Returns one line for each scorer of `team`: `Sam 12', 56' (pen)`. */
export function listScorerLines(state: MatchState, team: Team): string[] {
  const lines = new Map<string, string>();
  for (const goal of state.goals.filter(other => other.team === team)) {
    const { player, goalType } = goal;
    const key = `${goalType === 'ownGoal'}:${getNameKey(player ?? '')}`;
    const time =
      formatPosition(state, goal) + (goalType ? GOAL_SUFFIXES[goalType] : '');
    const line = lines.get(key);
    lines.set(
      key,
      line ? `${line}, ${time}` : `${isolateText(player ?? 'No name')} ${time}`,
    );
  }
  return [...lines.values()];
}

/** Returns the team, players and reason: `Rovers · #4 Sam · Dissent`. */
export function describeEventDetails(
  state: MatchState,
  event: PlayerEvent,
): string {
  const teamName = formatTeamName(state.record, event.team);
  const players = describePlayers(event);
  return event.type === 'goal' && event.goalType === 'ownGoal'
    ? joinParts(`For ${teamName}`, players && `by ${players}`)
    : joinParts(teamName, players, formatNote(event));
}

/** Returns the plain-text report. `dateText` is in the phone's time zone. */
export function createReportText(state: MatchState, dateText: string): string {
  const result = getMatchResult(state);

  function listSectionLines(title: string, events: PlayerEvent[]): string[] {
    const lines = events.map(event =>
      joinParts(
        `${formatPosition(state, event)} ${getEventName(state, event)}`,
        describeEventDetails(state, event),
        event.type === 'sinBin' &&
          state.secondCautions.includes(event) &&
          'Sent off',
      ),
    );
    return lines.length > 0 ? [title, ...lines] : [];
  }

  return [
    [
      describeScore(state.record, state.score),
      result && describeResult(state.record, result),
      describePeriodScores(state),
      dateText,
    ],
    listSectionLines('Goals', state.goals),
    listSectionLines(
      'Cards',
      state.cards.filter(card => card.type !== 'sinBin'),
    ),
    listSectionLines(
      'Sin bins',
      state.sinBins.map(sinBin => sinBin.card),
    ),
    listSectionLines('Substitutions', state.substitutions),
  ]
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
