import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { deriveMatchState } from '@domain/match/deriveMatchState';
import { listFormats } from '../db/formatRepository';
import { getLastFinishedFormatId } from '../db/historyRepository';
import { loadLiveMatch } from '../db/matchRepository';
import { prepareDatabase } from '../db/prepareDatabase';
import type { Services } from '../Services';
import { createAlertActions } from './alertActions';
import type { AlertActions } from './alertActions';
import { createFormatActions } from './formatActions';
import type { FormatActions } from './formatActions';
import { createHistoryActions } from './historyActions';
import type { HistoryActions } from './historyActions';
import { createMatchActions } from './matchActions';
import type { MatchActions } from './matchActions';
import type { StoreState } from './types';
import { createWriteActions } from './writes';
import type { WriteActions } from './writes';

export type StoreActions = MatchActions &
  FormatActions &
  HistoryActions &
  WriteActions &
  AlertActions;

export interface MatchStore extends StoreApi<StoreState> {
  actions: StoreActions;
}

/** Opens the database and loads the unfinished match. Throws if either fails. */
export function createMatchStore(services: Services): MatchStore {
  const { sqlConnection } = services;
  prepareDatabase(sqlConnection);
  const liveRecord = loadLiveMatch(sqlConnection);
  const store = createStore<StoreState>(() => ({
    match: liveRecord && deriveMatchState(liveRecord),
    savedFormats: listFormats(sqlConnection),
    lastFinishedFormatId: getLastFinishedFormatId(sqlConnection),
    history: { matches: [], hasNextPage: false },
    failedWrite: null,
    fatalError: null,
    alertStatus: { permissions: null, hasFailed: false },
  }));
  const context = { ...services, ...store };
  return {
    ...store,
    actions: {
      ...createMatchActions(context),
      ...createFormatActions(context),
      ...createHistoryActions(context),
      ...createWriteActions(context),
      ...createAlertActions(context),
    },
  };
}
