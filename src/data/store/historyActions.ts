import { deriveMatchState } from '@domain/match/deriveMatchState';
import type { MatchState } from '@domain/match/types';
import { getLastFinishedFormatId, listMatches } from '../db/historyRepository';
import type { MatchSummary } from '../db/historyRepository';
import { deleteMatch, loadMatch } from '../db/matchRepository';
import type { CommitCallback, ActionContext, WriteResult } from './types';
import { commitWrite } from './writes';

export const HISTORY_PAGE_SIZE = 20;

export interface HistoryActions {
  loadFirstHistoryPage(): void;
  loadNextHistoryPage(): void;
  /** Reads a stored match without publishing it. Throws if the read fails. */
  loadMatch(matchId: string): MatchState;
  deleteMatch(matchId: string, onCommit?: CommitCallback): WriteResult;
}

export function createHistoryActions(context: ActionContext): HistoryActions {
  const { sqlConnection, getState, setState } = context;

  function loadPageAfter(loadedMatches: MatchSummary[]): void {
    try {
      const page = listMatches(
        sqlConnection,
        HISTORY_PAGE_SIZE,
        loadedMatches.at(-1),
      );
      setState({
        history: {
          matches: loadedMatches.concat(page),
          hasNextPage: page.length === HISTORY_PAGE_SIZE,
        },
      });
    } catch (error) {
      setState({ fatalError: error });
    }
  }

  return {
    loadFirstHistoryPage: () => loadPageAfter([]),
    loadNextHistoryPage() {
      const { matches, hasNextPage } = getState().history;
      if (hasNextPage) {
        loadPageAfter(matches);
      }
    },
    loadMatch: matchId => deriveMatchState(loadMatch(sqlConnection, matchId)),
    deleteMatch: (matchId, onCommit) =>
      commitWrite(context, {
        onCommit,
        executeStatements() {
          deleteMatch(sqlConnection, matchId);
          const { match, history } = getState();
          return {
            match: match?.record.id === matchId ? null : match,
            lastFinishedFormatId: getLastFinishedFormatId(sqlConnection),
            history: {
              ...history,
              matches: history.matches.filter(({ id }) => id !== matchId),
            },
          };
        },
      }),
  };
}
