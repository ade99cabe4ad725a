import type { StoreApi } from 'zustand/vanilla';
import type { Format } from '@domain/format/rulesSchema';
import type { Transition } from '@domain/match/events/executeCommand';
import type {
  MatchChange,
  RuleViolation,
} from '@domain/match/events/MatchChange';
import type { MatchState } from '@domain/match/types';
import type { ClockSample } from '../clock/clockSample';
import type { MatchSummary } from '../db/historyRepository';
import type { MatchIdentity } from '../db/matchRepository';
import type { AlertStatus } from '../notifications/reconcileAlerts';
import type { Services } from '../Services';

export interface WriteOptions {
  /** Runs once the write has committed, which can be after a Retry. */
  onCommit?: () => void;
  /**
   * Submits the form or confirm that owns the write again. Retry then calls
   * it, instead of repeating values that the user may have changed since.
   */
  resubmit?: () => void;
}

/** The options of a write that must not outlive its form or confirm. */
export type OwnedWriteOptions = WriteOptions & { resubmit: () => void };

export interface Write extends WriteOptions {
  /** What would be lost, in the user's words. */
  description: string;
  /** Runs inside the transaction and returns the state to publish after it. */
  executeStatements(): Partial<StoreState>;
}

export interface FailedWrite extends Write {
  error: unknown;
}

export type WriteResult = 'committed' | 'failed' | RuleViolation;

export interface StoreState {
  /** The match that kicked off last. It can be changed until the next does. */
  match: MatchState | null;
  /** Set instead of `match` if that match's rows are invalid. */
  damagedMatch: MatchIdentity | null;
  /** The change that gave `match`. Null after a launch or a kick-off. */
  lastChange: MatchChange | null;
  /** The changes that Put back can reverse, the latest last. */
  restoreStack: Transition[];
  clockSample: ClockSample;
  savedFormats: Format[];
  keepsScreenOn: boolean;
  /** The pages of History that have been loaded. */
  history: { matches: MatchSummary[]; hasNextPage: boolean };
  failedWrite: FailedWrite | null;
  /** Set when the database is corrupt or cannot be read. */
  fatalError: unknown;
  alertStatus: AlertStatus;
}

export interface MonotonicClock {
  /** Returns monotonic epoch milliseconds, the time of every stored event. */
  getNowMs(): number;
}

/** How the stored rows can differ from the published state. */
interface StorageStatus {
  /**
   * False if the stored result was stale at launch, or after a failed write: a
   * COMMIT that throws may have been applied.
   */
  isMatchInSync: boolean;
  /** The id of a kick-off that failed, and that may have been applied. */
  pendingMatchId: string | null;
}

export interface ActionContext
  extends Services, StoreApi<StoreState>, MonotonicClock {
  storage: StorageStatus;
}
