import { listOpenSinBins } from '@domain/match/rules/sinBins';
import type { ScheduledAlert } from '../notifications/Notifier';
import {
  listSinBinAlerts,
  omitObsoleteAlerts,
  reconcileAlerts,
} from '../notifications/reconcileAlerts';
import type { ActionContext } from './types';

export interface AlertActions {
  /**
   * Reads the permissions and schedules every active alert again. The app
   * calls it at launch and on return to the foreground. Never rejects.
   */
  refreshAlerts(): Promise<void>;
}

/** Also subscribes to the store, so that alerts follow the match and the clock. */
export function createAlertActions(context: ActionContext): AlertActions {
  const { notifier, clock, getState, setState } = context;
  let queue = Promise.resolve();
  let hasRequestedPermission = false;
  // The alerts of the last run, or null if that run failed.
  let reconciledAlerts: ScheduledAlert[] | null = null;

  async function runReconciliation(isForced: boolean): Promise<void> {
    const { match, clockSample } = getState();
    const wallTimeMs = clock.getWallTimeMs();
    const alerts = omitObsoleteAlerts(
      listSinBinAlerts(match, clockSample),
      reconciledAlerts ?? [],
      wallTimeMs,
    );
    if (
      isForced ||
      JSON.stringify(alerts) !== JSON.stringify(reconciledAlerts)
    ) {
      const alertStatus = await reconcileAlerts(notifier, alerts, wallTimeMs);
      reconciledAlerts = alertStatus.hasFailed ? null : alerts;
      setState({ alertStatus });
    }
  }

  function requestPermissionOnce(): void {
    const { match, alertStatus } = getState();
    if (
      !hasRequestedPermission &&
      alertStatus.permissions?.notifications === false &&
      match &&
      listOpenSinBins(match).length > 0
    ) {
      hasRequestedPermission = true;
      // Not awaited: an unanswered prompt must not block the queue.
      notifier.requestPermission().then(refreshAlerts, refreshAlerts);
    }
  }

  function enqueueReconciliation(isForced: boolean): Promise<void> {
    queue = queue
      .then(() => runReconciliation(isForced))
      .then(requestPermissionOnce);
    return queue;
  }

  function refreshAlerts(): Promise<void> {
    return enqueueReconciliation(true);
  }

  context.subscribe((state, previous) => {
    if (
      state.match !== previous.match ||
      state.clockSample !== previous.clockSample
    ) {
      enqueueReconciliation(false);
    }
  });

  return { refreshAlerts };
}
