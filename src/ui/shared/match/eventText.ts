import type { FormatRules } from '@domain/format/types';
import { getMinuteLabel, MINUTE_MS } from '@domain/match/clock';
import { getTeamName } from '@domain/match/teams';
import type {
  EventType,
  MatchEvent,
  MatchRecord,
  TeamNames,
} from '@domain/match/types';
import type { IconName } from '../components/Icon';
import type { ToneName } from '../theme';

interface EventAppearance {
  /** Short enough for the second line of the Undo button. */
  name: string;
  icon: IconName;
  /** Without it, an event takes its team's colour. */
  tone?: ToneName;
}

export const EVENT_APPEARANCE: Record<EventType, EventAppearance> = {
  goal: { name: 'Goal', icon: 'soccer' },
  yellow: { name: 'Yellow', icon: 'card', tone: 'yellow' },
  secondYellowRed: { name: '2nd yellow', icon: 'cards', tone: 'red' },
  red: { name: 'Red', icon: 'card', tone: 'red' },
  subOut: { name: 'Sub', icon: 'swap-horizontal' },
  corner: { name: 'Corner', icon: 'flag-triangle' },
  sinBin: { name: 'Sin bin', icon: 'timer-sand' },
  penalty: { name: 'Penalty', icon: 'soccer' },
  stoppageStart: { name: 'Stoppage', icon: 'pause', tone: 'amber' },
  stoppageEnd: { name: 'Resume', icon: 'play' },
  periodStart: { name: 'Period start', icon: 'whistle' },
  periodEnd: { name: 'Period end', icon: 'whistle' },
  matchTermination: { name: 'Finish', icon: 'flag-checkered' },
  clockCorrection: { name: 'Clock', icon: 'clock-edit-outline' },
};

/** Returns `56'` or `45+2'`, or the label of a break or the shootout. */
export function formatEventTime(
  rules: FormatRules,
  time: Pick<MatchEvent, 'period' | 'matchMinute'>,
): string {
  const minuteLabel = getMinuteLabel(rules, time);
  return minuteLabel === null ? time.period : `${minuteLabel}'`;
}

function getEventName(event: MatchEvent): string {
  switch (event.type) {
    case 'secondYellowRed':
      return 'Second yellow, red';
    case 'penalty':
      return event.scored ? 'Penalty scored' : 'Penalty missed';
    case 'stoppageEnd':
      return 'Play resumed';
    case 'periodStart':
      return `Start of ${event.period}`;
    case 'periodEnd':
      return `End of ${event.period}`;
    case 'matchTermination':
      return 'Match finished early';
    case 'clockCorrection': {
      const minutes = (event.correctionMs ?? 0) / MINUTE_MS;
      return `Clock ${minutes < 0 ? '−' : '+'}${Math.abs(minutes)} min`;
    }
    default:
      return EVENT_APPEARANCE[event.type].name;
  }
}

/** Returns `Goal · Riverside`. */
export function getEventTitle(names: TeamNames, event: MatchEvent): string {
  const name = getEventName(event);
  return event.team ? `${name} · ${getTeamName(names, event.team)}` : name;
}

/** Returns the players or the stoppage reason, or null if none was given. */
export function getEventDetail(event: MatchEvent): string | null {
  const { type, player, playerIn, note } = event;
  if (type !== 'subOut') {
    return player ?? note;
  }
  const changes = [player && `${player} off`, playerIn && `${playerIn} on`];
  return changes.filter(Boolean).join(', ') || null;
}

/** Returns `56' · Goal · Riverside · Sam`. */
export function describeEvent(record: MatchRecord, event: MatchEvent): string {
  return [
    formatEventTime(record.formatSnapshot, event),
    getEventTitle(record, event),
    getEventDetail(event),
  ]
    .filter(Boolean)
    .join(' · ');
}
