import {
  listSinBinAlerts,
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
  // Serialized alerts of the last run, or null if that run failed.
  let reconciledKey: string | null = null;

  async function runReconciliation(isForced: boolean): Promise<void> {
    const { match, clockSample } = getState();
    const alerts = listSinBinAlerts(match, clockSample);
    const key = JSON.stringify(alerts);
    if (!isForced && key === reconciledKey) {
      return;
    }
    const alertStatus = await reconcileAlerts(
      notifier,
      alerts,
      clock.getWallTimeMs(),
    );
    reconciledKey = alertStatus.hasFailed ? null : key;
    setState({ alertStatus });

    const isDenied = alertStatus.permissions?.notifications === false;
    if (alerts.length > 0 && isDenied && !hasRequestedPermission) {
      hasRequestedPermission = true;
      // Not awaited: an unanswered prompt must not block the queue.
      notifier.requestPermission().then(refreshAlerts, refreshAlerts);
    }
  }

  function enqueueReconciliation(isForced: boolean): Promise<void> {
    queue = queue.then(() => runReconciliation(isForced));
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
