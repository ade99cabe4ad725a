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
    timingEvents: [],
  };
  for (const event of events) {
    switch (event.type) {
      case 'corner':
        break;
      case 'goal':
        groups.goals.push(event);
        break;
      case 'subOut':
        groups.substitutions.push(event);
        break;
      case 'yellow':
      case 'secondYellowRed':
      case 'red':
      case 'sinBin':
        groups.cards.push(event);
        break;
      case 'penalty':
        groups.kicks.push(event);
        break;
      default:
        groups.timingEvents.push(event);
    }
  }
  return groups;
}

/** Computes the timeline, then the score and the kicks, and the status last. */
export function deriveMatchState(record: MatchRecord): MatchState {
  const orderedEvents = sortInMatchOrder(record.events);
  const groups = groupEvents(orderedEvents);
  const timeline = buildTimeline(record, groups.timingEvents);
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
  const state = Object.assign(timeline, groups, {
    record,
    orderedEvents,
    score,
    shootout,
    sinBins,
    secondCautions,
  });
  return Object.assign(state, getOutcome(state));
}
