import { getPeriodSequence } from '../format/periods';
import { hasShootout } from '../format/tieBreak';
import { getRunningStoppageMs, MINUTE_MS } from './clock';
import { getShootoutWinner } from './shootout';
import { getLeader } from './teams';
import type {
  MatchEvent,
  MatchRecord,
  MatchState,
  PeriodRun,
  Team,
} from './types';

type PeriodState = Pick<
  MatchState,
  'status' | 'currentPeriod' | 'periodRuns' | 'currentRun' | 'nextPeriod'
>;

/** Returns the state fields that starting the period after `endedRuns` sets. */
function createPeriodState(
  record: MatchRecord,
  endedRuns: PeriodRun[],
  startedAt: number,
): PeriodState {
  const [definition, nextPeriod = null] = getPeriodSequence(
    record.formatSnapshot,
  ).slice(endedRuns.length);
  if (!definition) {
    throw new Error(
      `Match ${record.id} has no period at index ${endedRuns.length}`,
    );
  }
  const currentRun: PeriodRun = {
    matchId: record.id,
    startedAt,
    endedAt: null,
    stoppageMs: 0,
    correctionMs: 0,
    ...definition,
  };
  return {
    status: 'live',
    currentPeriod: definition.period,
    periodRuns: [...endedRuns, currentRun],
    currentRun,
    nextPeriod,
  };
}

function endStoppage(state: MatchState, atMs: number): void {
  const durationMs = getRunningStoppageMs(state, atMs);
  const team = state.runningStoppage?.team;
  if (team) {
    state.teamStoppageMs[team] += durationMs;
  }
  state.currentRun.stoppageMs += durationMs;
  state.runningStoppage = null;
}

function stopClock(state: MatchState, atMs: number): void {
  endStoppage(state, atMs);
  state.currentRun.endedAt ??= atMs;
}

function finishMatch(state: MatchState, atMs: number): void {
  stopClock(state, atMs);
  state.status = 'finished';
  state.finishedAt = atMs;
  state.winner = getLeader(state.score) ?? getShootoutWinner(state) ?? 'draw';
}

function endPeriod(state: MatchState, atMs: number): void {
  stopClock(state, atMs);
  const isLevel = getLeader(state.score) === null;
  if (!state.currentRun.isDecisive) {
    state.status = 'halfTime';
  } else if (isLevel && state.nextPeriod) {
    state.status = 'breakBeforeET';
    state.hasReachedExtraTime = true;
  } else if (isLevel && hasShootout(state.record.formatSnapshot.tieBreak)) {
    state.status = 'shootout';
    state.currentPeriod = 'PENS';
  } else {
    finishMatch(state, atMs);
  }
}

function applyTeamEvent(
  state: MatchState,
  event: MatchEvent,
  team: Team,
): void {
  const { formatSnapshot, returnedEventIds } = state.record;
  switch (event.type) {
    case 'goal':
      state.score[team] += 1;
      if (formatSnapshot.goldenGoal && state.currentRun.isExtraTime) {
        finishMatch(state, event.at);
      }
      break;
    case 'subOut':
      state.substitutionCounts[team] += 1;
      break;
    case 'sinBin':
      state.sinBins.push({
        eventId: event.id,
        team,
        player: event.player,
        endsAt: event.at + formatSnapshot.sinBinMin * MINUTE_MS,
        notificationId: event.id,
        returned: returnedEventIds.includes(event.id),
      });
      break;
    case 'penalty':
      state.kicks[team].push(event.scored === true);
      if (getShootoutWinner(state)) {
        finishMatch(state, event.at);
      }
      break;
  }
}

function applyEvent(state: MatchState, event: MatchEvent): void {
  switch (event.type) {
    case 'stoppageStart':
      state.runningStoppage = event;
      break;
    case 'stoppageEnd':
      endStoppage(state, event.at);
      break;
    case 'clockCorrection':
      state.currentRun.correctionMs += event.correctionMs ?? 0;
      break;
    case 'periodStart':
      Object.assign(
        state,
        createPeriodState(state.record, state.periodRuns, event.at),
      );
      break;
    case 'periodEnd':
      endPeriod(state, event.at);
      break;
    case 'matchTermination':
      finishMatch(state, event.at);
      break;
    default:
      if (event.team) {
        applyTeamEvent(state, event, event.team);
      }
  }
}

/**
 * Computes the match state by replaying `record.events`. It runs on every
 * save, so the replay mutates one new object instead of copying it per event.
 */
export function deriveMatchState(record: MatchRecord): MatchState {
  const state: MatchState = {
    record,
    hasReachedExtraTime: false,
    winner: null,
    finishedAt: null,
    score: { home: 0, away: 0 },
    substitutionCounts: { home: 0, away: 0 },
    runningStoppage: null,
    teamStoppageMs: { home: 0, away: 0 },
    sinBins: [],
    kicks: { home: [], away: [] },
    ...createPeriodState(record, [], Date.parse(record.createdAt)),
  };
  for (const event of record.events) {
    applyEvent(state, event);
  }
  return state;
}
