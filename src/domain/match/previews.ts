import { getElapsedMs, MINUTE_MS } from './clock';
import { appendEvent, removeLastEvent } from './commands';
import { deriveMatchState } from './deriveMatchState';
import type { ChangeResult, MatchState } from './types';

function previewChange(state: MatchState, result: ChangeResult): MatchState {
  return typeof result === 'string' ? state : deriveMatchState(result);
}

/** Returns the state that ending the period at `at` would give. */
export function previewPeriodEnd(state: MatchState, at: number): MatchState {
  return previewChange(state, appendEvent(state, { type: 'periodEnd', at }));
}

/** Returns the state that Undo would give. */
export function previewUndo(state: MatchState): MatchState {
  return previewChange(state, removeLastEvent(state));
}

/** True if Undo changes the status or moves the clock by over a minute. */
export function needsUndoConfirmation(
  state: MatchState,
  nowMs: number,
): boolean {
  const undone = previewUndo(state);
  const shiftMs = getElapsedMs(undone, nowMs) - getElapsedMs(state, nowMs);
  return undone.status !== state.status || Math.abs(shiftMs) > MINUTE_MS;
}
