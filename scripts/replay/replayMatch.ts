import { isDeepStrictEqual } from 'node:util';
import { getMinuteLabel } from '@domain/match/clock';
import {
  countKicks,
  getKickingTeam,
  getShootoutScore,
} from '@domain/match/shootout';
import { getTeamStatistics } from '@domain/match/statistics';
import { mapTeams } from '@domain/match/teams';
import type { MatchState } from '@domain/match/types';
import type { MatchDriver } from '@test/createMatchDriver';
import type { Replay } from './replaySchema';

function getResultFields(match: MatchState): Record<string, unknown> {
  return {
    winner: match.winner,
    score: match.score,
    shootoutScore: countKicks(match) > 0 ? getShootoutScore(match) : null,
    secondYellowCount: mapTeams(
      team =>
        match.record.events.filter(
          event => event.type === 'secondYellowRed' && event.team === team,
        ).length,
    ),
    dismissalCount: mapTeams(team => getTeamStatistics(match, team).redCount),
    substitutionCount: match.substitutionCounts,
  };
}

/** Plays `replay` through the store and returns one line per mismatch. */
export function replayMatch(driver: MatchDriver, replay: Replay): string[] {
  const mismatches: string[] = [];

  function compareValue(
    name: string,
    actual: unknown,
    expected: unknown,
  ): void {
    if (!isDeepStrictEqual(actual, expected)) {
      mismatches.push(
        `${name}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`,
      );
    }
  }

  const { homeName, awayName } = replay;
  driver.startMatch(replay.format, { homeName, awayName });
  const matchId = driver.getMatch().record.id;

  replay.periods.forEach(({ period, durationSec, events }, periodIndex) => {
    if (periodIndex > 0) {
      driver.advanceClock(15);
      const result = driver.saveTimingEvent('periodStart');
      compareValue(`start of ${period}`, result, 'committed');
    }
    compareValue('period', driver.getMatch().currentPeriod, period);
    let clockSec = 0;
    for (const { elapsedSec, type, team, player, playerIn } of events) {
      driver.advanceClock(0, elapsedSec - clockSec);
      clockSec = elapsedSec;
      const eventType = type === 'substitution' ? 'subOut' : type;
      const result = driver.saveTeamEvent(eventType, team, player, playerIn);
      compareValue(`${type} at ${period} ${elapsedSec} s`, result, 'committed');
    }
    if (durationSec !== null) {
      driver.advanceClock(0, durationSec - clockSec);
      const result = driver.saveTimingEvent('periodEnd');
      compareValue(`end of ${period}`, result, 'committed');
    }
    driver.relaunchStore();
  });

  replay.shootoutKicks.forEach(({ team, scored }, kickIndex) => {
    if (kickIndex === 0) {
      driver.store.actions.setShootoutFirstTeam(team);
    }
    const name = `shootoutKicks[${kickIndex}]`;
    compareValue(`${name}.team`, getKickingTeam(driver.getMatch()), team);
    compareValue(name, driver.saveKick(scored), 'committed');
  });

  driver.relaunchStore();
  const stored = driver.store.actions.loadMatch(matchId);
  const storedLabels = stored.record.events
    .filter(event => event.team !== null)
    .map(event => getMinuteLabel(stored.record.formatSnapshot, event));
  replay.periods
    .flatMap(({ events }) => events)
    .forEach(({ expectedMinuteLabel }, index) => {
      const name = `minute label of event ${index + 1}`;
      compareValue(name, storedLabels[index], expectedMinuteLabel);
    });
  const resultFields = getResultFields(stored);
  for (const [name, expected] of Object.entries(replay.expected)) {
    compareValue(name, resultFields[name], expected);
  }
  return mismatches;
}
