import type {
  Notifier,
  AlertPermissions,
  ScheduledAlert,
} from '@data/notifications/Notifier';
import type { FakeClock } from './createFakeClock';

export interface FakeNotifier extends Notifier {
  calls: { method: keyof Notifier; argument?: unknown }[];
  pendingAlerts: Map<string, ScheduledAlert>;
  firedAlerts: ScheduledAlert[];
  permissions: AlertPermissions;
  /** The user's answer to the permission prompt. */
  grantsPermission: boolean;
  /** Methods that reject when called. */
  failingMethods: Set<keyof Notifier>;
}

/** Returns a notifier that records its calls and fires alerts on `clock`. */
export function createFakeNotifier(clock: FakeClock): FakeNotifier {
  function recordCall(method: keyof Notifier, argument?: unknown): void {
    notifier.calls.push({ method, argument });
    if (notifier.failingMethods.has(method)) {
      throw new Error(`Injected failure of ${method}`);
    }
  }

  const notifier: FakeNotifier = {
    calls: [],
    pendingAlerts: new Map(),
    firedAlerts: [],
    permissions: { notifications: false, exactAlarms: true },
    grantsPermission: true,
    failingMethods: new Set(),
    async scheduleAlert(alert) {
      recordCall('scheduleAlert', alert);
      if (alert.firesAtMs > clock.getWallTimeMs()) {
        notifier.pendingAlerts.set(alert.id, alert);
      }
    },
    async cancelAlert(alertId) {
      recordCall('cancelAlert', alertId);
      notifier.pendingAlerts.delete(alertId);
    },
    async listAlerts() {
      recordCall('listAlerts');
      return [...notifier.pendingAlerts.keys()];
    },
    async getPermissionStatus() {
      recordCall('getPermissionStatus');
      return { ...notifier.permissions };
    },
    async requestPermission() {
      recordCall('requestPermission');
      notifier.permissions.notifications ||= notifier.grantsPermission;
    },
    async openPermissionSettings(permission) {
      recordCall('openPermissionSettings', permission);
    },
  };

  clock.addListener(() => {
    for (const alert of notifier.pendingAlerts.values()) {
      if (alert.firesAtMs <= clock.getWallTimeMs()) {
        notifier.pendingAlerts.delete(alert.id);
        notifier.firedAlerts.push(alert);
      }
    }
  });
  return notifier;
}
