import { isCardEvent } from './events/MatchEvent';
import type { MatchEvent } from './events/MatchEvent';
import { sortInMatchOrder } from './events/matchOrder';
import { listSecondCautions } from './rules/cards';
import { countByTeam, getOutcome } from './rules/outcome';
import { getShootout } from './rules/shootout';
import { listSinBins } from './rules/sinBins';
import { buildTimeline } from './timeline/buildTimeline';
import type { EventGroups, MatchRecord, MatchState } from './types';

function groupEvents(events: MatchEvent[]): EventGroups {
  const groups: EventGroups = {
    goals: [],
    cards: [],
    substitutions: [],
    kicks: [],
  };
  for (const event of events) {
    if (event.type === 'goal') {
      groups.goals.push(event);
    } else if (event.type === 'subOut') {
      groups.substitutions.push(event);
    } else if (event.type === 'penalty') {
      groups.kicks.push(event);
    } else if (isCardEvent(event)) {
      groups.cards.push(event);
    }
  }
  return groups;
}

/** Computes the timeline, then the score and the kicks, and the status last. */
export function deriveMatchState(record: MatchRecord): MatchState {
  const timeline = buildTimeline(record);
  const orderedEvents = sortInMatchOrder(record.events);
  const groups = groupEvents(orderedEvents);
  const score = countByTeam(groups.goals);
  const shootout = getShootout(
    score.home === score.away ? groups.kicks : [],
    record.formatSnapshot.shootoutKickCount,
  );
  const sinBins = listSinBins(record, timeline, groups.cards);
  const secondCautions = listSecondCautions(
    record.formatSnapshot,
    groups.cards,
  );
  const state = Object.assign(
    { record, orderedEvents, score, shootout, sinBins, secondCautions },
    timeline,
    groups,
  );
  return Object.assign(state, getOutcome(state));
}
