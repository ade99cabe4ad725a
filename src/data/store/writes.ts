import { isCorruptionError } from '../db/errors';
import { runInTransaction } from '../db/runInTransaction';
import { selectIsWriteLocked } from './selectors';
import type { ActionContext, StoreState, Write, WriteResult } from './types';

export interface WriteActions {
  retryFailedWrite(): void;
  dismissFailedWrite(): void;
}

/** Commits `write` and then publishes its state. */
export function commitWrite(context: ActionContext, write: Write): WriteResult {
  const state = context.getState();
  if (state.fatalError || selectIsWriteLocked(state)) {
    return 'failed';
  }
  let changes: Partial<StoreState>;
  try {
    changes = runInTransaction(context.sqlConnection, write.executeStatements);
  } catch (error) {
    context.storage.isMatchInSync = false;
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

/** Runs one statement that the user did not ask for, and ignores a failure. */
export function tryBackgroundWrite(
  { getState }: ActionContext,
  executeStatement: () => void,
): void {
  try {
    if (!getState().fatalError) {
      executeStatement();
    }
  } catch {
    // The value stored before it stays valid.
  }
}

export function createWriteActions(context: ActionContext): WriteActions {
  function dismissFailedWrite(): void {
    context.setState({ failedWrite: null });
  }

  return {
    dismissFailedWrite,
    retryFailedWrite() {
      const { failedWrite } = context.getState();
      dismissFailedWrite();
      if (failedWrite?.resubmit) {
        failedWrite.resubmit();
      } else if (failedWrite) {
        commitWrite(context, failedWrite);
      }
    },
  };
}
