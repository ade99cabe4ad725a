import { formatTeamName } from '@domain/match/report/eventText';
import { listOpenSinBins } from '@domain/match/rules/sinBins';
import type { MatchState } from '@domain/match/types';
import { isolateText } from '@domain/text';
import { convertToWallTime } from '../clock/clockSample';
import type { ClockSample } from '../clock/clockSample';
import type { Notifier, AlertPermissions, ScheduledAlert } from './Notifier';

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
