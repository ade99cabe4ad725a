import { getPeriodSequence } from '@domain/format/periods';
import { resolvePlayerLabel } from '@domain/team/resolvePlayerLabel';
import { getOpponent, mapTeams } from '@domain/team/teams';
import type { Team } from '@domain/team/teams';
import { getAvailableActions } from '../rules/availableActions';
import { getPlayerTeam, mapPlayers } from '../rules/knownPlayers';
import { changesLockedSetting } from '../rules/lockedRules';
import { findRun } from '../timeline/buildTimeline';
import type { MatchSetup, MatchState } from '../types';
import { ACTION_UNAVAILABLE } from './MatchChange';
import type { CommandResult } from './MatchChange';
import { isPlayerEvent } from './MatchEvent';
import type { MatchEvent } from './MatchEvent';

/** Returns a function that gives an event's label under the edited roster. */
function createLabelMapper(
  previousRoster: readonly string[],
  nextRoster: readonly string[],
): (label: string) => string {
  const addedLabels = nextRoster.filter(
    label => !previousRoster.includes(label),
  );
  return label => {
    const resolved = resolvePlayerLabel(label, nextRoster);
    // A removed entry that resembles exactly one added entry was respelt.
    const similarLabels = previousRoster.includes(label)
      ? resolved.candidateLabels
      : [];
    const [nextLabel, ...others] = (
      resolved.isKnown ? [resolved.label] : similarLabels
    ).filter(candidate => addedLabels.includes(candidate));
    return nextLabel !== undefined && others.length === 0 ? nextLabel : label;
  };
}

/** Changes the teams, rosters and rules of this match only. */
export function editMatch(
  state: MatchState,
  { setup }: { setup: MatchSetup },
): CommandResult {
  const { record, periodRuns } = state;
  const { homeName, awayName, kitColors, rosters, formatSnapshot } = setup;
  if (changesLockedSetting(state, formatSnapshot)) {
    return { reason: 'settingLocked' };
  }
  const sequence = getPeriodSequence(formatSnapshot);
  const labelMappers = mapTeams(team =>
    createLabelMapper(record.rosters[team], rosters[team]),
  );

  // Each event keeps its time within its period.
  function moveToNewSequence(event: MatchEvent): MatchEvent {
    const run = findRun(state, event.period) ?? state.currentRun;
    const { period, offsetMin } = sequence[periodRuns.indexOf(run)] ?? run;
    return {
      ...event,
      period: event.period === 'PENS' ? 'PENS' : period,
      matchMinute: event.matchMinute - run.offsetMin + offsetMin,
    };
  }

  const events = record.events
    .map(moveToNewSequence)
    .map(event =>
      isPlayerEvent(event)
        ? mapPlayers(event, labelMappers[getPlayerTeam(event)])
        : event,
    );
  return {
    kind: 'edited',
    event: null,
    record: {
      ...record,
      homeName,
      awayName,
      kitColors,
      rosters,
      formatSnapshot,
      events,
    },
  };
}

/** Sets who kicks first, which swaps any kicks between the teams. */
export function setShootoutFirstTeam(
  state: MatchState,
  { team }: { team: Team },
): CommandResult {
  const { record } = state;
  if (
    !getAvailableActions(state).shootoutOrderChange ||
    team === record.shootoutFirstTeam
  ) {
    return ACTION_UNAVAILABLE;
  }
  const events = record.events.map(event =>
    event.type === 'penalty'
      ? { ...event, team: getOpponent(event.team) }
      : event,
  );
  return {
    kind: 'edited',
    event: null,
    record: { ...record, shootoutFirstTeam: team, events },
  };
}
