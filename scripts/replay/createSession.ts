import { isDeepStrictEqual } from 'node:util';
import type { StoreCommand } from '@data/store/matchActions';
import { isViolation } from '@domain/match/events/MatchChange';
import type { MatchDriver } from '@test/createMatchDriver';
import type { ScheduledEvent } from './schedule';

/** The state of one match's replay. */
export interface Session {
  driver: MatchDriver;
  mismatches: string[];
  /** The id under which each event of the replay was stored. */
  eventIds: Map<ScheduledEvent, string>;
  compareValue(name: string, actual: unknown, expected: unknown): void;
  /** Returns whether `command` committed, and records a mismatch if not. */
  dispatchCommand(name: string, command: StoreCommand): boolean;
}

export function createSession(driver: MatchDriver): Session {
  const session: Session = {
    driver,
    mismatches: [],
    eventIds: new Map(),
    compareValue(name, actual, expected) {
      if (!isDeepStrictEqual(actual, expected)) {
        session.mismatches.push(
          `${name}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`,
        );
      }
    },
    dispatchCommand(name, command) {
      const result = driver.dispatchCommand(command);
      session.compareValue(
        name,
        isViolation(result) ? result.reason : result,
        'committed',
      );
      return result === 'committed';
    },
  };
  return session;
}
