import assert from 'node:assert/strict';
import type { Platform } from './buildBundle';
import type { Device } from './launchApp';

const PLATFORM_OPTIONS: Record<Platform, object> = {
  android: {
    channelId: 'sin-bin-alerts-v1',
    importance: 4, // AndroidImportance.HIGH
    pressAction: { id: 'default', launchActivity: 'default' },
    smallIcon: 'ic_notification',
    sound: 'default',
    vibrationPattern: [300, 500, 300, 500],
    visibility: 1, // AndroidVisibility.PUBLIC
    // notifee's validator adds the remaining defaults.
    asForegroundService: false,
    autoCancel: true,
    badgeIconType: 2,
    chronometerDirection: 'up',
    circularLargeIcon: false,
    colorized: false,
    defaults: [-1],
    groupAlertBehavior: 0,
    groupSummary: false,
    lightUpScreen: false,
    localOnly: false,
    loopSound: false,
    ongoing: false,
    onlyAlertOnce: false,
    showChronometer: false,
    showTimestamp: false,
  },
  ios: {
    foregroundPresentationOptions: {
      alert: true,
      badge: true,
      banner: true,
      list: true,
      sound: false,
    },
    interruptionLevel: 'timeSensitive',
    sound: 'default',
  },
};

interface ExpectedAlert {
  id: string;
  body: string;
  timestamp: number;
}

/** Expects notifee's native module to hold exactly one alert, in every field. */
export function expectAlert(
  { bundle: { platform }, pendingAlerts }: Device,
  { id, body, timestamp }: ExpectedAlert,
): void {
  const notification = {
    id,
    title: 'Sin bin over',
    // Android parses the body as HTML.
    body: platform === 'android' ? body.replaceAll('&', '&amp;') : body,
    data: {},
    [platform]: PLATFORM_OPTIONS[platform],
  };
  const trigger = {
    type: 0, // TriggerType.TIMESTAMP
    timestamp,
    repeatFrequency: -1, // RepeatFrequency.NONE
    alarmManager: { type: 4 }, // AlarmType.SET_ALARM_CLOCK
  };
  assert.deepEqual([...pendingAlerts.values()], [{ notification, trigger }]);
}
