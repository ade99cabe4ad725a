import {
  executeCommand,
  reverseTransition,
} from '@domain/match/events/executeCommand';
import type {
  MatchCommand,
  Transition,
} from '@domain/match/events/executeCommand';
import {
  ACTION_UNAVAILABLE,
  isRestorable,
  isViolation,
} from '@domain/match/events/MatchChange';
import type { RuleViolation } from '@domain/match/events/MatchChange';
import { describeAttempt } from '@domain/match/report/changeText';
import { loadMatch } from '../db/loadMatch';
import { saveMatchChanges } from '../db/saveMatchChanges';
import type { ActionContext, WriteOptions, WriteResult } from './types';
import { commitWrite } from './writes';

export type StoreCommand = MatchCommand | { name: 'restorePreviousRecord' };

export interface MatchActions {
  /** Returns what `command` would do now, without storing it. */
  previewCommand(command: StoreCommand): Transition | RuleViolation;
  /** Runs `command` on the current match, commits it, and then publishes it. */
  dispatchCommand(command: StoreCommand, options?: WriteOptions): WriteResult;
}

function getNextRestoreStack(
  stack: Transition[],
  transition: Transition,
): Transition[] {
  if (transition.change.kind === 'restored') {
    return stack.slice(0, -1);
  }
  return isRestorable(transition.change) ? [...stack, transition] : [];
}

export function createMatchActions(context: ActionContext): MatchActions {
  const { sqlConnection, getState, getNowMs } = context;
  // A COMMIT that throws may still have been applied.
  let isStoredStateKnown = true;

  function previewCommand(command: StoreCommand): Transition | RuleViolation {
    const { match, restoreStack } = getState();
    if (!match) {
      return ACTION_UNAVAILABLE;
    }
    if (command.name !== 'restorePreviousRecord') {
      return executeCommand(match, command, getNowMs());
    }
    const transition = restoreStack.at(-1);
    return transition ? reverseTransition(transition) : ACTION_UNAVAILABLE;
  }

  function dispatchCommand(
    command: StoreCommand,
    options?: WriteOptions,
  ): WriteResult {
    const transition = previewCommand(command);
    if (isViolation(transition)) {
      return transition;
    }
    const { previous, match, change } = transition;
    return commitWrite(context, {
      description: describeAttempt(change),
      resubmit: options?.resubmit,
      executeStatements() {
        const stored = isStoredStateKnown
          ? previous
          : loadMatch(sqlConnection, match.record.id);
        isStoredStateKnown = false;
        saveMatchChanges(sqlConnection, stored, match);
        return {
          match,
          lastChange: change,
          restoreStack: getNextRestoreStack(
            getState().restoreStack,
            transition,
          ),
        };
      },
      onCommit() {
        isStoredStateKnown = true;
        options?.onCommit?.();
      },
    });
  }

  return { previewCommand, dispatchCommand };
}
