import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { SECOND_MS } from '@domain/duration';
import type { Clock } from '../clock/Clock';
import type {
  Notifier,
  PermissionName,
  AlertPermissions,
  ScheduledAlert,
} from './Notifier';

/** Android 8+ reads these from the channel, Android 7 from the notification. */
const ANDROID_ALERT_OPTIONS = {
  importance: AndroidImportance.HIGH,
  sound: 'default',
  // notifee requires an even count of positive durations.
  vibrationPattern: [300, 500, 300, 500],
  visibility: AndroidVisibility.PUBLIC,
};

const ANDROID_CHANNEL: AndroidChannel = {
  // A created channel's options are immutable: increment the version in `id`
  // when ANDROID_ALERT_OPTIONS changes.
  id: 'sin-bin-alerts-v1',
  name: 'Sin bin alerts',
  description: 'Tells you when a player may return from the sin bin.',
  ...ANDROID_ALERT_OPTIONS,
};

/** notifee parses a title or body as HTML on Android only. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

function createNotification(alert: ScheduledAlert): Notification {
  return {
    id: alert.id,
    title: encodeText(alert.title),
    body: encodeText(alert.body),
    android: {
      ...ANDROID_ALERT_OPTIONS,
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      // Without `pressAction`, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: {
      // iOS vibrates only for a notification that has a sound.
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      // In the foreground the countdown vibrates through `services.haptics`.
      foregroundPresentationOptions: { sound: false },
    },
  };
}

function canScheduleExactAlarms(settings: NotificationSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** PROVISIONAL is excluded: it delivers silently and not on the lock screen. */
function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

function createTrigger(
  firesAtMs: number,
  settings: NotificationSettings,
): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    // iOS truncates `timestamp` to seconds, which would fire before firesAtMs.
    timestamp: Math.ceil(firesAtMs / SECOND_MS) * SECOND_MS,
    alarmManager: {
      // Without the permission, an exact type resolves and schedules nothing.
      type: canScheduleExactAlarms(settings)
        ? AlarmType.SET_ALARM_CLOCK
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

async function getPermissionStatus(): Promise<AlertPermissions> {
  const [settings, isChannelBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(ANDROID_CHANNEL.id),
  ]);
  return {
    notifications: isAuthorized(settings) && !isChannelBlocked,
    exactAlarms: canScheduleExactAlarms(settings),
  };
}

async function requestPermission(): Promise<void> {
  await notifee.requestPermission({ badge: false, carPlay: false });
}

async function openPermissionSettings(
  permission: PermissionName,
): Promise<void> {
  if (permission === 'exactAlarms') {
    return notifee.openAlarmPermissionSettings();
  }
  const settings = await notifee.getNotificationSettings();
  if (Platform.OS === 'android') {
    // If the app is authorized, only the channel can be blocked.
    return notifee.openNotificationSettings(
      isAuthorized(settings) ? ANDROID_CHANNEL.id : undefined,
    );
  }
  // iOS Settings has no Notifications entry for an app that has not prompted.
  return settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED
    ? requestPermission()
    : Linking.openSettings();
}

/**
 * Returns the phone's notifier. `clock` must be the system clock, because the
 * operating system compares `firesAtMs` with its own wall time.
 */
export function createNotifeeNotifier(clock: Clock): Notifier {
  function isExpired(alert: ScheduledAlert): boolean {
    return alert.firesAtMs <= clock.getWallTimeMs();
  }

  // Both platforms key a pending notification by id, so this also replaces.
  async function scheduleAlert(alert: ScheduledAlert): Promise<void> {
    const [settings] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.createChannel(ANDROID_CHANNEL),
    ]);
    if (isExpired(alert)) {
      return;
    }
    try {
      await notifee.createTriggerNotification(
        createNotification(alert),
        createTrigger(alert.firesAtMs, settings),
      );
    } catch (error) {
      // notifee reads the clock again and throws if `timestamp` has passed.
      if (!isExpired(alert)) {
        throw error;
      }
    }
  }

  return {
    scheduleAlert,
    cancelAlert: alertId => notifee.cancelNotification(alertId),
    // On Android the ids come from notifee's own table, which keeps an id after
    // a force-stop has cancelled its alarm. A listed id may need rescheduling.
    listAlerts: () => notifee.getTriggerNotificationIds(),
    getPermissionStatus,
    requestPermission,
    openPermissionSettings,
  };
}

/**
 * notifee logs a warning for each background event without a handler. No event
 * needs handling, because sin bin state is derived from stored timestamps.
 */
export function registerBackgroundEventHandler(): void {
  notifee.onBackgroundEvent(() => Promise.resolve());
}
