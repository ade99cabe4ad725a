import type { Format } from '@domain/format/rulesSchema';
import type { KitColor } from '@domain/team/kitColors';
import type { PerTeam, Team, TeamNames } from '@domain/team/teams';
import type {
  CardEvent,
  GoalEvent,
  KickEvent,
  MatchEvent,
  SubstitutionEvent,
} from './events/MatchEvent';
import type { Outcome } from './rules/outcome';
import type { Shootout } from './rules/shootout';
import type { SinBin } from './rules/sinBins';
import type { Timeline } from './timeline/buildTimeline';

export interface MatchTeams extends TeamNames {
  kitColors: PerTeam<KitColor>;
}

export interface MatchSetup extends MatchTeams {
  formatSnapshot: Format;
  rosters: PerTeam<readonly string[]>;
}

/** The stored facts of a match. Everything else is derived from them. */
export interface MatchRecord extends MatchSetup {
  id: string;
  /** Kick-off time as an ISO 8601 string. */
  createdAt: string;
  shootoutFirstTeam: Team;
  /** In `seq` order. */
  events: readonly MatchEvent[];
  /** Ids of the `sinBin` events whose player has returned, in `seq` order. */
  returnedEventIds: readonly string[];
}

/** The events that each rule reads, in match order. */
export interface EventGroups {
  goals: GoalEvent[];
  cards: CardEvent[];
  substitutions: SubstitutionEvent[];
  kicks: KickEvent[];
  timingEvents: MatchEvent[];
}

export interface MatchState extends Timeline, EventGroups, Outcome {
  record: MatchRecord;
  /** Every event, in match order. */
  orderedEvents: MatchEvent[];
  score: PerTeam<number>;
  shootout: Shootout;
  sinBins: SinBin[];
  secondCautions: CardEvent[];
}
