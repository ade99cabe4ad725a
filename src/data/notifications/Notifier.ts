/** A local notification. `title` and `body` are plain text. */
export interface ScheduledAlert {
  id: string;
  firesAtMs: number;
  title: string;
  body: string;
}

export interface AlertPermissions {
  /** False until the user allows notifications, so also before the prompt. */
  notifications: boolean;
  /** False where Android withholds exact alarms, so alerts can arrive late. */
  exactAlarms: boolean;
}

export type PermissionName = keyof AlertPermissions;

/** The operating system's scheduler of local notifications. */
export interface Notifier {
  /**
   * Schedules `alert`, replacing a pending alert with the same `id`. Does
   * nothing if `firesAtMs` is not in the future.
   */
  scheduleAlert(alert: ScheduledAlert): Promise<void>;
  cancelAlert(alertId: string): Promise<void>;
  /** Returns the ids of pending alerts. Delivered alerts are not included. */
  listAlerts(): Promise<string[]>;
  getPermissionStatus(): Promise<AlertPermissions>;
  /** Shows the notification prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  openPermissionSettings(permission: PermissionName): Promise<void>;
}
