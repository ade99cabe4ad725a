import { formatClock, formatDuration } from '@domain/duration';
import { joinParts } from '@domain/match/report/eventText';
import { getBreakName } from '@domain/match/report/transitionText';
import { formatElapsedTime } from '@domain/match/timeline/clockDisplay';
import { readClock } from '@domain/match/timeline/readClock';
import type { ClockReading } from '@domain/match/timeline/readClock';
import type { MatchState } from '@domain/match/types';

export interface ClockPanelContent {
  look: 'running' | 'stopped' | 'expired' | 'break';
  digits: string;
  /** The state in a few words. A running clock has none. */
  headline: string | null;
  caption: string;
  /** Replaces `caption` beside the digits. */
  shortCaption: string;
}

type Captions = Pick<ClockPanelContent, 'caption' | 'shortCaption'>;

function createCaptions(shortCaption: string, detail: string): Captions {
  return { shortCaption, caption: `${shortCaption}, ${detail}` };
}

function describeStoppageTotal(
  { record, currentRun: run }: MatchState,
  reading: ClockReading,
): Captions {
  const rules = record.formatSnapshot;
  const total = `+${formatDuration(reading.stoppageMs)}`;
  if (run.stoppages.length === 0) {
    return createCaptions(`${run.lengthMin} min ${run.noun}`, 'no stoppage');
  }
  return rules.clockStopsForStoppage
    ? createCaptions(`${total} stoppage`, 'already allowed for')
    : createCaptions(
        `${total} to add`,
        `ends at ${formatElapsedTime(rules, run, reading.plannedEndMs)}`,
      );
}

export function getClockPanelContent(
  match: MatchState,
  nowMs: number,
): ClockPanelContent {
  const run = match.currentRun;
  const reading = readClock(match, nowMs);
  const { elapsedMs, breakMs, runningStoppageMs } = reading;
  const digits = formatElapsedTime(match.record.formatSnapshot, run, elapsedMs);
  if (breakMs !== null) {
    const name =
      match.status === 'breakBeforeET'
        ? 'Extra time is next'
        : getBreakName(run);
    const plannedLength = run.breakMin > 0 && `${run.breakMin} min break`;
    const endTime = `${run.label} ended at ${digits}`;
    return {
      look: 'break',
      digits: formatClock(breakMs),
      headline: reading.isBreakExpired ? `${name} is over` : name,
      caption: joinParts(plannedLength && `of a ${plannedLength}`, endTime),
      shortCaption: plannedLength || endTime,
    };
  }
  const captions = describeStoppageTotal(match, reading);
  if (runningStoppageMs !== null) {
    const headline = `Stopped for ${formatDuration(runningStoppageMs)}`;
    return { look: 'stopped', digits, headline, ...captions };
  }
  if (reading.isPeriodExpired) {
    const headline = `Time is up · ${formatDuration(elapsedMs - reading.plannedEndMs)} over`;
    return { look: 'expired', digits, headline, ...captions };
  }
  return { look: 'running', digits, headline: null, ...captions };
}
