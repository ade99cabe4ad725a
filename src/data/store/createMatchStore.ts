import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { hasResult } from '@domain/match/report/result';
import type { MatchRecord } from '@domain/match/types';
import { getMonotonicMs, resumeClockSample } from '../clock/clockSample';
import { listFormats } from '../db/formatRepository';
import { loadMatch } from '../db/loadMatch';
import { findCurrentMatch } from '../db/matchRepository';
import { loadPreference } from '../db/preferenceRepository';
import { prepareDatabase } from '../db/prepareDatabase';
import type { Services } from '../Services';
import { createAlertActions } from './alertActions';
import type { AlertActions } from './alertActions';
import { createDeviceActions } from './deviceActions';
import type { DeviceActions } from './deviceActions';
import { createFormatActions } from './formatActions';
import type { FormatActions } from './formatActions';
import { createHistoryActions, loadHistoryPage } from './historyActions';
import type { HistoryActions } from './historyActions';
import { createMatchActions } from './matchActions';
import type { MatchActions } from './matchActions';
import { createSetupActions } from './setupActions';
import type { SetupActions } from './setupActions';
import type { ActionContext, MonotonicClock, StoreState } from './types';
import { createWriteActions } from './writes';
import type { WriteActions } from './writes';

export type StoreActions = MatchActions &
  SetupActions &
  FormatActions &
  HistoryActions &
  DeviceActions &
  WriteActions &
  AlertActions;

export interface MatchStore extends StoreApi<StoreState>, MonotonicClock {
  actions: StoreActions;
}

function getLatestTimestamp({ createdAt, events }: MatchRecord): number {
  return events.reduce(
    (latestMs, { at }) => Math.max(latestMs, at),
    Date.parse(createdAt),
  );
}

function loadInitialState({ sqlConnection, clock }: Services): StoreState {
  const current = findCurrentMatch(sqlConnection);
  const match = current && loadMatch(sqlConnection, current.identity.id);
  return {
    match,
    damagedMatch: current && !match ? current.identity : null,
    lastChange: null,
    restoreStack: [],
    clockSample: resumeClockSample(
      current?.clockSample ?? null,
      clock,
      match ? getLatestTimestamp(match.record) : 0,
    ),
    savedFormats: listFormats(sqlConnection),
    keepsScreenOn:
      loadPreference(sqlConnection, 'keepsScreenOn', z.boolean()) ?? false,
    history: loadHistoryPage(sqlConnection),
    failedWrite: null,
    fatalError: null,
    alertStatus: { permissions: null, hasFailed: false },
  };
}

/** False if History holds another result for `match` than its events give. */
function isSummaryInSync({ match, history }: StoreState): boolean {
  const summary = history.matches.find(({ id }) => id === match?.record.id);
  return !match || hasResult(match, summary?.result ?? null);
}

/** Opens the database and loads the current match. Throws if a read fails. */
export function createMatchStore(services: Services): MatchStore {
  prepareDatabase(services.sqlConnection);
  const store = createStore<StoreState>(() => loadInitialState(services));
  const getNowMs = (): number =>
    getMonotonicMs(store.getState().clockSample, services.clock.getUptimeMs());
  const context: ActionContext = {
    ...services,
    ...store,
    getNowMs,
    storage: {
      isMatchInSync: isSummaryInSync(store.getState()),
      pendingMatchId: null,
    },
  };
  const actions = {
    ...createMatchActions(context),
    ...createSetupActions(context),
    ...createFormatActions(context),
    ...createHistoryActions(context),
    ...createDeviceActions(context),
    ...createWriteActions(context),
    ...createAlertActions(context),
  };
  actions.sampleClock();
  return { ...store, getNowMs, actions };
}
