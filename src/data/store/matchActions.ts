import * as commands from '@domain/match/commands';
import type { EventCommand } from '@domain/match/createEvent';
import { deriveMatchState } from '@domain/match/deriveMatchState';
import type {
  ChangeResult,
  MatchSetup,
  MatchState,
  Team,
} from '@domain/match/types';
import { listFormats, saveFormat } from '../db/formatRepository';
import { getLastFinishedFormatId } from '../db/historyRepository';
import { deleteMatch, saveMatchChanges } from '../db/matchRepository';
import { createId } from './createId';
import { selectLiveMatch } from './selectLiveMatch';
import type { CommitCallback, ActionContext, WriteResult } from './types';
import { commitWrite } from './writes';

export interface StartMatchCommand extends MatchSetup {
  /** If not empty, the snapshot is also saved as a format of this name. */
  newFormatName?: string;
}

type MatchAction<Command> = (
  command: Command,
  onCommit?: CommitCallback,
) => WriteResult;

export interface MatchActions {
  /** Kicks off a new match and, in that transaction, deletes an unfinished one. */
  startMatch: MatchAction<StartMatchCommand>;
  saveEvent: MatchAction<EventCommand>;
  namePlayer: MatchAction<commands.NamePlayerCommand>;
  describeStoppage: MatchAction<commands.DescribeStoppageCommand>;
  /** Marks the sin bin with the given event id as returned. */
  returnPlayer: MatchAction<string>;
  setShootoutFirstTeam: MatchAction<Team>;
  undoLastEvent(onCommit?: CommitCallback): WriteResult;
}

export function createMatchActions(context: ActionContext): MatchActions {
  const { sqlConnection, clock, getState } = context;

  function changeMatch(
    applyChange: (state: MatchState) => ChangeResult,
    onCommit?: CommitCallback,
  ): WriteResult {
    const previous = getState().match;
    if (!previous) {
      return 'actionUnavailable';
    }
    const result = applyChange(previous);
    if (typeof result === 'string') {
      return result;
    }
    const match = deriveMatchState(result);
    return commitWrite(context, {
      onCommit,
      executeStatements() {
        saveMatchChanges(sqlConnection, previous, match);
        return match.winner === previous.winner
          ? { match }
          : {
              match,
              lastFinishedFormatId: getLastFinishedFormatId(sqlConnection),
            };
      },
    });
  }

  function bindCommand<Command>(
    applyCommand: (state: MatchState, command: Command) => ChangeResult,
  ): MatchAction<Command> {
    return (command, onCommit) =>
      changeMatch(state => applyCommand(state, command), onCommit);
  }

  return {
    startMatch({ newFormatName, ...setup }, onCommit) {
      const nowMs = clock.getNowMs();
      const liveMatch = selectLiveMatch(getState());
      const formatSnapshot = newFormatName
        ? {
            ...setup.formatSnapshot,
            id: createId(nowMs),
            name: newFormatName,
            isPreset: false,
          }
        : setup.formatSnapshot;
      const match = deriveMatchState(
        commands.createMatchRecord(
          createId(nowMs),
          { ...setup, formatSnapshot },
          nowMs,
        ),
      );
      return commitWrite(context, {
        onCommit,
        executeStatements() {
          if (liveMatch) {
            deleteMatch(sqlConnection, liveMatch.record.id);
          }
          saveMatchChanges(sqlConnection, null, match);
          if (!newFormatName) {
            return { match };
          }
          saveFormat(sqlConnection, formatSnapshot);
          return { match, savedFormats: listFormats(sqlConnection) };
        },
      });
    },
    saveEvent: bindCommand(commands.appendEvent),
    namePlayer: bindCommand(commands.namePlayer),
    describeStoppage: bindCommand(commands.describeStoppage),
    returnPlayer: bindCommand(commands.returnPlayer),
    setShootoutFirstTeam: bindCommand(commands.setShootoutFirstTeam),
    undoLastEvent: onCommit => changeMatch(commands.removeLastEvent, onCommit),
  };
}
