import { SECOND_MS } from '@domain/duration';
import { formatTeamName } from '@domain/match/report/eventText';
import { listOpenSinBins } from '@domain/match/rules/sinBins';
import type { MatchState } from '@domain/match/types';
import { isolateText } from '@domain/text';
import { convertToWallTime } from '../clock/clockSample';
import type { ClockSample } from '../clock/clockSample';
import type { Notifier, AlertPermissions, ScheduledAlert } from './Notifier';

const DELIVERY_TIMEOUT_MS = 5 * SECOND_MS;

export interface AlertStatus {
  /** Null until the system has reported it. */
  permissions: AlertPermissions | null;
  /** True if a notifier call rejected during the last reconciliation. */
  hasFailed: boolean;
}

/** Returns one alert, in wall time, for each open sin bin that is not paused. */
export function listSinBinAlerts(
  match: MatchState | null,
  clockSample: ClockSample,
): ScheduledAlert[] {
  if (!match) {
    return [];
  }
  return listOpenSinBins(match).flatMap(
    ({ notificationId, endsAt, team, player }) => {
      const teamName = formatTeamName(match.record, team);
      return endsAt === null
        ? []
        : {
            id: notificationId,
            firesAtMs: convertToWallTime(clockSample, endsAt),
            title: 'Sin bin over',
            body: player
              ? `${isolateText(player)} (${teamName}) may return`
              : `The ${teamName} player may return`,
          };
    },
  );
}

/**
 * Returns `alerts` without the expired ones that the system cannot be
 * delivering now. Such an alert can still be pending at a later time, if a
 * correction or a change of the phone's time moved it into the past.
 */
export function omitObsoleteAlerts(
  alerts: ScheduledAlert[],
  previousAlerts: ScheduledAlert[],
  wallTimeMs: number,
): ScheduledAlert[] {
  return alerts.filter(({ id, firesAtMs }) => {
    const isPending = previousAlerts.some(
      previous => previous.id === id && previous.firesAtMs > wallTimeMs,
    );
    return firesAtMs > wallTimeMs - (isPending ? 0 : DELIVERY_TIMEOUT_MS);
  });
}

/**
 * Makes the pending notifications equal the `alerts` that are due after
 * `wallTimeMs`. An expired alert is neither scheduled nor cancelled, because the
 * system may be delivering it. Never rejects.
 */
export async function reconcileAlerts(
  notifier: Notifier,
  alerts: ScheduledAlert[],
  wallTimeMs: number,
): Promise<AlertStatus> {
  const status: AlertStatus = { permissions: null, hasFailed: false };

  // One rejected call must not prevent the remaining alerts.
  async function callNotifier<Result>(
    call: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await call();
    } catch {
      status.hasFailed = true;
      return null;
    }
  }

  for (const id of (await callNotifier(() => notifier.listAlerts())) ?? []) {
    if (!alerts.some(alert => alert.id === id)) {
      await callNotifier(() => notifier.cancelAlert(id));
    }
  }
  status.permissions = await callNotifier(() => notifier.getPermissionStatus());
  if (status.permissions?.notifications) {
    // Pending ids are scheduled again too: Android still lists an alert whose
    // alarm a force-stop has cancelled.
    for (const alert of alerts.filter(
      ({ firesAtMs }) => firesAtMs > wallTimeMs,
    )) {
      await callNotifier(() => notifier.scheduleAlert(alert));
    }
  }
  return status;
}
