import { getOpponent } from '@domain/team/teams';
import type { PerTeam, TeamNames } from '@domain/team/teams';
import type { Ending, Winner } from '../rules/outcome';
import { formatPosition } from '../timeline/positionLabels';
import type { MatchState } from '../types';
import { formatTeamName, joinParts } from './eventText';

/** What History stores about a finished match. */
export interface MatchResult {
  score: PerTeam<number>;
  /** Null if no kick counts. */
  shootoutScore: PerTeam<number> | null;
  winner: Winner | null;
  ending: Ending;
  /** Where the match was ended early or abandoned: `32'`, `HT` or `PENS`. */
  terminationLabel: string | null;
}

const ENDING_SUFFIXES: Partial<Record<Ending, string>> = {
  extraTime: ' after extra time',
  goldenGoal: ' with a golden goal',
  shootout: ' on penalties',
};

const TERMINATION_PHRASES: Record<string, string> = {
  PENS: 'in the shootout',
  Break: 'in a break',
};

export function getCountedShootoutScore({
  shootout,
}: MatchState): PerTeam<number> | null {
  return shootout.countedKickCount > 0 ? shootout.score : null;
}

/** Returns null until the match is finished. */
export function getMatchResult(state: MatchState): MatchResult | null {
  const { score, winner, ending, termination } = state;
  return (
    ending && {
      score,
      shootoutScore: getCountedShootoutScore(state),
      winner,
      ending,
      terminationLabel: termination && formatPosition(state, termination),
    }
  );
}

/** True if `result` equals the result that the events of `state` give. */
export function hasResult(
  state: MatchState,
  result: MatchResult | null,
): boolean {
  return JSON.stringify(getMatchResult(state)) === JSON.stringify(result);
}

/** Returns when a finished match ended. */
export function getFinishedAt(state: MatchState): number {
  const { termination, kicks, shootout, currentRun } = state;
  const lastEvent = termination ?? kicks[shootout.countedKickCount - 1];
  return lastEvent?.at ?? currentRun.endedAt ?? currentRun.startedAt;
}

/** Returns `2–1`. */
export function formatScore({ home, away }: PerTeam<number>): string {
  return `${home}–${away}`;
}

/** Returns `Riverside 2–1 Rovers`. */
export function describeScore(
  names: TeamNames,
  score: PerTeam<number>,
): string {
  return `${formatTeamName(names, 'home')} ${formatScore(score)} ${formatTeamName(names, 'away')}`;
}

/** Returns `Abandoned at 32'` or `Ended early at 32'`, or else null. */
export function describeTermination({
  ending,
  terminationLabel: label,
}: MatchResult): string | null {
  const verb = ending === 'abandoned' ? 'Abandoned' : 'Ended early';
  return label && `${verb} ${TERMINATION_PHRASES[label] ?? `at ${label}`}`;
}

function describeWinner(names: TeamNames, result: MatchResult): string | null {
  const { winner, ending } = result;
  const suffix = ENDING_SUFFIXES[ending] ?? '';
  const score = (ending === 'shootout' && result.shootoutScore) || result.score;
  if (winner === 'draw') {
    return `Draw, ${formatScore(score)}${suffix}`;
  }
  return (
    winner &&
    `${formatTeamName(names, winner)} win ${score[winner]}–${score[getOpponent(winner)]}${suffix}`
  );
}

/** Returns the result in words, such as `Rovers win 4–2 on penalties`. */
export function describeResult(names: TeamNames, result: MatchResult): string {
  return joinParts(describeWinner(names, result), describeTermination(result));
}

/** Returns what the score alone does not say, or null after regulation time. */
export function describeEnding(
  names: TeamNames,
  result: MatchResult,
): string | null {
  switch (result.ending) {
    case 'extraTime':
      return 'After extra time';
    case 'goldenGoal':
      return 'Won with a golden goal';
    case 'shootout':
      return describeWinner(names, result);
    default:
      return describeTermination(result);
  }
}
