import { listOpenSinBins } from '@domain/match/sinBins';
import { getTeamName } from '@domain/match/teams';
import type { MatchState } from '@domain/match/types';
import type { Notifier, AlertPermissions, ScheduledAlert } from './Notifier';

export interface AlertStatus {
  /** Null until the system has reported it. */
  permissions: AlertPermissions | null;
  /** True if a notifier call rejected during the last reconciliation. */
  hasFailed: boolean;
}

/** Returns one alert for each open sin bin, expired or not. */
export function listSinBinAlerts(match: MatchState | null): ScheduledAlert[] {
  if (!match) {
    return [];
  }
  return listOpenSinBins(match).map(sinBin => {
    const teamName = getTeamName(match.record, sinBin.team);
    return {
      id: sinBin.notificationId,
      firesAtMs: sinBin.endsAt,
      title: 'Sin bin over',
      body: sinBin.player
        ? `${sinBin.player} (${teamName}) may return`
        : `The ${teamName} player may return`,
    };
  });
}

/**
 * Makes the pending notifications equal the `alerts` that are due after
 * `nowMs`. An expired alert is neither scheduled nor cancelled, because the
 * system may be delivering it. Never rejects.
 */
export async function reconcileAlerts(
  notifier: Notifier,
  alerts: ScheduledAlert[],
  nowMs: number,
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
    for (const alert of alerts.filter(({ firesAtMs }) => firesAtMs > nowMs)) {
      await callNotifier(() => notifier.scheduleAlert(alert));
    }
  }
  return status;
}
