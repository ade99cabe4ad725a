import { SECOND_MS } from '@domain/duration';
import { isPlayerEvent } from '@domain/match/events/MatchEvent';
import type { PlayerEvent } from '@domain/match/events/MatchEvent';
import { getCountedShootoutScore } from '@domain/match/report/result';
import { getTeamStatistics } from '@domain/match/report/statistics';
import { getPlayer, getPlayerFields } from '@domain/match/rules/knownPlayers';
import { countByTeam } from '@domain/match/rules/outcome';
import {
  getElapsedMs,
  getStoppageMs,
} from '@domain/match/timeline/elapsedTime';
import {
  getMinuteLabel,
  getPeriodLabel,
} from '@domain/match/timeline/positionLabels';
import type { MatchState } from '@domain/match/types';
import { resolvePlayerLabel } from '@domain/team/resolvePlayerLabel';
import { mapTeams } from '@domain/team/teams';
import { sanitizeText } from '@domain/text';
import type { Session } from './createSession';
import { getEventId } from './eventActions';
import type { Replay } from './replaySchema';
import type { ScheduledEvent, ScheduledPeriod } from './schedule';

function getResultFields(match: MatchState): Record<string, unknown> {
  const { winner, score, goals, cards } = match;
  return {
    winner,
    score,
    shootoutScore: getCountedShootoutScore(match),
    penaltyGoalCount: countByTeam(
      goals.filter(goal => goal.goalType === 'penalty'),
    ),
    ownGoalCount: countByTeam(
      goals.filter(goal => goal.goalType === 'ownGoal'),
    ),
    secondYellowCount: countByTeam(
      cards.filter(card => card.type === 'secondYellowRed'),
    ),
    dismissalCount: mapTeams(team => getTeamStatistics(match, team).redCount),
    substitutionCount: mapTeams(
      team => getTeamStatistics(match, team).substitutionCount,
    ),
  } satisfies Record<keyof Replay['expected'], unknown>;
}

function verifyEvent(
  { compareValue }: Session,
  match: MatchState,
  stored: PlayerEvent,
  event: ScheduledEvent,
  name: string,
): void {
  const label = getMinuteLabel(match, stored) ?? getPeriodLabel(match, stored);
  compareValue(`minute label of ${name}`, label, event.expectedMinuteLabel);
  compareValue(`team of ${name}`, stored.team, event.team);
  if (stored.type === 'goal') {
    compareValue(`goalType of ${name}`, stored.goalType, event.goalType);
  }
  for (const field of getPlayerFields(stored)) {
    const player = getPlayer(stored, field);
    const text = sanitizeText(event[field] ?? '');
    // The store keeps a player's first spelling, and writes `7` as `#7`.
    const expectedPlayer = text
      ? resolvePlayerLabel(text, player ? [player] : []).label
      : null;
    compareValue(`${field} of ${name}`, player, expectedPlayer);
  }
}

function verifyPeriods(
  { compareValue }: Session,
  { periodRuns, record }: MatchState,
  schedule: ScheduledPeriod[],
): void {
  schedule.forEach(({ period, startAtMs, durationSec, stoppage }, index) => {
    const run = periodRuns[index];
    compareValue('period', run?.period, period);
    if (run) {
      compareValue(
        `startAtMs of ${period}`,
        run.startedAt - Date.parse(record.createdAt),
        startAtMs,
      );
      compareValue(
        `stoppageMs of ${period}`,
        getStoppageMs(run, Infinity),
        stoppage?.lengthMs ?? 0,
      );
    }
    if (run && durationSec !== null) {
      const elapsedMs = getElapsedMs(record.formatSnapshot, run, Infinity);
      compareValue(
        `durationSec of ${period}`,
        Math.floor(elapsedMs / SECOND_MS),
        durationSec,
      );
    }
  });
}

/** Records each difference between the stored `match` and `replay`. */
export function verifyMatch(
  session: Session,
  match: MatchState,
  replay: Replay,
  schedule: ScheduledPeriod[],
): void {
  verifyPeriods(session, match, schedule);
  const storedEvents = match.record.events.filter(isPlayerEvent);
  const events = schedule.flatMap(period => period.events);
  session.compareValue('event count', storedEvents.length, events.length);
  events.forEach((event, index) => {
    const stored = storedEvents.find(
      ({ id }) => id === getEventId(session, event),
    );
    const name = `event ${index + 1}`;
    session.compareValue(`${name} is stored`, stored !== undefined, true);
    if (stored) {
      verifyEvent(session, match, stored, event, name);
    }
  });
  const resultFields = getResultFields(match);
  for (const [name, expected] of Object.entries(replay.expected)) {
    session.compareValue(name, resultFields[name], expected);
  }
}
