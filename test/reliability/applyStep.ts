import type { WriteResult } from '@data/store/types';
import type { MatchDriver } from '../createMatchDriver';
import {
  deleteFormat,
  deleteMatch,
  saveFormat,
  setKeepsScreenOn,
} from '../ownedWrites';
import { createCommand } from './createCommand';
import { selectFromEnd } from './selectFromEnd';
import type { Step } from './Step';

/** Returns a number that is neither the name nor the id of a saved format. */
function createUnusedFormatName({ store }: MatchDriver): string {
  const numbers = store.getState().savedFormats.map(({ name }) => Number(name));
  return String(Math.max(0, ...numbers) + 1);
}

function launchApp(driver: MatchDriver): void {
  driver.relaunchStore();
  driver.store.actions.refreshAlerts();
}

/** Returns the result of the write that the user asked for, if there is one. */
export function applyStep(
  driver: MatchDriver,
  step: Step,
): WriteResult | undefined {
  const { clock, sqlConnection } = driver.services;
  const { actions } = driver.store;
  const { match, savedFormats } = driver.store.getState();
  switch (step.name) {
    case 'advanceClock':
      clock.advanceTime(step.durationMs);
      return undefined;
    case 'shiftWallTime':
      clock.shiftWallTime(step.offsetMs);
      actions.checkWallTime();
      return undefined;
    case 'reboot':
      clock.rebootPhone(step.durationMs);
      launchApp(driver);
      return undefined;
    case 'relaunch':
      launchApp(driver);
      return undefined;
    case 'saveSetupDraft':
      actions.saveSetupDraft(step.draft);
      return undefined;
    case 'setKeepsScreenOn':
      return setKeepsScreenOn(driver, step.keepsScreenOn);
    case 'startMatch':
      return driver.startMatch(step.rules, {
        rosters: { home: ['#7 Sam', 'José'], away: ['Alex'] },
        newFormatName: step.savesFormat ? createUnusedFormatName(driver) : '',
        discardedMatchId: step.discardsMatch ? match?.record.id : undefined,
      });
    case 'saveFormat': {
      const name = createUnusedFormatName(driver);
      const edited =
        step.offset === null ? null : selectFromEnd(savedFormats, step.offset);
      return saveFormat(driver, {
        ...step.rules,
        id: edited?.id ?? name,
        name,
        isPreset: false,
      });
    }
    case 'deleteFormat': {
      const format = selectFromEnd(savedFormats, step.offset);
      return format && deleteFormat(driver, format);
    }
    case 'deleteMatch': {
      // Unlike History's order, rowid order does not depend on random ids.
      const row = selectFromEnd(
        sqlConnection.executeSql<{ id: string }>(
          "SELECT id FROM matches WHERE status = 'finished' ORDER BY rowid",
        ),
        step.offset,
      );
      return row && deleteMatch(driver, row.id);
    }
    default:
      return match
        ? driver.dispatchCommand(createCommand(match, step, driver.getNowMs()))
        : undefined;
  }
}
