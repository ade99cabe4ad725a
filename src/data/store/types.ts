import type { StoreApi } from 'zustand/vanilla';
import type { Format } from '@domain/format/types';
import type { MatchState, RuleViolation } from '@domain/match/types';
import type { MatchSummary } from '../db/historyRepository';
import type { AlertStatus } from '../notifications/reconcileAlerts';
import type { Services } from '../Services';

/** Runs once the write has committed, which can be after a Retry. */
export type CommitCallback = () => void;

export interface Write {
  /** Runs inside the transaction and returns the state to publish after it. */
  executeStatements(): Partial<StoreState>;
  onCommit?: CommitCallback;
}

export interface FailedWrite extends Write {
  error: unknown;
}

export type WriteResult = 'committed' | 'failed' | RuleViolation;

export interface StoreState {
  /** The unfinished match, or the match that has finished since launch. */
  match: MatchState | null;
  savedFormats: Format[];
  /** Format id of the newest finished match. Null means History is empty. */
  lastFinishedFormatId: string | null;
  /** The pages of History that have been loaded. */
  history: { matches: MatchSummary[]; hasNextPage: boolean };
  /** A write that awaits Retry or dismissal. It blocks all other writes. */
  failedWrite: FailedWrite | null;
  /** Set when the database is corrupt or cannot be read. */
  fatalError: unknown;
  alertStatus: AlertStatus;
}

export type ActionContext = Services & StoreApi<StoreState>;
