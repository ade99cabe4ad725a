import { MINUTE_MS } from '@domain/duration';
import type { MatchDriver } from '@test/createMatchDriver';
import { createSession } from './createSession';
import { listKickSteps } from './onTimeSteps';
import type { Replay } from './replaySchema';
import { getShootoutAtMs } from './schedule';
import type { Plan, Step } from './Step';
import { verifyMatch } from './verifyMatch';

/**
 * Plays `plan` and the shootout through the store, which is reloaded from
 * SQLite after each period. Returns one line per mismatch with `replay`.
 */
export function replayMatch(
  driver: MatchDriver,
  replay: Replay,
  { schedule, steps }: Plan,
): string[] {
  const session = createSession(driver);
  const { homeName, awayName } = replay;
  // A replay that failed can leave its match unfinished.
  const discardedMatchId = driver.store.getState().match?.record.id;
  session.compareValue(
    'kick-off',
    driver.startMatch(replay.format, { homeName, awayName, discardedMatchId }),
    'committed',
  );

  const relaunchSteps = schedule.map(({ endAtMs }): Step => ({
    atMs: endAtMs + MINUTE_MS,
    executeAction: driver.relaunchStore,
  }));
  const orderedSteps = [
    ...steps,
    ...relaunchSteps,
    ...listKickSteps(replay, getShootoutAtMs(schedule)),
  ].sort((first, second) => first.atMs - second.atMs);
  let previousAtMs = 0;
  for (const { atMs, executeAction } of orderedSteps) {
    driver.services.clock.advanceTime(atMs - previousAtMs);
    previousAtMs = atMs;
    executeAction(session);
  }

  driver.relaunchStore();
  verifyMatch(session, driver.getMatch(), replay, schedule);
  return session.mismatches;
}
