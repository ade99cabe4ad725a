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
import { getMatchResult, hasResult } from '@domain/match/report/result';
import type { MatchState } from '@domain/match/types';
import { deleteMatch, saveClockSample } from '../db/matchRepository';
import { saveMatchChanges } from '../db/saveMatchChanges';
import { loadHistoryPage } from './historyActions';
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

/** True if the match's card in History changes, appears or disappears. */
function changesSummary({ previous, match, change }: Transition): boolean {
  return change.event === null || !hasResult(match, getMatchResult(previous));
}

export function createMatchActions(context: ActionContext): MatchActions {
  const { sqlConnection, storage, getState, getNowMs } = context;

  /** Stores `match` as the current one, whatever rows it has now. */
  function rewriteMatch(match: MatchState): void {
    if (storage.pendingMatchId !== null) {
      deleteMatch(sqlConnection, storage.pendingMatchId);
    }
    deleteMatch(sqlConnection, match.record.id);
    saveMatchChanges(sqlConnection, null, match);
    saveClockSample(sqlConnection, match.record.id, getState().clockSample);
  }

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
        if (storage.isMatchInSync) {
          saveMatchChanges(sqlConnection, previous, match);
        } else {
          rewriteMatch(match);
        }
        return {
          history: changesSummary(transition)
            ? loadHistoryPage(sqlConnection)
            : getState().history,
          match,
          lastChange: change,
          restoreStack: getNextRestoreStack(
            getState().restoreStack,
            transition,
          ),
        };
      },
      onCommit() {
        storage.isMatchInSync = true;
        options?.onCommit?.();
      },
    });
  }

  return { previewCommand, dispatchCommand };
}
