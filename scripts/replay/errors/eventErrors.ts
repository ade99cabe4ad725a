import { isPlayerEvent } from '@domain/match/events/MatchEvent';
import { findEvent } from '@domain/match/events/recordEdits';
import { getPlayer } from '@domain/match/rules/knownPlayers';
import { getOpponent } from '@domain/team/teams';
import type { Session } from '../createSession';
import {
  enterEvent,
  enterPlayer,
  getEventId,
  getEventName,
  getEventPosition,
  PLAYER_FIELDS,
} from '../eventActions';
import { createEntryStep } from '../onTimeSteps';
import type { ScheduledEvent } from '../schedule';
import { EVENT_ERROR_KINDS } from '../Step';
import type { EventErrorKind, Step } from '../Step';
import {
  canReorder,
  canSwapTeam,
  getDeadlineAtMs,
  getLateEntryAtMs,
  getNextSubstitutionAtMs,
  pickWrongPlayer,
} from './eventConstraints';
import { REPAIR_DEADLINE_MS } from './InjectionContext';
import type { InjectionContext } from './InjectionContext';

/** The wrong input and then its correction, or null if it cannot apply to `event`. */
type ErrorInjector = (
  context: InjectionContext,
  event: ScheduledEvent,
) => { inputSteps: Step[]; correctionStep: Step } | null;

function correctTeam(session: Session, event: ScheduledEvent): void {
  const eventId = getEventId(session, event);
  session.dispatchCommand(`team of ${getEventName(event)}`, {
    name: 'setEventTeam',
    eventId,
    team: event.team,
  });
  // A player whom another event puts on the wrong side has to be named again.
  const stored = findEvent(session.driver.getMatch().record, eventId);
  for (const field of PLAYER_FIELDS.filter(other => event[other])) {
    if (stored && isPlayerEvent(stored) && getPlayer(stored, field) === null) {
      enterPlayer(session, event, field);
    }
  }
}

const ERROR_INJECTORS: Record<EventErrorKind, ErrorInjector> = {
  wrongTeam(context, event) {
    const { atMs, team } = event;
    const deadlineAtMs = Math.min(
      getDeadlineAtMs(context, event),
      getNextSubstitutionAtMs(context, event),
    );
    return canSwapTeam(context, event)
      ? {
          inputSteps: [
            {
              atMs,
              executeAction: session =>
                enterEvent(session, event, { team: getOpponent(team) }),
            },
          ],
          correctionStep: {
            atMs: context.random.getInteger(atMs, deadlineAtMs - 1),
            executeAction: session => correctTeam(session, event),
          },
        }
      : null;
  },

  wrongPlayer(context, event) {
    const { atMs } = event;
    const player = pickWrongPlayer(context, event);
    return {
      inputSteps: [
        {
          atMs,
          executeAction: session => enterEvent(session, event, { player }),
        },
      ],
      correctionStep: {
        atMs: context.random.getInteger(atMs, getDeadlineAtMs(context, event)),
        executeAction: session => enterPlayer(session, event, 'player'),
      },
    };
  },

  lateEntry(context, event) {
    const atMs = getLateEntryAtMs(context, event);
    return atMs !== null && canReorder(event)
      ? {
          inputSteps: [createEntryStep(event, atMs)],
          correctionStep: {
            atMs: context.random.getInteger(
              event.period.endAtMs + REPAIR_DEADLINE_MS + 1,
              getDeadlineAtMs(context, event),
            ),
            executeAction: session =>
              session.dispatchCommand(`minute of ${getEventName(event)}`, {
                name: 'setEventPosition',
                eventId: getEventId(session, event),
                position: getEventPosition(session, event),
              }),
          },
        }
      : null;
  },

  missedEvent: (context, event) =>
    canReorder(event)
      ? {
          inputSteps: [],
          correctionStep: {
            atMs: getDeadlineAtMs(context, event),
            executeAction: session =>
              enterEvent(session, event, {
                position: getEventPosition(session, event),
              }),
          },
        }
      : null,

  accidentalUndo(_, event) {
    const createStep = (
      name: 'undoLastEvent' | 'restorePreviousRecord',
    ): Step => ({
      atMs: event.atMs,
      executeAction: session =>
        session.dispatchCommand(`${name} of ${getEventName(event)}`, { name }),
    });
    return {
      inputSteps: [createEntryStep(event), createStep('undoLastEvent')],
      correctionStep: createStep('restorePreviousRecord'),
    };
  },
};

/** Returns steps that enter `event` with one error, and later correct it. */
export function injectEventError(
  context: InjectionContext,
  event: ScheduledEvent,
): Step[] {
  for (const kind of context.random.shuffleItems(EVENT_ERROR_KINDS)) {
    const error = ERROR_INJECTORS[kind](context, event);
    if (error) {
      return [
        ...error.inputSteps,
        { ...error.correctionStep, correctedError: kind },
      ];
    }
  }
  throw new Error(`No error kind applies to ${getEventName(event)}`);
}

/** Returns steps that enter a goal or card just before `event`, and later delete it. */
export function injectFalseEvent(
  context: InjectionContext,
  event: ScheduledEvent,
): Step[] {
  const { random, rules } = context;
  const cardType = random.getBoolean() ? 'yellow' : 'red';
  const falseEvent: ScheduledEvent = {
    ...event,
    // A false golden goal would finish the match before `event`.
    type: event.type === 'goal' && !rules.goldenGoal ? 'goal' : cardType,
    team: random.getBoolean() ? 'home' : 'away',
    playerIn: null,
    goalType: null,
  };
  falseEvent.player = pickWrongPlayer(context, falseEvent);
  return [
    createEntryStep(falseEvent),
    {
      atMs: random.getInteger(event.atMs, getDeadlineAtMs(context, falseEvent)),
      correctedError: 'falseEvent',
      executeAction: session =>
        session.dispatchCommand(`deletion of ${getEventName(falseEvent)}`, {
          name: 'deleteEvent',
          eventId: getEventId(session, falseEvent),
        }),
    },
  ];
}
