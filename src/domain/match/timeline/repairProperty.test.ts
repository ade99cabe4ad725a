import fc from 'fast-check';
import { MINUTE_MS } from '@domain/duration';
import { RULE_RANGES, rulesSchema } from '@domain/format/rulesSchema';
import { createMatchSetup } from '@test/createMatchDriver';
import { createMatchRecord } from '../createMatchRecord';
import { deriveMatchState } from '../deriveMatchState';
import { executeCommand } from '../events/executeCommand';
import { isTeamEvent } from '../events/MatchEvent';
import { getRunningStoppage } from './buildTimeline';
import { MAX_CLOCK_MS } from './clockDisplay';
import { getElapsedMs } from './elapsedTime';
import { mayHaveNextPeriodStarted } from './timingCommands';

function createRuleArbitrary(name, schema) {
  const values = [
    true,
    false,
    null,
    ...(schema.unwrap?.().options ?? schema.options ?? []),
  ];
  return fc.oneof(
    ...values
      .filter(value => schema.safeParse(value).success)
      .map(value => fc.constant(value)),
    ...(name in RULE_RANGES ? [fc.integer(RULE_RANGES[name])] : []),
  );
}

const rulesArbitrary = fc.record(
  Object.fromEntries(
    Object.entries(rulesSchema.shape).map(([name, schema]) => [
      name,
      createRuleArbitrary(name, schema),
    ]),
  ),
);

const actionArbitrary = fc.record({
  button: fc.constantFrom(
    ...['goal', 'corner', 'yellow', 'red', 'sinBin', 'subOut'],
    ...['stoppage', 'stoppage', 'period', 'period', 'period', 'correction'],
  ),
  team: fc.constantFrom('home', 'away'),
  /** The time since the previous action, in thousandths of a period. */
  delayPermille: fc.integer({ min: 1, max: 600 }),
  inputError: fc.constantFrom('none', 'forgotten', 'forgotten', 'late'),
  correctionMs: fc.integer({ min: -3 * MINUTE_MS, max: 3 * MINUTE_MS }),
});

function createLog(rules) {
  const log = {
    match: deriveMatchState(
      createMatchRecord('match', createMatchSetup(rules), 0),
    ),
    /** Returns the violation, or undefined if `command` was applied. */
    tryCommand(command, nowMs) {
      const result = executeCommand(log.match, command, nowMs);
      log.match = result.match ?? log.match;
      return result.match ? undefined : result;
    },
    applyCommand(command, nowMs) {
      expect(log.tryCommand(command, nowMs)).toBeUndefined();
    },
  };
  return log;
}

function createCommand(match, { button, team, correctionMs }, at) {
  const type = {
    stoppage: getRunningStoppage(match) ? 'stoppageEnd' : 'stoppageStart',
    period: match.status === 'live' ? 'periodEnd' : 'periodStart',
  }[button];
  return button === 'correction'
    ? { name: 'correctClock', correctionMs }
    : { name: 'saveEvent', type: type ?? button, team, at };
}

/** Gives `log` each of `missedEvents`, from the clocks of the `expected` match. */
function repairLog(log, missedEvents, expected, nowMs) {
  const getPeriodTime = ({ period }) => ({
    period,
    elapsedMs: getElapsedMs(
      expected.record.formatSnapshot,
      expected.periodRuns.find(run => run.period === period),
      nowMs,
    ),
  });
  const commandNames = [];
  while (missedEvents.length > 0) {
    const event = missedEvents.shift();
    const time = getPeriodTime(event);
    const start = log.match.currentRun.stoppages.at(-1)?.startEvent;
    const command = {
      stoppageEnd: {
        name: 'setStoppageLength',
        eventId: start?.id,
        lengthMs: event.at - start?.at,
      },
      periodStart: { name: 'setPeriodStart', ...time },
      periodEnd: { name: 'setPeriodEnd', ...time },
    }[event.type];
    const startsNextPeriod =
      missedEvents[0]?.type === 'periodStart' &&
      mayHaveNextPeriodStarted(log.match, time);
    if (startsNextPeriod) {
      command.nextElapsedMs = getPeriodTime(missedEvents.shift()).elapsedMs;
    }
    if (event.inputError === 'late') {
      log.tryCommand({ name: 'saveEvent', type: event.type, at: nowMs }, nowMs);
    }
    log.applyCommand(command, nowMs);
    commandNames.push(command.name + (startsNextPeriod ? ' with next' : ''));
  }
  return commandNames;
}

/** Returns what `match` says about time, without `id` and `seq`. */
function getTimes(match) {
  return {
    outcome: [match.status, match.currentPeriod, match.ending, match.winner],
    runs: match.periodRuns.map(run => [run.period, run.startedAt, run.endedAt]),
    events: match.orderedEvents.map(event => ({
      ...event,
      id: null,
      seq: null,
    })),
    countdowns: match.sinBins.map(sinBin => [
      sinBin.endsAt,
      sinBin.remainingMs,
    ]),
  };
}

// The order in which timing events can be missed without a repair between them.
const MISSABLE_TYPES = ['stoppageEnd', 'periodEnd', 'periodStart'];

test('a repaired log has the timeline and minutes of one tapped on time', () => {
  const repairCounts = {};

  function compareLogs(rules, actions) {
    const periodMs = rules.halfLengthMin * MINUTE_MS;
    const [onTime, repaired] = [createLog(rules), createLog(rules)];
    const missedEvents = [];
    let nowMs = 0;

    function repairAndCompare(expected) {
      for (const name of repairLog(repaired, missedEvents, expected, nowMs)) {
        repairCounts[name] = (repairCounts[name] ?? 0) + 1;
      }
      expect(getTimes(repaired.match)).toEqual(getTimes(expected));
    }

    for (const { inputError, delayPermille, ...action } of actions) {
      const previous = onTime.match;
      const clockLimitAtMs =
        previous.currentRun.startedAt + MAX_CLOCK_MS - 2 * periodMs;
      if (previous.status === 'finished' || nowMs > clockLimitAtMs) {
        break;
      }
      nowMs += (periodMs * delayPermille) / 1000;
      const command = createCommand(previous, action, nowMs);
      if (onTime.tryCommand(command, nowMs)) {
        continue;
      }
      const event = onTime.match.record.events.at(-1);
      // A clock that a stoppage holds does not identify the instant of the end.
      const isUnrepairable =
        event.type === 'periodEnd' &&
        rules.clockStopsForStoppage &&
        getRunningStoppage(previous);
      const isMissed =
        inputError !== 'none' &&
        !isUnrepairable &&
        MISSABLE_TYPES.includes(event.type);
      if (isMissed && missedEvents.at(-1)?.type !== 'periodStart') {
        missedEvents.push({ ...event, inputError });
      } else if (!isTeamEvent(event) || repaired.tryCommand(command, nowMs)) {
        // The user notices at the next timing event, or at a disabled button.
        repairAndCompare(previous);
        repaired.applyCommand(command, nowMs);
      }
    }
    // After a golden goal, the clock no longer tells when its period started.
    nowMs += onTime.match.ending === 'goldenGoal' ? 0 : MINUTE_MS;
    repairAndCompare(onTime.match);
  }

  fc.assert(
    fc.property(
      rulesArbitrary,
      fc.array(actionArbitrary, { maxLength: 60, size: 'max' }),
      compareLogs,
    ),
    { seed: 10, numRuns: 1000 },
  );
  expect(
    Object.keys(repairCounts).filter(name => repairCounts[name] > 50),
  ).toHaveLength(4);
});
