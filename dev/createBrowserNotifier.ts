import type {
  Notifier,
  PermissionName,
  ScheduledAlert,
} from '@data/notifications/Notifier';
import type { Clock } from '@data/clock/Clock';
import { emitForegroundEvent, getCheckbox } from './panel';

const POLL_INTERVAL_MS = 250;
const DISPLAY_DURATION_MS = 6000;

function showAlert({ title, body }: ScheduledAlert): void {
  const element = document.createElement('div');
  element.className = 'notification';
  element.role = 'status';
  element.dataset.testid = 'system-notification';
  element.textContent = `${title}\n${body}`;
  document.body.append(element);
  setTimeout(() => element.remove(), DISPLAY_DURATION_MS);
}

/** Returns a notifier that draws alerts on the page and obeys the panel. */
export function createBrowserNotifier(clock: Clock): Notifier {
  const pendingAlerts = new Map<string, ScheduledAlert>();
  const denialCheckboxes: Record<PermissionName, HTMLInputElement> = {
    notifications: getCheckbox('deny-notifications'),
    exactAlarms: getCheckbox('deny-exactAlarms'),
  };
  for (const checkbox of Object.values(denialCheckboxes)) {
    checkbox.addEventListener('change', emitForegroundEvent);
  }

  // Polled, because the panel can move `clock` without moving browser timers.
  setInterval(() => {
    for (const alert of pendingAlerts.values()) {
      if (clock.getWallTimeMs() >= alert.firesAtMs) {
        pendingAlerts.delete(alert.id);
        if (!denialCheckboxes.notifications.checked) {
          showAlert(alert);
        }
      }
    }
  }, POLL_INTERVAL_MS);

  return {
    async scheduleAlert(alert) {
      pendingAlerts.set(alert.id, alert);
    },
    async cancelAlert(alertId) {
      pendingAlerts.delete(alertId);
    },
    listAlerts: async () => [...pendingAlerts.keys()],
    getPermissionStatus: async () => ({
      notifications: !denialCheckboxes.notifications.checked,
      exactAlarms: !denialCheckboxes.exactAlarms.checked,
    }),
    // The panel holds the answer, so there is no prompt to show.
    requestPermission: async () => {},
    async openPermissionSettings(permission) {
      denialCheckboxes[permission].checked = false;
    },
  };
}
