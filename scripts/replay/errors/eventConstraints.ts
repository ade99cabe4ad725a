import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import { getPeriodSequence } from '@domain/format/periods';
import { getNameKey } from '@domain/text';
import { BREAK_MS, getShootoutAtMs } from '../schedule';
import type { ScheduledEvent } from '../schedule';
import type { InjectionContext } from './InjectionContext';

const MAX_ENTRY_DELAY_MS = 5 * MINUTE_MS;

function listEvents({ schedule }: InjectionContext): ScheduledEvent[] {
  return schedule.flatMap(period => period.events);
}

function listSubstitutions(context: InjectionContext): ScheduledEvent[] {
  return listEvents(context).filter(({ type }) => type === 'substitution');
}

function listNameKeys({ player, playerIn }: ScheduledEvent): string[] {
  return [player, playerIn].flatMap(name => (name ? getNameKey(name) : []));
}

function sharesPlayer(first: ScheduledEvent, second: ScheduledEvent): boolean {
  return listNameKeys(first).some(key => listNameKeys(second).includes(key));
}

/**
 * Returns the last time at which `event` can be corrected: for a goal, before
 * the score decides whether extra time or a shootout is played; for any other
 * event, after the match.
 */
export function getDeadlineAtMs(
  { rules, schedule }: InjectionContext,
  { type, period }: ScheduledEvent,
): number {
  const sequence = getPeriodSequence(rules);
  const decisivePeriod = schedule.find(
    (other, index) =>
      other.startAtMs >= period.startAtMs && sequence[index]?.isDecisive,
  );
  return type === 'goal' && decisivePeriod
    ? decisivePeriod.endAtMs + BREAK_MS - MINUTE_MS
    : getShootoutAtMs(schedule) + MINUTE_MS;
}

/** False if `event` is a substitution and the other team has none left. */
export function canSwapTeam(
  context: InjectionContext,
  event: ScheduledEvent,
): boolean {
  const opponentCount = listSubstitutions(context).filter(
    ({ team, atMs }) => team !== event.team && atMs <= event.atMs,
  ).length;
  return (
    event.type !== 'substitution' ||
    opponentCount < (context.rules.subLimit ?? Infinity)
  );
}

/** Returns when a substitution follows the substitution `event`, or `Infinity`. */
export function getNextSubstitutionAtMs(
  context: InjectionContext,
  event: ScheduledEvent,
): number {
  return (
    listSubstitutions(context).find(
      (_, index, events) => events[index - 1] === event,
    )?.atMs ?? Infinity
  );
}

/**
 * False if another event of the same minute names a player of `event`. A typed
 * minute can reverse their order, by which the rules judge that player.
 */
export function canReorder(event: ScheduledEvent): boolean {
  return !event.period.events.some(
    other =>
      other !== event &&
      Math.floor(other.elapsedSec / 60) === Math.floor(event.elapsedSec / 60) &&
      sharesPlayer(other, event),
  );
}

/** Returns a time in a later minute and before the next event, or null. */
export function getLateEntryAtMs(
  { random }: InjectionContext,
  event: ScheduledEvent,
): number | null {
  const { events, endAtMs, getAtMs } = event.period;
  const nextMinuteAtMs = getAtMs((Math.floor(event.elapsedSec / 60) + 1) * 60);
  const latestAtMs = Math.min(
    event.atMs + MAX_ENTRY_DELAY_MS,
    (events[events.indexOf(event) + 1]?.atMs ?? endAtMs) - SECOND_MS,
  );
  return nextMinuteAtMs <= latestAtMs
    ? random.getInteger(nextMinuteAtMs, latestAtMs)
    : null;
}

/**
 * Returns another player of `event`'s team, or an invented one. Nobody in a
 * substitution qualifies, since a false sending-off would refuse their name.
 */
export function pickWrongPlayer(
  context: InjectionContext,
  event: ScheduledEvent,
): string {
  const events = listEvents(context);
  const excludedEvents = [event, ...listSubstitutions(context)];
  const [teammateEvent] = context.random.shuffleItems(
    events.filter(
      other =>
        event.type !== 'substitution' &&
        other.team === event.team &&
        !excludedEvents.some(excluded => sharesPlayer(excluded, other)),
    ),
  );
  return teammateEvent?.player ?? `Unknown ${events.indexOf(event) + 1}`;
}
