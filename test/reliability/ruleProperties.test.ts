import { MINUTE_MS } from '@domain/duration';
import { getPeriodSequence } from '@domain/format/periods';
import { getTeamStatistics } from '@domain/match/report/statistics';
import { getRemainingMs } from '@domain/match/rules/sinBins';
import { readClock } from '@domain/match/timeline/readClock';
import { TEAMS } from '@domain/team/teams';
import { getNameKey, isolateText } from '@domain/text';
import { flushPromises } from '../flushPromises';
import { applyStep } from './applyStep';
import { assertProperty } from './assertProperty';

/** Calls `checkMatch(match, nowMs)` after each step that is not refused. */
function assertMatchInvariant(checkMatch) {
  return assertProperty((driver, step) => {
    const result = applyStep(driver, step);
    const { match } = driver.store.getState();
    if (match && !result?.reason) {
      checkMatch(match, driver.getNowMs());
    }
  });
}

function isSamePlayer(event, other) {
  return (
    event.team === other.team &&
    event.player !== null &&
    other.player !== null &&
    getNameKey(event.player) === getNameKey(other.player)
  );
}

/** Numbers the periods and their breaks in playing order. */
function getSegmentIndex({ formatSnapshot }, { period, isInBreak }) {
  const periods = getPeriodSequence(formatSnapshot).map(
    definition => definition.period,
  );
  return 2 * [...periods, 'PENS'].indexOf(period) + Number(isInBreak);
}

/** Derives each player's second caution from the event log alone. */
function listExpectedSecondCautions(record) {
  const types = [
    'yellow',
    'secondYellowRed',
    record.formatSnapshot.sinBinCountsAsYellow && 'sinBin',
  ];
  const cautions = record.events.filter(({ type }) => types.includes(type));
  const isCarriedInto = (earlier, later) =>
    later.period === 'PENS'
      ? earlier.period === 'PENS' &&
        (earlier.isInBreak - later.isInBreak || earlier.seq - later.seq) < 0
      : (getSegmentIndex(record, earlier) - getSegmentIndex(record, later) ||
          earlier.at - later.at ||
          earlier.matchMinute - later.matchMinute ||
          earlier.seq - later.seq) < 0;
  return cautions.filter(
    card =>
      cautions.filter(
        other => isSamePlayer(card, other) && isCarriedInto(other, card),
      ).length === 1,
  );
}

/** Derives when a sin bin ends from the event log alone. Infinity if paused. */
function getExpectedEndsAt({ record }, { at }) {
  const { sinBinMin, sinBinUsesPlayingTime } = record.formatSnapshot;
  let remainingMs = sinBinMin * MINUTE_MS;
  if (!sinBinUsesPlayingTime) {
    return at + remainingMs;
  }
  let resumedAtMs = Math.max(at, Date.parse(record.createdAt));
  const events = [...record.events].sort(
    (first, second) =>
      getSegmentIndex(record, first) - getSegmentIndex(record, second) ||
      Number(first.type === 'periodEnd') - Number(second.type === 'periodEnd'),
  );
  for (const event of events) {
    if (['stoppageEnd', 'periodStart'].includes(event.type)) {
      resumedAtMs = Math.max(at, event.at);
    } else if (['stoppageStart', 'periodEnd'].includes(event.type)) {
      if (resumedAtMs + remainingMs <= event.at) {
        break;
      }
      remainingMs -= Math.max(0, event.at - resumedAtMs);
      resumedAtMs = Infinity;
    }
  }
  return resumedAtMs + remainingMs;
}

function listExpectedAlerts(match, nowMs, wallTimeMs) {
  if (!match || ['shootout', 'finished'].includes(match.status)) {
    return [];
  }
  const { events, returnedEventIds } = match.record;
  const dismissals = events
    .filter(({ type }) => type === 'red')
    .concat(listExpectedSecondCautions(match.record));
  return events
    .filter(
      event =>
        event.type === 'sinBin' &&
        !returnedEventIds.includes(event.id) &&
        !dismissals.some(dismissal => isSamePlayer(dismissal, event)),
    )
    .map(event => {
      const teamName = isolateText(match.record[`${event.team}Name`]);
      return {
        id: event.id,
        firesAtMs: wallTimeMs + getExpectedEndsAt(match, event) - nowMs,
        title: 'Sin bin over',
        body: event.player
          ? `${isolateText(event.player)} (${teamName}) may return`
          : `The ${teamName} player may return`,
      };
    })
    .filter(({ firesAtMs }) => firesAtMs > wallTimeMs && firesAtMs < Infinity);
}

/** Returns how many substitutions the team that is furthest over its limit has too many. */
function countExcessSubstitutions({ record }) {
  const { subLimit, periodCount, extraTimeSubstitutionCount, tieBreak } =
    record.formatSnapshot;
  const extraCount = tieBreak.startsWith('extraTime')
    ? extraTimeSubstitutionCount
    : 0;
  const counts = TEAMS.flatMap(team => {
    const substitutions = record.events.filter(
      event => event.type === 'subOut' && event.team === team,
    );
    return [
      substitutions.filter(
        event => getSegmentIndex(record, event) < 2 * periodCount - 1,
      ).length,
      substitutions.length - extraCount,
    ];
  });
  return Math.max(0, Math.max(...counts) - (subLimit ?? Infinity));
}

test('the periods follow the format and each other, and none is in the future', () =>
  assertMatchInvariant(({ record, periodRuns }, nowMs) => {
    expect(periodRuns).toMatchObject(
      getPeriodSequence(record.formatSnapshot).slice(0, periodRuns.length),
    );
    const boundariesMs = periodRuns
      .flatMap(({ startedAt, endedAt }) => [startedAt, endedAt ?? nowMs])
      .concat(nowMs);
    expect(boundariesMs).toEqual(
      [...boundariesMs].sort((first, second) => first - second),
    );
  }));

test('every event lies on the timeline', () =>
  assertMatchInvariant(
    ({ record, periodRuns, currentRun, nextPeriod }, nowMs) => {
      function isInStartedSegment({ period, isInBreak, matchMinute }) {
        if (period === 'PENS') {
          return (
            /pens/i.test(record.formatSnapshot.tieBreak) &&
            !nextPeriod &&
            currentRun.endedAt !== null
          );
        }
        const run = periodRuns.find(other => other.period === period);
        return (
          run &&
          matchMinute > run.offsetMin &&
          (!isInBreak || run.endedAt !== null)
        );
      }
      expect(
        record.events.filter(
          event => event.at > nowMs || !isInStartedSegment(event),
        ),
      ).toEqual([]);
    },
  ));

// A removal or a repair can move an extra-time substitution into regulation.
test('no entry or edit takes a team over its substitution limit', () =>
  assertProperty((driver, step) => {
    const previous = driver.store.getState();
    applyStep(driver, step);
    const { match, lastChange } = driver.store.getState();
    if (
      ['saved', 'added', 'edited', 'teamChanged'].includes(lastChange?.kind)
    ) {
      expect(countExcessSubstitutions(match)).toBeLessThanOrEqual(
        countExcessSubstitutions(previous.match),
      );
    }
  }));

test('no duration is negative, and no countdown exceeds sinBinMin', () =>
  assertMatchInvariant((match, nowMs) => {
    const { sinBinMin } = match.record.formatSnapshot;
    const { elapsedMs, stoppageMs, runningStoppageMs, breakMs } = readClock(
      match,
      nowMs,
    );
    const countdownsMs = match.sinBins.map(sinBin =>
      getRemainingMs(sinBin, nowMs),
    );
    const durationsMs = [
      ...[elapsedMs, stoppageMs, runningStoppageMs ?? 0, breakMs ?? 0],
      ...TEAMS.map(team => getTeamStatistics(match, team, nowMs).stoppageMs),
      ...countdownsMs,
      ...countdownsMs.map(countdownMs => sinBinMin * MINUTE_MS - countdownMs),
    ];
    expect(Math.min(...durationsMs)).toBeGreaterThanOrEqual(0);
  }));

test("a yellow is a secondYellowRed exactly if it is its player's second caution in match order", () =>
  assertMatchInvariant(({ record }) => {
    expect(
      record.events.filter(({ type }) => type === 'secondYellowRed'),
    ).toEqual(
      listExpectedSecondCautions(record).filter(
        ({ type }) => type !== 'sinBin',
      ),
    );
  }));

test('the scheduled alerts equal the running sin bins in id, time and text', () =>
  assertProperty(async (driver, step) => {
    const { clock, notifier } = driver.services;
    applyStep(driver, step);
    await flushPromises();
    const expectedAlerts = listExpectedAlerts(
      driver.store.getState().match,
      driver.getNowMs(),
      clock.getWallTimeMs(),
    );
    expect(notifier.pendingAlerts).toEqual(
      new Map(expectedAlerts.map(alert => [alert.id, alert])),
    );
  }));
