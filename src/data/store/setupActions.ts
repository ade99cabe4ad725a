import type * as z from 'zod';
import { createMatchRecord } from '@domain/match/createMatchRecord';
import { deriveMatchState } from '@domain/match/deriveMatchState';
import { ACTION_UNAVAILABLE } from '@domain/match/events/MatchChange';
import type { MatchSetup } from '@domain/match/types';
import { createClockSample } from '../clock/clockSample';
import { listFormats, saveFormat } from '../db/formatRepository';
import {
  archiveCurrentMatch,
  deleteMatch,
  saveClockSample,
} from '../db/matchRepository';
import { loadPreference, savePreference } from '../db/preferenceRepository';
import { saveMatchChanges } from '../db/saveMatchChanges';
import { loadSetupSuggestions } from '../db/setupRepository';
import type { SetupSuggestions } from '../db/setupRepository';
import { createId } from './createId';
import { loadHistoryPage } from './historyActions';
import { selectLiveMatch } from './selectors';
import type { ActionContext, OwnedWriteOptions, WriteResult } from './types';
import { commitWrite, tryBackgroundWrite } from './writes';

export interface StartMatchCommand extends MatchSetup {
  /** If not empty, the snapshot is also saved as a format of this name. */
  newFormatName?: string;
  /** The unfinished match that the user has agreed to delete. */
  discardedMatchId?: string;
}

export interface SetupActions {
  /**
   * Kicks off a new match. It is refused while another is unfinished, unless
   * that one is `discardedMatchId`, which the same transaction then deletes.
   */
  startMatch(
    command: StartMatchCommand,
    options: OwnedWriteOptions,
  ): WriteResult;
  loadSetupSuggestions(): SetupSuggestions;
  loadSetupDraft<Draft>(schema: z.ZodType<Draft>): Draft | null;
  /** Keeps `draft` until the next kick-off. Null deletes it. */
  saveSetupDraft(draft: unknown): void;
}

export function createSetupActions(context: ActionContext): SetupActions {
  const { sqlConnection, clock, storage, getState } = context;

  return {
    startMatch({ newFormatName, discardedMatchId, ...setup }, options) {
      const liveMatchId = selectLiveMatch(getState())?.record.id;
      if (liveMatchId !== undefined && liveMatchId !== discardedMatchId) {
        return ACTION_UNAVAILABLE;
      }
      const clockSample = createClockSample(clock);
      const id = (storage.pendingMatchId ??= createId(clockSample.wallTimeMs));
      const formatSnapshot = newFormatName
        ? { ...setup.formatSnapshot, id, name: newFormatName, isPreset: false }
        : setup.formatSnapshot;
      const match = deriveMatchState(
        createMatchRecord(
          id,
          { ...setup, formatSnapshot },
          clockSample.monotonicEpochMs,
        ),
      );
      return commitWrite(context, {
        description: 'Kick-off',
        resubmit: options.resubmit,
        executeStatements() {
          deleteMatch(sqlConnection, id);
          if (liveMatchId !== undefined) {
            deleteMatch(sqlConnection, liveMatchId);
          }
          archiveCurrentMatch(sqlConnection);
          saveMatchChanges(sqlConnection, null, match);
          saveClockSample(sqlConnection, id, clockSample);
          savePreference(sqlConnection, 'setupDraft', null);
          if (newFormatName) {
            saveFormat(sqlConnection, formatSnapshot);
          }
          return {
            match,
            clockSample,
            damagedMatch: null,
            lastChange: null,
            restoreStack: [],
            savedFormats: newFormatName
              ? listFormats(sqlConnection)
              : getState().savedFormats,
            history: loadHistoryPage(sqlConnection),
          };
        },
        onCommit() {
          storage.pendingMatchId = null;
          storage.isMatchInSync = true;
          options.onCommit?.();
        },
      });
    },
    loadSetupSuggestions: () => loadSetupSuggestions(sqlConnection),
    loadSetupDraft: schema =>
      loadPreference(sqlConnection, 'setupDraft', schema),
    saveSetupDraft: draft =>
      tryBackgroundWrite(context, () =>
        savePreference(sqlConnection, 'setupDraft', draft),
      ),
  };
}
