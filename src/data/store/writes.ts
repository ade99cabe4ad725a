import { isCorruptionError } from '../db/errors';
import { runInTransaction } from '../db/runInTransaction';
import type { ActionContext, StoreState, Write, WriteResult } from './types';

export interface WriteActions {
  retryFailedWrite(): WriteResult;
  dismissFailedWrite(): void;
}

function attemptWrite(context: ActionContext, write: Write): WriteResult {
  let changes: Partial<StoreState>;
  try {
    changes = runInTransaction(context.sqlConnection, write.executeStatements);
  } catch (error) {
    context.setState(
      isCorruptionError(error)
        ? { fatalError: error, failedWrite: null }
        : { failedWrite: { ...write, error } },
    );
    return 'failed';
  }
  context.setState({ failedWrite: null, ...changes });
  write.onCommit?.();
  return 'committed';
}

/**
 * Commits `write` and then publishes its state. Refuses while another write
 * awaits Retry, because that one was computed from the current state.
 */
export function commitWrite(context: ActionContext, write: Write): WriteResult {
  const { failedWrite, fatalError } = context.getState();
  return failedWrite || fatalError
    ? 'actionUnavailable'
    : attemptWrite(context, write);
}

export function createWriteActions(context: ActionContext): WriteActions {
  return {
    retryFailedWrite() {
      const { failedWrite, fatalError } = context.getState();
      return failedWrite && !fatalError
        ? attemptWrite(context, failedWrite)
        : 'actionUnavailable';
    },
    dismissFailedWrite() {
      context.setState({ failedWrite: null });
    },
  };
}
