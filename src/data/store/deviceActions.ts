import { hasWallTimeChanged, renewClockSample } from '../clock/clockSample';
import { saveClockSample } from '../db/matchRepository';
import { savePreference } from '../db/preferenceRepository';
import type { ActionContext, OwnedWriteOptions, WriteResult } from './types';
import { commitWrite, tryBackgroundWrite } from './writes';

export interface DeviceActions {
  /** Stores a new sample. The app calls it when it enters or leaves the foreground. */
  sampleClock(): void;
  /** Takes a new sample, which moves the alerts, if the phone's time changed. */
  checkWallTime(): void;
  setKeepsScreenOn(
    keepsScreenOn: boolean,
    options: OwnedWriteOptions,
  ): WriteResult;
}

export function createDeviceActions(context: ActionContext): DeviceActions {
  const { sqlConnection, clock, getState, setState } = context;

  function sampleClock(): void {
    const { match, clockSample: previousSample } = getState();
    const clockSample = renewClockSample(previousSample, clock);
    setState({ clockSample });
    if (match) {
      tryBackgroundWrite(context, () =>
        saveClockSample(sqlConnection, match.record.id, clockSample),
      );
    }
  }

  return {
    sampleClock,
    checkWallTime() {
      if (hasWallTimeChanged(getState().clockSample, clock)) {
        sampleClock();
      }
    },
    setKeepsScreenOn: (keepsScreenOn, options) =>
      commitWrite(context, {
        ...options,
        description: 'Keep screen on',
        executeStatements() {
          savePreference(sqlConnection, 'keepsScreenOn', keepsScreenOn);
          return { keepsScreenOn };
        },
      }),
  };
}
