import type { MatchState } from '@domain/match/types';
import { listMatches } from '../db/historyRepository';
import type { MatchSummary } from '../db/historyRepository';
import { loadMatch } from '../db/loadMatch';
import { deleteMatch } from '../db/matchRepository';
import type { SqlConnection } from '../db/SqlConnection';
import type {
  ActionContext,
  OwnedWriteOptions,
  StoreState,
  WriteResult,
} from './types';
import { commitWrite } from './writes';

export const HISTORY_PAGE_SIZE = 20;

export interface HistoryActions {
  loadFirstHistoryPage(): void;
  loadNextHistoryPage(): void;
  /** Reads a stored match without publishing it. Null means it is damaged. */
  loadMatch(matchId: string): MatchState | null;
  deleteMatch(matchId: string, options: OwnedWriteOptions): WriteResult;
}

/** Returns `loadedMatches` followed by the next page. */
export function loadHistoryPage(
  connection: SqlConnection,
  loadedMatches: MatchSummary[] = [],
): StoreState['history'] {
  const page = listMatches(connection, HISTORY_PAGE_SIZE, loadedMatches.at(-1));
  return {
    matches: loadedMatches.concat(page),
    hasNextPage: page.length === HISTORY_PAGE_SIZE,
  };
}

export function createHistoryActions(context: ActionContext): HistoryActions {
  const { sqlConnection, getState, setState } = context;

  function loadPageAfter(loadedMatches: MatchSummary[]): void {
    try {
      setState({ history: loadHistoryPage(sqlConnection, loadedMatches) });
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
    loadMatch: matchId => loadMatch(sqlConnection, matchId),
    deleteMatch: (matchId, options) =>
      commitWrite(context, {
        ...options,
        description: 'Deleting the match',
        executeStatements() {
          deleteMatch(sqlConnection, matchId);
          const { match, damagedMatch, history } = getState();
          const isCurrent = (match?.record ?? damagedMatch)?.id === matchId;
          return {
            ...(isCurrent && {
              match: null,
              damagedMatch: null,
              lastChange: null,
              restoreStack: [],
            }),
            history: {
              ...history,
              matches: history.matches.filter(({ id }) => id !== matchId),
            },
          };
        },
      }),
  };
}
