import type { StoreCommand } from '@data/store/matchActions';
import type { WriteResult } from '@data/store/types';
import { MINUTE_MS, SECOND_MS } from '@domain/duration';
import type { FormatRules } from '@domain/format/rulesSchema';
import type {
  GoalType,
  Period,
  PlayerField,
  TeamEventType,
} from '@domain/match/events/MatchEvent';
import type { MatchSetup } from '@domain/match/types';
import type { Team } from '@domain/team/teams';
import { startTestMatch } from './createMatchDriver';
import type { MatchDriver } from './createMatchDriver';

type StepHandler = (driver: MatchDriver, ...words: string[]) => WriteResult;
type CommandParser = (driver: MatchDriver, ...words: string[]) => StoreCommand;

/** Parses `10:05`, `0:00.5` or `-1:00`. */
export function parseDuration(text: string): number {
  const [minutes = 0, seconds = 0] = text.split(':').map(Number);
  return Math.round(minutes * MINUTE_MS + seconds * SECOND_MS);
}

function getEventId(driver: MatchDriver, seq: string): string {
  const { events } = driver.getMatch().record;
  return events.find(event => event.seq === Number(seq))?.id ?? 'missing';
}

const COMMAND_PARSERS: Record<string, CommandParser> = {
  undo: () => ({ name: 'undoLastEvent' }),
  restore: () => ({ name: 'restorePreviousRecord' }),
  delete: (driver, seq) => ({
    name: 'deleteEvent',
    eventId: getEventId(driver, seq),
  }),
  setTeam: (driver, seq, team) => ({
    name: 'setEventTeam',
    eventId: getEventId(driver, seq),
    team: team as Team,
  }),
  setPlayer: (driver, seq, field, ...words) => ({
    name: 'setEventPlayer',
    eventId: getEventId(driver, seq),
    field: field as PlayerField,
    text: words.join(' '),
  }),
  setPosition: (driver, seq, label) => ({
    name: 'setEventPosition',
    eventId: getEventId(driver, seq),
    position: driver.getPosition(label),
  }),
  setGoalType: (driver, seq, goalType?: string) => ({
    name: 'setGoalType',
    eventId: getEventId(driver, seq),
    goalType: (goalType ?? null) as GoalType,
  }),
  setReason: (driver, seq, ...words) => ({
    name: 'setCardReason',
    eventId: getEventId(driver, seq),
    note: words.join(' '),
  }),
  setDetails: (driver, seq, team, ...words) => ({
    name: 'setStoppageDetails',
    eventId: getEventId(driver, seq),
    team: team === 'none' ? null : (team as Team),
    note: words.join(' '),
  }),
  toggleKick: (driver, seq) => ({
    name: 'toggleKick',
    eventId: getEventId(driver, seq),
  }),
  markReturned: (driver, seq) => ({
    name: 'markSinBinReturned',
    eventId: getEventId(driver, seq),
  }),
  setFirstTeam: (_, team) => ({
    name: 'setShootoutFirstTeam',
    team: team as Team,
  }),
  correctClock: (_, duration) => ({
    name: 'correctClock',
    correctionMs: parseDuration(duration),
  }),
  setClock: (_, clock) => ({
    name: 'setClock',
    elapsedMs: parseDuration(clock),
  }),
  setLength: (driver, seq, duration) => ({
    name: 'setStoppageLength',
    eventId: getEventId(driver, seq),
    lengthMs: parseDuration(duration),
  }),
  setStart: (_, period, clock) => ({
    name: 'setPeriodStart',
    period: period as Period,
    elapsedMs: parseDuration(clock),
  }),
  setEnd: (_, period, clock, nextClock?: string) => ({
    name: 'setPeriodEnd',
    period: period as Period,
    elapsedMs: parseDuration(clock),
    nextElapsedMs: nextClock ? parseDuration(nextClock) : undefined,
  }),
};

function parsePlayers(words: string[]): [string?, string?] {
  const [player, playerIn] = words.join(' ').split('>');
  return [player, playerIn];
}

const STEP_HANDLERS: [pattern: RegExp, handleStep: StepHandler][] = [
  [
    /^\+/,
    (driver, duration) => {
      driver.services.clock.advanceTime(parseDuration(duration));
      return 'committed';
    },
  ],
  [
    /^relaunch$/,
    driver => {
      driver.relaunchStore();
      return 'committed';
    },
  ],
  [
    /^endPeriods /,
    (driver, _, periodCount) => {
      driver.endPeriods(Number(periodCount));
      return 'committed';
    },
  ],
  [
    /^(stoppage|period)(Start|End)$/,
    (driver, type) => driver.saveTimingEvent(type as 'periodEnd'),
  ],
  [
    /^(goal|yellow|red|sinBin|subOut|corner) /,
    (driver, type, team, ...words) =>
      driver.saveTeamEvent(
        type as TeamEventType,
        team as Team,
        ...parsePlayers(words),
      ),
  ],
  [
    /^add /,
    (driver, _, label, type, team, ...words) =>
      driver.addTeamEventAt(
        type as TeamEventType,
        team as Team,
        driver.getPosition(label),
        ...parsePlayers(words),
      ),
  ],
  [
    /^(finish|abandon)$/,
    (driver, verb) => driver.terminateMatch(verb === 'abandon'),
  ],
  [
    /^kicks /,
    (driver, _, ...rounds) =>
      Array.from(rounds.join(''), digit => driver.saveKick(digit === '1')).find(
        result => result !== 'committed',
      ) ?? 'committed',
  ],
];

/** Parses a step that is one command of `COMMAND_PARSERS`. */
export function parseCommand(driver: MatchDriver, step: string): StoreCommand {
  const [name = '', ...words] = step.split(' ');
  const parseWords = COMMAND_PARSERS[name];
  if (!parseWords) {
    throw new SyntaxError(`Unknown step "${step}"`);
  }
  return parseWords(driver, ...words);
}

export function executeStep(driver: MatchDriver, step: string): WriteResult {
  const handleStep = STEP_HANDLERS.find(([pattern]) => pattern.test(step))?.[1];
  return handleStep
    ? handleStep(driver, ...step.split(' '))
    : driver.dispatchCommand(parseCommand(driver, step));
}

/** Executes `step` and returns `committed`, `failed` or a violation's reason. */
export function attemptStep(driver: MatchDriver, step: string): string {
  const result = executeStep(driver, step);
  return typeof result === 'string' ? result : result.reason;
}

/** Executes the steps of `script`. Throws unless each one commits. */
export function continueScript(driver: MatchDriver, script: string): void {
  for (const step of script.split(', ').filter(Boolean)) {
    const result = attemptStep(driver, step);
    if (result !== 'committed') {
      throw new Error(`Step "${step}" must commit, received ${result}`);
    }
  }
}

/**
 * Kicks off and executes comma-separated steps through the store, such as
 * `+10:05, subOut home Sam>Kim, add 3 goal away, setTeam 2 home, kicks 10 1`.
 * `+` advances the time, an edit addresses its event by `seq`, and a kick is 1
 * if scored.
 */
export function playScript(
  script: string,
  rules?: Partial<FormatRules>,
  overrides?: Partial<MatchSetup>,
): MatchDriver {
  const driver = startTestMatch(rules, overrides);
  continueScript(driver, script);
  return driver;
}
